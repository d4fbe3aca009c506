import { assertFails } from '@firebase/rules-unit-testing';
import { collection, getDocs, query, where } from 'firebase/firestore';
import { describeAccess, getFirestoreAs } from '../support/rules';

describeAccess({
  path: 'matrimonyProfiles/owner',
  data: { userId: 'owner', visible: true },
  allowed: { read: ['owner'] },
});
describeAccess({
  path: 'interests/interest',
  data: { fromId: 'owner', toId: 'resident', status: 'sent' },
  update: { status: 'accepted' },
  allowed: {},
});

it.each([
  ['matrimonyProfiles', 'visible', true],
  ['interests', 'fromId', 'owner'],
  ['interests', 'toId', 'owner'],
])('denies a query of %s by %s', async (name, field, value) => {
  await assertFails(
    getDocs(
      query(
        collection(getFirestoreAs('owner'), name),
        where(field, '==', value),
      ),
    ),
  );
});
