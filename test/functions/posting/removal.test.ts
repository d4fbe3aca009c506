import { deletePhotosUnattachedSince } from '../../../functions/src/photos/storage';
import { accountHooks } from '../../../functions/src/posting/accountHooks';
import { deleteListing } from '../../../functions/src/posting/deleteListing';
import { submitListing } from '../../../functions/src/posting/submitListing';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { readBooking, requestListingAs } from '../../fixtures/bookings';
import {
  buildListing,
  createListing,
  loadStarterCategories,
  type ListingOverrides,
} from '../../fixtures/directory';
import { readRecords, writeRecord } from '../../fixtures/documents';
import { readPublishedIds } from '../../fixtures/listingIndex';
import { addReports } from '../../fixtures/moderation';
import { createPhoto } from '../../fixtures/photos';
import { readListing } from '../../fixtures/posting';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { waitUntil } from '../../support/waitUntil';

const now = Date.now();
let owner: TestUser;

beforeEach(async () => {
  owner = await createTestUser();
});

async function createAndDeleteListing(overrides: ListingOverrides = {}) {
  const { id } = await createListing({ ownerId: owner.id, ...overrides });
  await deleteListing.run({ listingId: id }, owner.id, now);
  return id;
}

describe('deleteListing', () => {
  it('removes the listing from the index', async () => {
    await createAndDeleteListing();

    await waitUntil(async () => expect(await readPublishedIds()).toEqual([]));
  });

  it('succeeds on a retry', async () => {
    const listingId = await createAndDeleteListing();

    await expect(
      deleteListing.run({ listingId }, owner.id, now),
    ).resolves.toBeNull();
  });

  it('detaches the photos', async () => {
    await createAndDeleteListing({ photos: [await createPhoto(owner.id)] });

    await deletePhotosUnattachedSince(now);

    expect(await readRecords('photoFiles')).toEqual([]);
  });

  it('deletes the open reports', async () => {
    const { id: listingId } = await createListing({ ownerId: owner.id });
    await addReports(listingId, 1);

    await deleteListing.run({ listingId }, owner.id, now);

    expect(await readRecords('reports')).toEqual([]);
  });

  it('cancels a future booking', async () => {
    const { id: listingId } = await createListing({
      ownerId: owner.id,
      categoryId: 'plumber',
    });
    const bookingId = await requestListingAs(
      await createTestUser(),
      { listingId, startAt: now + 2 * DAY_MS },
      now,
    );

    await deleteListing.run({ listingId }, owner.id, now);

    expect(await readBooking(bookingId)).toMatchObject({
      status: 'cancelled',
      reasonCode: 'listingDeleted',
    });
  });

  it('rejects a listing of another account', async () => {
    await expect(
      createAndDeleteListing({ ownerId: 'other' }),
    ).rejects.toMatchObject({ code: 'common.permissionDenied' });
  });

  it.each([
    { categoryId: 'pharmacy', dayCount: 89, expectedPausedBy: 'reports' },
    { categoryId: 'pharmacy', dayCount: 90, expectedPausedBy: null },
    { categoryId: 'grocery', dayCount: 0, expectedPausedBy: null },
  ])(
    'gives a new $categoryId pausedBy $expectedPausedBy, $dayCount days after a reported pharmacy is deleted',
    async ({ categoryId, dayCount, expectedPausedBy }) => {
      await loadStarterCategories();
      await createAndDeleteListing({ status: 'paused', pausedBy: 'reports' });

      const { listingId } = await submitListing.run(
        {
          listingId: null,
          requestId: 'request',
          content: buildListing({ categoryId }),
        },
        owner.id,
        now + dayCount * DAY_MS,
      );

      expect((await readListing(listingId))?.pausedBy).toBe(expectedPausedBy);
    },
  );
});

describe('account hooks', () => {
  it.each([
    ['approved', 'paused'],
    ['pending', 'draft'],
  ] as const)(
    'hide changes status %s to %s',
    async (status, expectedStatus) => {
      const { id } = await createListing({ ownerId: owner.id, status });

      await accountHooks.hide(owner.id, now);

      expect(await readListing(id)).toMatchObject({
        status: expectedStatus,
        pausedBy: 'account',
      });
    },
  );

  it.each([
    { status: 'approved', pausedBy: null },
    { status: 'pending', pausedBy: null },
    { status: 'draft', pausedBy: null },
    { status: 'paused', pausedBy: 'owner' },
    { status: 'paused', pausedBy: 'reports' },
  ] as const)('restore after hide returns to %j', async state => {
    const { id } = await createListing({ ownerId: owner.id, ...state });

    await accountHooks.hide(owner.id, now);
    await accountHooks.restore(owner.id, now);

    expect(await readListing(id)).toMatchObject(state);
  });

  it('purge deletes only the listings of the account', async () => {
    await createListing({ ownerId: owner.id, status: 'paused' });
    await createListing({ id: 'other', status: 'paused' });

    await accountHooks.purge(owner.id, now);

    expect(await readRecords('listings')).toMatchObject([{ id: 'other' }]);
  });

  it('purge deletes the holds of the account', async () => {
    await createAndDeleteListing({ status: 'paused', pausedBy: 'moderator' });

    await accountHooks.purge(owner.id, now);

    expect(await readRecords('listingHolds')).toEqual([]);
  });

  it('purge deletes the notifications about a listing', async () => {
    const { id } = await createListing({ ownerId: owner.id, status: 'paused' });
    await writeRecord('notifications/decision', {
      subjectId: id,
      smsDueAt: null,
    });

    await accountHooks.purge(owner.id, now);

    expect(await readRecords('notifications')).toEqual([]);
  });
});
