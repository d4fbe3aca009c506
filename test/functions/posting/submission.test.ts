import { readRemainingQuota } from '../../../functions/src/core/quotas';
import {
  deletePhotosUnattachedSince,
  readPhotoBytes,
} from '../../../functions/src/photos/storage';
import { saveListingDraft } from '../../../functions/src/posting/saveListingDraft';
import {
  SUBMISSION_QUOTA,
  submitListing,
} from '../../../functions/src/posting/submitListing';
import { getListingContent } from '../../../src/domain/listings/listing';
import { submitListingContract } from '../../../src/domain/posting/contracts';
import {
  createBlankValues,
  type ListingFormValues,
} from '../../../src/domain/posting/formValues';
import { callAs } from '../../fixtures/callables';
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
const requestId = 'request';
let owner: TestUser;

beforeEach(async () => {
  [owner] = await Promise.all([createTestUser(), loadStarterCategories()]);
});

function createOwnListing(overrides: ListingOverrides = {}) {
  return createListing({ ownerId: owner.id, ...overrides });
}

function submitContent(
  listingId: string | null,
  overrides: ListingOverrides = {},
) {
  return submitListing.run(
    { listingId, requestId, content: buildListing(overrides) },
    owner.id,
    now,
  );
}

function saveDraft(
  listingId: string | null,
  overrides: Partial<ListingFormValues> = {},
) {
  const values = {
    ...createBlankValues('hajiganj', ''),
    categoryId: 'pharmacy',
    ...overrides,
  };
  return saveListingDraft.run({ listingId, requestId, values }, owner.id, now);
}

describe('submitListing', () => {
  it('creates a pending listing of the caller, whatever state the payload has', async () => {
    const { listingId } = await submitContent(null, {
      status: 'approved',
      ownerId: 'other',
    });

    expect(await readListing(listingId)).toMatchObject({
      status: 'pending',
      ownerId: owner.id,
      submittedAt: now,
    });
  });

  it('creates one listing for parallel requests with one requestId', async () => {
    const payload = { listingId: null, requestId, content: buildListing() };

    await Promise.all([
      callAs(owner, submitListingContract, payload),
      callAs(owner, submitListingContract, payload),
    ]);

    expect(await readRecords('listings')).toHaveLength(1);
  });

  it('does not count a retry toward the quota', async () => {
    await submitContent(null);
    await submitContent(null);

    expect(await readRemainingQuota(SUBMISSION_QUOTA, owner.id, now)).toBe(19);
  });

  it('stores the changed content of a retry', async () => {
    await submitContent(null);
    await submitContent(null, { title: 'Corrected' });

    expect(await readRecords('listings')).toMatchObject([
      { title: 'Corrected' },
    ]);
  });

  it('rejects a changed retry once the listing is approved', async () => {
    const { listingId } = await submitContent(null);
    await createOwnListing({ id: listingId });

    await expect(
      submitContent(null, { title: 'Another' }),
    ).rejects.toMatchObject({ code: 'common.alreadySubmitted' });
  });

  it('rejects a retry in another category', async () => {
    await submitContent(null);

    await expect(
      submitContent(null, { categoryId: 'grocery' }),
    ).rejects.toMatchObject({ code: 'common.alreadySubmitted' });
  });

  it('rejects the 21st submission of a day', async () => {
    for (let index = 0; index < 20; index++) {
      await submitContent(null, { title: `Version ${index}` });
    }

    await expect(submitContent(null)).rejects.toMatchObject({
      code: 'common.dailyLimit',
      params: { limit: 20 },
    });
  });

  it('removes an edited listing from the index', async () => {
    const { id } = await createOwnListing();

    await submitContent(id, { title: 'Edited' });

    await waitUntil(async () => expect(await readPublishedIds()).toEqual([]));
  });

  it('keeps approvedContent across several edits', async () => {
    const listing = await createOwnListing();

    await submitContent(listing.id, { title: 'First edit' });
    await submitContent(listing.id, { title: 'Second edit' });

    expect((await readListing(listing.id))?.approvedContent).toEqual(
      getListingContent(listing),
    );
  });

  it('keeps submittedAt when a pending listing is edited', async () => {
    const { id } = await createOwnListing({
      status: 'pending',
      submittedAt: 1000,
    });

    await submitContent(id, { title: 'Edited' });

    expect(await readListing(id)).toMatchObject({
      submittedAt: 1000,
      updatedAt: now,
    });
  });

  it.each(['approved', 'paused'] as const)(
    'leaves an unchanged %s listing as it is',
    async status => {
      const listing = await createOwnListing({ status });

      await submitContent(listing.id);

      expect(await readListing(listing.id)).toMatchObject(listing);
    },
  );

  it('makes a rejected listing pending without its reason', async () => {
    const { id } = await createOwnListing({
      status: 'rejected',
      rejectReason: 'Wrong number',
    });

    await submitContent(id);

    expect(await readListing(id)).toMatchObject({
      status: 'pending',
      rejectReason: null,
    });
  });

  it.each([
    ['owner', null],
    ['reports', 'reports'],
    ['moderator', 'moderator'],
  ] as const)(
    'changes pausedBy from %s to %s on an edit',
    async (pausedBy, expectedPausedBy) => {
      const { id } = await createOwnListing({ status: 'paused', pausedBy });

      await submitContent(id, { title: 'Edited' });

      expect(await readListing(id)).toMatchObject({
        status: 'pending',
        pausedBy: expectedPausedBy,
      });
    },
  );

  it.each(['other', null])(
    'rejects a listing whose ownerId is %s',
    async ownerId => {
      const { id } = await createListing({ ownerId });

      await expect(submitContent(id)).rejects.toMatchObject({
        code: 'common.permissionDenied',
      });
    },
  );

  it('does not recreate a deleted listingId', async () => {
    await expect(submitContent('deleted')).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });

  it.each([
    { categoryId: 'missing' },
    { categoryId: 'dentist', kind: 'place' },
  ] as const)('rejects %j', async overrides => {
    await expect(submitContent(null, overrides)).rejects.toMatchObject({
      code: 'posting.categoryChanged',
    });
  });

  it('rejects a doctor without hours', async () => {
    await expect(
      submitContent(null, { categoryId: 'dentist', hours: [] }),
    ).rejects.toMatchObject({ code: 'common.invalidRequest' });
  });

  it('names the position of a photo that the caller does not own', async () => {
    const photos = [await createPhoto(owner.id), await createPhoto('other')];

    await expect(submitContent(null, { photos })).rejects.toMatchObject({
      code: 'posting.photoExpired',
      params: { position: 2 },
    });
  });

  it('detaches only the photo that an edit removes', async () => {
    const photos = [
      await createPhoto(owner.id, now),
      await createPhoto(owner.id, now),
    ];
    const { listingId } = await submitContent(null, { photos });

    await submitContent(listingId, { photos: [photos[1]] });
    await deletePhotosUnattachedSince(now);

    expect(await readRecords('photos')).toMatchObject([{ id: photos[1] }]);
  });
});

