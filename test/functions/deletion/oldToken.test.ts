import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { requestDeletion } from '../../../functions/src/deletion/requestDeletion';
import { callables } from '../../../functions/src/features';
import { createDonor } from '../../fixtures/blood';
import { runPurge } from '../../fixtures/deletion';
import { EMULATOR_HOST, ports } from '../../fixtures/emulators';
import { createThread } from '../../fixtures/messages';
import type { TestUser } from '../../fixtures/users';
import { setUpSmsInbox } from '../../support/smsInbox';

setUpSmsInbox();
setLogLevel('silent');

let user: TestUser;
let threadId: string;

/** Attempts the app's direct writes with the token from sign-in, and returns the collections that accept them. */
async function findWritableCollections(): Promise<string[]> {
  const app = initializeApp(
    { projectId: process.env.GCLOUD_PROJECT },
    randomUUID(),
  );
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, EMULATOR_HOST, ports.firestore, {
    mockUserToken: user.idToken,
  });
  const fieldsByPath = {
    [`users/${user.id}`]: { name: 'New Name' },
    [`donorProfiles/${user.id}`]: { available: false },
    [`threads/${threadId}/messages/${randomUUID()}`]: {
      threadId,
      senderId: user.id,
      senderSide: 'resident',
      body: 'Hello',
      sentAt: serverTimestamp(),
      readAt: null,
    },
    [`threads/${threadId}/presence/${user.id}`]: {
      userId: user.id,
      side: 'resident',
      isTyping: true,
      updatedAt: serverTimestamp(),
    },
  };
  const results = await Promise.allSettled(
    Object.entries(fieldsByPath).map(async ([path, fields]) => {
      const reference = doc(firestore, path);
      await setDoc(reference, fields, { merge: true });
      return reference.parent.id;
    }),
  );
  await deleteApp(app);
  return results.flatMap(result =>
    result.status === 'fulfilled' ? result.value : [],
  );
}

beforeEach(async () => {
  user = await createDonor();
  threadId = (await createThread({ resident: user })).id;
});

it('writes documents before a deletion request', async () => {
  expect(await findWritableCollections()).toEqual([
    'users',
    'donorProfiles',
    'messages',
    'presence',
  ]);
});

it('writes no document after a deletion request', async () => {
  await requestDeletion(user.id, Date.now());

  expect(await findWritableCollections()).toEqual([]);
});

describe('after the purge', () => {
  beforeEach(async () => {
    await requestDeletion(user.id, Date.now());
    await runPurge();
  });

  it('writes no document', async () => {
    expect(await findWritableCollections()).toEqual([]);
  });

  it('is rejected by every callable that needs an account', async () => {
    const accountCallables = callables.filter(
      ({ access }) => access !== 'anyone' && access !== 'token',
    );

    const errorCodes = await Promise.all(
      accountCallables.map(callable =>
        callable.run({}, user.id, Date.now()).catch(error => error.code),
      ),
    );

    expect(new Set(errorCodes)).toEqual(new Set(['common.signInRequired']));
  });
});
