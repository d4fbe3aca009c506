import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { PHOTO_SIZES } from '../../../src/domain/photos/photo';
import { documentIdSchema } from '../../../src/domain/validation/fields';
import { PHOTO_CONTENT_TYPE } from './encodePhoto';
import { readPhotoBytes } from './storage';

/** A photo never changes. `private` keeps a deleted photo out of shared caches. */
const CACHE_CONTROL = 'private, max-age=31536000, immutable';

/** The last two segments of `getPhotoPath`. */
const pathSchema = z.tuple([documentIdSchema, z.enum(PHOTO_SIZES)]);

export const servePhoto = onRequest(
  { invoker: 'public' },
  async (request, response) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const path = pathSchema.safeParse(request.path.split('/').slice(-2));
    const bytes = path.success ? await readPhotoBytes(...path.data) : null;
    if (!bytes) {
      response.set('Cache-Control', 'no-store').sendStatus(404);
      return;
    }
    response
      .set({
        'Cache-Control': CACHE_CONTROL,
        'Content-Type': PHOTO_CONTENT_TYPE,
        'X-Content-Type-Options': 'nosniff',
      })
      .send(bytes);
  },
);
