import { db } from '../../../functions/src/core/admin';
import { photosFeature } from '../../../functions/src/photos/feature';
import {
  assertPhotosOwned,
  clearPhotoOwner,
  markPhotosAttached,
  markPhotosUnattached,
  readPhotoBytes,
} from '../../../functions/src/photos/storage';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { readRecords } from '../../fixtures/documents';
import { runMaintenance } from '../../fixtures/maintenance';
import { createPhoto } from '../../fixtures/photos';

const NOW = Date.now();
let photoId: string;

beforeEach(async () => {
  photoId = await createPhoto('owner', NOW);
});

function attachPhoto(documentPath: string): Promise<void> {
  return db.runTransaction(async transaction =>
    markPhotosAttached(transaction, [photoId], documentPath),
  );
}

function detachPhoto(documentPath: string): Promise<void> {
  return db.runTransaction(async transaction =>
    markPhotosUnattached(transaction, [photoId], documentPath, NOW),
  );
}

async function expectPhotoKept(): Promise<void> {
  expect(await readPhotoBytes(photoId, 'display')).not.toBeNull();
}

async function expectPhotoDeleted(): Promise<void> {
  expect(await readRecords('photos')).toEqual([]);
  expect(await readRecords('photoFiles')).toEqual([]);
}

describe('the scheduled job', () => {
  it('deletes a photo that has been unattached for a day', async () => {
    await runMaintenance(NOW + DAY_MS);

    await expectPhotoDeleted();
  });

  it('keeps a photo that has been unattached for less than a day', async () => {
    await runMaintenance(NOW + DAY_MS - 1);

    await expectPhotoKept();
  });

  it('keeps an attached photo', async () => {
    await attachPhoto('listings/first');

    await runMaintenance(NOW + DAY_MS);

    await expectPhotoKept();
  });

  it('deletes a photo a day after its only document detaches it', async () => {
    await attachPhoto('listings/first');
    await detachPhoto('listings/first');

    await runMaintenance(NOW + DAY_MS);

    await expectPhotoDeleted();
  });

  it('keeps a detached photo that a second document shows', async () => {
    await attachPhoto('listings/first');
    await attachPhoto('listings/second');
    await detachPhoto('listings/first');

    await runMaintenance(NOW + DAY_MS);

    await expectPhotoKept();
  });
});

describe('the purge hook', () => {
  const purgeAccount = photosFeature.accountHooks!.purge!;

  it('deletes an attached photo of the account', async () => {
    await attachPhoto('listings/first');

    await purgeAccount('owner', NOW);

    await expectPhotoDeleted();
  });

  it('keeps a photo of another account', async () => {
    await purgeAccount('resident', NOW);

    await expectPhotoKept();
  });

  it('keeps a photo that was transferred to the district', async () => {
    await db.runTransaction(async transaction =>
      clearPhotoOwner(transaction, [photoId]),
    );

    await purgeAccount('owner', NOW);

    await expectPhotoKept();
  });
});

describe('assertPhotosOwned', () => {
  function checkOwnership(photoIds: string[], ownerId: string): Promise<void> {
    return db.runTransaction(transaction =>
      assertPhotosOwned(transaction, photoIds, ownerId),
    );
  }

  it('accepts a photo of the owner', async () => {
    await expect(checkOwnership([photoId], 'owner')).resolves.toBeUndefined();
  });

  it('rejects a photo of another account', async () => {
    await expect(checkOwnership([photoId], 'resident')).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });

  it('rejects an unknown id', async () => {
    await expect(
      checkOwnership([photoId, 'unknown'], 'owner'),
    ).rejects.toMatchObject({ code: 'common.notFound' });
  });
});