describe('saveListingDraft', () => {
  it('stores incomplete input as typed', async () => {
    const { listingId } = await saveDraft(null, { phone: '০১০' });

    expect(await readListing(listingId)).toMatchObject({
      status: 'draft',
      draftValues: { title: '', phone: '০১০' },
    });
  });

  it('protects its photos from the deletion of unattached photos', async () => {
    const photoId = await createPhoto(owner.id, now);

    await saveDraft(null, { photos: [photoId] });
    await deletePhotosUnattachedSince(now);

    expect(await readPhotoBytes(photoId, 'display')).not.toBeNull();
  });

  it('keeps a report hold through withdrawal and resubmission', async () => {
    const { id } = await createOwnListing({
      status: 'pending',
      pausedBy: 'reports',
    });

    await saveDraft(id);
    await submitContent(id);

    expect(await readListing(id)).toMatchObject({
      status: 'pending',
      pausedBy: 'reports',
      draftValues: null,
    });
  });

  it.each(['approved', 'paused', 'rejected'] as const)(
    'rejects a listing with status %s',
    async status => {
      const { id } = await createOwnListing({ status });

      await expect(saveDraft(id)).rejects.toMatchObject({
        code: 'posting.alreadyReviewed',
      });
    },
  );

  it('rejects a listing of another account', async () => {
    const { id } = await createListing({ status: 'pending' });

    await expect(saveDraft(id)).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  it('rejects oversized input', async () => {
    await expect(
      saveDraft(null, { description: 'a'.repeat(20_000) }),
    ).rejects.toMatchObject({ code: 'posting.draftTooLong' });
  });
});
