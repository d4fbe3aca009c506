import { uploadPhotoContract } from '../../../src/domain/photos/contracts';
import { defineCallable } from '../core/callable';
import { createScopedId } from '../core/hashes';
import { consumeQuota, type Quota } from '../core/quotas';
import { storePhoto } from './storage';

export const PHOTO_QUOTA: Quota = { name: 'photos', limit: 100, window: 'day' };

export const uploadPhoto = defineCallable(
  uploadPhotoContract,
  'account',
  async ({ uploadId, base64 }, { caller, now }) => {
    const photoId = await storePhoto(Buffer.from(base64, 'base64'), {
      ownerId: caller.id,
      now,
      // The id depends on the content, so a retry with another photo never returns the earlier one.
      photoId: createScopedId(caller.id, `${uploadId}:${base64}`),
      beforeCreate: transaction =>
        consumeQuota(transaction, PHOTO_QUOTA, caller.id, now),
    });
    return { photoId };
  },
);
