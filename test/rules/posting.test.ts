import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  describeAccess,
  EVERYONE,
  getFirestoreAs,
  seedDocuments,
  type Actor,
} from '../support/rules';

const path = 'listings/listing';
const listing = { ownerId: 'owner', title: 'Pharmacy', status: 'approved' };
const pause = {
  status: 'paused',
  pausedBy: 'owner',
  updatedAt: serverTimestamp(),
};
const resume = {
  status: 'approved',
  pausedBy: null,
  updatedAt: serverTimestamp(),
};

function seedListing(state: object = {}) {
  return seedDocuments({ [path]: { ...listing, ...state } });
}

function updateAs(actor: Actor, fields: object) {
  return updateDoc(doc(getFirestoreAs(actor), path), fields);
}

function listByOwner(actor: Actor, ownerId: string | null) {
  return getDocs(
    query(
      collection(getFirestoreAs(actor), 'listings'),
      where('ownerId', '==', ownerId),
    ),
  );
}

describeAccess({
  path: 'listings/approved',
  data: listing,
  update: pause,
  allowed: { read: EVERYONE, update: ['owner'] },
});

describeAccess({
  path: 'listings/pending',
  data: { ...listing, status: 'pending' },
  update: resume,
  allowed: { read: ['owner', 'moderator'] },
});

describeAccess({ path: 'listingHolds/hold', allowed: {} });

describe('an owner', () => {
  it('resumes a listing that they paused', async () => {
    await seedListing({ status: 'paused', pausedBy: 'owner' });

    await assertSucceeds(updateAs('owner', resume));
  });

  it.each(['draft', 'rejected'])(
    'cannot approve a %s listing',
    async status => {
      await seedListing({ status });

      await assertFails(updateAs('owner', resume));
    },
  );

  it.each(['draft', 'pending', 'rejected'])(
    'cannot pause a %s listing',
    async status => {
      await seedListing({ status });

      await assertFails(updateAs('owner', pause));
    },
  );

  it.each(['reports', 'moderator', 'account'])(
    'cannot resume when pausedBy is %s',
    async pausedBy => {
      await seedListing({ status: 'paused', pausedBy });

      await assertFails(updateAs('owner', resume));
    },
  );

  it('cannot replace a report pause with their own', async () => {
    await seedListing({ status: 'paused', pausedBy: 'reports' });

    await assertFails(updateAs('owner', pause));
  });

  it('cannot edit a listing and keep it approved', async () => {
    await seedListing();

    await assertFails(
      updateAs('owner', { title: 'Changed', updatedAt: serverTimestamp() }),
    );
  });

  it.each([
    { title: 'Changed' },
    { ownerId: 'resident' },
    { updatedAt: new Date(0) },
  ])('cannot write %j while pausing', async fields => {
    await seedListing();

    await assertFails(updateAs('owner', { ...pause, ...fields }));
  });

  it('cannot resume while suspended', async () => {
    await seedListing({ status: 'paused', pausedBy: 'owner' });
    await seedDocuments({ 'users/owner': { accountState: 'suspended' } });

    await assertFails(updateAs('owner', resume));
  });

  it('lists their own listings', async () => {
    await assertSucceeds(listByOwner('owner', 'owner'));
  });

  it('cannot list the listings of another account', async () => {
    await assertFails(listByOwner('owner', 'resident'));
  });
});

describe('a moderator', () => {
  it('lists the unclaimed listings', async () => {
    await assertSucceeds(listByOwner('moderator', null));
  });

  it('cannot read a pending listing after demotion', async () => {
    await seedListing({ status: 'pending' });
    await seedDocuments({ 'users/moderator': { role: 'resident' } });

    await assertFails(getDoc(doc(getFirestoreAs('moderator'), path)));
  });
});

it.each(EVERYONE)(
  'denies %s a direct update of an unclaimed listing',
  async actor => {
    await seedListing({ ownerId: null });

    await assertFails(updateAs(actor, pause));
  },
);
