import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDocs,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  describeAccess,
  getFirestoreAs,
  seedDocuments,
  type Actor,
} from '../support/rules';

const PATH = 'notifications/notification';
const DATA = {
  recipientId: 'owner',
  seenAt: null,
  smsDueAt: null,
  createdAt: new Date(2000),
};

describeAccess({
  path: PATH,
  data: DATA,
  update: { seenAt: serverTimestamp() },
  allowed: { read: ['owner'], update: ['owner'] },
});

function listOwnerNotifications(actor: Actor) {
  return getDocs(
    query(
      collection(getFirestoreAs(actor), 'notifications'),
      where('recipientId', '==', 'owner'),
    ),
  );
}

it('allows a query by the recipient', async () => {
  await assertSucceeds(listOwnerNotifications('owner'));
});

it("denies a query for another account's notifications", async () => {
  await assertFails(listOwnerNotifications('moderator'));
});

it.each([
  ['smsDueAt', new Date()],
  ['recipientId', 'resident'],
  ['createdAt', new Date(1000)],
  ['seenAt', new Date(1000)],
])('denies an update that sets its own %s', async (field, value) => {
  await seedDocuments({ [PATH]: DATA });

  await assertFails(
    updateDoc(doc(getFirestoreAs('owner'), PATH), {
      seenAt: serverTimestamp(),
      [field]: value,
    }),
  );
});
