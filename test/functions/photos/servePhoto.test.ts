import { fetchFromEmulator } from '../../../dev/emulators/fetchFromEmulator';
import { readPhotoBytes } from '../../../functions/src/photos/storage';
import { getPhotoPath, PHOTO_SIZES } from '../../../src/domain/photos/photo';
import { FUNCTIONS_ORIGIN } from '../../fixtures/callables';
import { createPhoto } from '../../fixtures/photos';

function fetchPath(path: string, method = 'GET'): Promise<Response> {
  return fetchFromEmulator(`${FUNCTIONS_ORIGIN}/${path}`, { method });
}

describe('servePhoto', () => {
  it.each(PHOTO_SIZES)('serves the %s size to a guest', async size => {
    const photoId = await createPhoto();

    const response = await fetchPath(getPhotoPath(photoId, size));

    expect(response.headers.get('Content-Type')).toBe('image/webp');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      await readPhotoBytes(photoId, size),
    );
  });

  it('lets the phone cache a photo for a year', async () => {
    const response = await fetchPath(
      getPhotoPath(await createPhoto(), 'display'),
    );

    expect(response.headers.get('Cache-Control')).toBe(
      'private, max-age=31536000, immutable',
    );
  });

  it.each(['unknown/display', 'photo/original', 'a%2Fb/display', ''])(
    'returns an uncached 404 for the path "%s"',
    async path => {
      const response = await fetchPath(`servePhoto/${path}`);

      expect(response.status).toBe(404);
      expect(response.headers.get('Cache-Control')).toBe('no-store');
    },
  );

  it('returns 405 for POST', async () => {
    const response = await fetchPath(
      getPhotoPath(await createPhoto(), 'display'),
      'POST',
    );

    expect(response.status).toBe(405);
  });
});
