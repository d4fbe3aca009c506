import { z } from 'zod';
import { defineContract } from '../callables/contract';
import { documentIdSchema } from '../validation/fields';

/**
 * Stores one photo for the signed-in user. A retry with the same `uploadId`
 * and content returns the same `photoId`. Fails with `common.notAnImage` or
 * `common.photoTooLarge`.
 */
export const uploadPhotoContract = defineContract({
  name: 'uploadPhoto',
  endpoint: 'photoApi',
  request: z.object({ uploadId: documentIdSchema, base64: z.string() }),
  response: z.object({ photoId: documentIdSchema }),
});
