import {
  deleteUnclaimedListing,
  saveUnclaimedListing,
} from '../../../functions/src/posting/unclaimedListings';
import {
  buildListing,
  createListing,
  loadStarterCategories,
  type ListingOverrides,
} from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import { readPublishedIds } from '../../fixtures/listingIndex';
import { createPhoto } from '../../fixtures/photos';
import { readListing } from '../../fixtures/posting';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { waitUntil } from '../../support/waitUntil';

const now = Date.now();
let moderator: TestUser;

beforeEach(async () => {
  [moderator] = await Promise.all([
    createTestUser({ role: 'moderator' }),
    loadStarterCategories(),
  ]);
});

function saveListing(
  listingId: string | null,
  overrides: ListingOverrides = { title: 'Edited' },
) {
  return saveUnclaimedListing.run(
    { listingId, requestId: 'request', content: buildListing(overrides) },
    moderator.id,
    now,
  );
}

function deleteListing(listingId: string) {
  return deleteUnclaimedListing.run({ listingId }, moderator.id, now);
}

it('publishes a new listing without review', async () => {
  const { listingId } = await saveListing(null);

  await waitUntil(async () =>
    expect(await readPublishedIds()).toEqual([listingId]),
  );
});

it('adds one unowned listing for a repeated request', async () => {
  await saveListing(null);
  await saveListing(null);

  expect(await readRecords('listings')).toMatchObject([{ ownerId: null }]);
});

it('keeps a report pause through an edit', async () => {
  const { id } = await createListing({
    ownerId: null,
    status: 'paused',
    pausedBy: 'reports',
  });

  await saveListing(id);

  expect(await readListing(id)).toMatchObject({
    title: 'Edited',
    status: 'paused',
    pausedBy: 'reports',
  });
});

it('transfers the photos to the district', async () => {
  await saveListing(null, { photos: [await createPhoto(moderator.id)] });

  expect(await readRecords('photos')).toMatchObject([
    { ownerId: null, unattachedAt: null },
  ]);
});

describe.each([
  ['saveUnclaimedListing', saveListing],
  ['deleteUnclaimedListing', deleteListing],
])('%s', (action, sendRequest) => {
  it('adds an audit entry', async () => {
    const { id } = await createListing({ ownerId: null });

    await sendRequest(id);

    expect(await readRecords('auditLog')).toMatchObject([
      {
        action,
        moderatorId: moderator.id,
        targetPath: `listings/${id}`,
        createdAt: now,
      },
    ]);
  });

  it('rejects a listing that has an owner', async () => {
    const { id } = await createListing();

    await expect(sendRequest(id)).rejects.toMatchObject({
      code: 'posting.listingClaimed',
    });
  });
});
