import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteField,
  doc,
  getDocs,
  updateDoc,
  type DocumentData,
} from 'firebase/firestore';
import { NOTIFICATION_TOPICS } from '../../src/domain/accounts/user';
import { LANGUAGES } from '../../src/domain/text/language';
import { MAX_NAME_LENGTH } from '../../src/domain/validation/fields';
import {
  describeAccess,
  getFirestoreAs,
  seedDocuments,
} from '../support/rules';

const user = {
  name: 'Rafiqul Islam',
  phone: '01000000001',
  area: 'chandpur-sadar',
  language: 'bn',
  mutedTopics: [],
  role: 'resident',
  accountState: 'active',
};

function updateOwnDocument(fields: DocumentData): Promise<void> {
  return updateDoc(doc(getFirestoreAs('owner'), 'users/owner'), fields);
}

describeAccess({
  path: 'users/owner',
  data: user,
  update: { name: 'Rafiq' },
  allowed: { read: ['owner'], update: ['owner'] },
});
describeAccess({
  path: 'phoneIndex/01000000001',
  data: { uid: 'owner' },
  allowed: {},
});
describeAccess({ path: 'phoneCodes/hash', allowed: {} });

describe('users', () => {
  beforeEach(() => seedDocuments({ 'users/owner': user }));

  it.each([
    { name: 'র'.repeat(MAX_NAME_LENGTH) },
    { area: 'hajiganj' },
    { mutedTopics: NOTIFICATION_TOPICS },
    ...LANGUAGES.map(language => ({ language })),
  ])('lets the owner write %j', async fields => {
    await assertSucceeds(updateOwnDocument(fields));
  });

  it.each([
    { role: 'moderator' },
    { phone: '01000000002' },
    { accountState: 'deleting' },
    { deletionRequestedAt: new Date(0) },
    { isPremium: true },
  ])('denies the owner the server field %j', async fields => {
    await assertFails(updateOwnDocument(fields));
  });

  it.each([
    { name: 'R' },
    { name: 'R'.repeat(MAX_NAME_LENGTH + 1) },
    { name: deleteField() },
    { area: 'a'.repeat(41) },
    { language: 'fr' },
    { mutedTopics: ['unknown'] },
    { mutedTopics: Array(6).fill('blood') },
  ])('denies the invalid value %j', async fields => {
    await assertFails(updateOwnDocument(fields));
  });

  it('denies a suspended owner lifting the suspension', async () => {
    await seedDocuments({ 'users/owner': { accountState: 'suspended' } });

    await assertFails(updateOwnDocument({ accountState: 'active' }));
  });

  it('denies an update after a deletion request', async () => {
    await seedDocuments({ 'users/owner': { accountState: 'deleting' } });

    await assertFails(updateOwnDocument({ name: 'Rafiq' }));
  });

  it('denies a moderator listing the collection', async () => {
    await assertFails(
      getDocs(collection(getFirestoreAs('moderator'), 'users')),
    );
  });
});
