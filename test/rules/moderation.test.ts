import { assertFails } from '@firebase/rules-unit-testing';
import { collection, getDocs } from 'firebase/firestore';
import {
  describeAccess,
  getFirestoreAs,
  seedDocuments,
} from '../support/rules';

const DOCUMENTS = {
  'reports/report': { reporterId: 'resident', listingOwnerId: 'owner' },
  'personReports/report': { reporterId: 'resident', reportedUserId: 'owner' },
  'suspensions/suspension': { userId: 'owner' },
  'auditLog/entry': { moderatorId: 'moderator' },
};

for (const [path, data] of Object.entries(DOCUMENTS)) {
  describeAccess({ path, data, allowed: { read: ['moderator'] } });
}

it('denies the report queue to a demoted moderator', async () => {
  await seedDocuments({ 'users/moderator': { role: 'resident' } });

  await assertFails(
    getDocs(collection(getFirestoreAs('moderator'), 'reports')),
  );
});
