import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDocs, setDoc } from 'firebase/firestore';
import { DAY_MS } from '../../src/domain/time/dhakaTime';
import {
  describeAccess,
  getFirestoreAs,
  seedDocuments,
} from '../support/rules';

const profile = {
  userId: 'owner',
  bloodGroup: 'B+',
  area: 'hajiganj',
  lastDonatedAt: null,
  available: true,
  allowedCallers: 'anyone',
  acceptsSms: false,
};
const confirmedAccounts = {
  'users/owner': { phone: '01000000001' },
  'users/resident': { phone: '01000000002' },
};

describeAccess({
  path: 'donorProfiles/owner',
  data: profile,
  update: { available: false },
  relatedDocuments: confirmedAccounts,
  allowed: {
    read: ['owner'],
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  },
});
describeAccess({
  path: 'bloodRequests/request',
  data: { requesterId: 'owner', status: 'open' },
  allowed: { read: ['owner'] },
});
describeAccess({
  path: 'bloodResponses/response',
  data: { donorId: 'owner' },
  allowed: {},
});

it.each(['donorProfiles', 'bloodRequests'])(
  'denies a query of %s',
  async name => {
    await assertFails(getDocs(collection(getFirestoreAs('resident'), name)));
  },
);

describe("the owner's write of a donor profile", () => {
  function writeProfile(overrides: object = {}) {
    return setDoc(doc(getFirestoreAs('owner'), 'donorProfiles/owner'), {
      ...profile,
      ...overrides,
    });
  }

  beforeEach(() => seedDocuments(confirmedAccounts));

  it('is allowed with a past lastDonatedAt', async () => {
    await assertSucceeds(
      writeProfile({ lastDonatedAt: new Date(Date.now() - DAY_MS) }),
    );
  });

  it.each([
    [
      'a future lastDonatedAt',
      { lastDonatedAt: new Date(Date.now() + DAY_MS) },
    ],
    ['a lastDonatedAt that is text', { lastDonatedAt: '2020-01-01' }],
    ['an unknown bloodGroup', { bloodGroup: 'C+' }],
    ['a null allowedCallers', { allowedCallers: null }],
    ["another account's userId", { userId: 'resident' }],
    ['an unknown field', { phone: '01000000009' }],
  ])('is denied with %s', async (_description, overrides) => {
    await assertFails(writeProfile(overrides));
  });

  it.each([{ phone: null }, { accountState: 'suspended' }])(
    'is denied when the account has %j',
    async userFields => {
      await seedDocuments({ 'users/owner': userFields });

      await assertFails(writeProfile());
    },
  );
});
