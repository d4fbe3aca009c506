import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import {
  readPhotoBytes,
  storePhoto,
} from '../../../functions/src/photos/storage';
import {
  MAX_PHOTO_BYTES,
  PHOTO_SIZES,
  type PhotoSize,
} from '../../../src/domain/photos/photo';
import { createTestImage } from '../../fixtures/photos';

async function storeAndRead(
  bytes: Buffer,
  size: PhotoSize = 'display',
): Promise<Buffer> {
  const photoId = await storePhoto(bytes, {
    ownerId: 'owner',
    now: Date.now(),
  });
  return (await readPhotoBytes(photoId, size))!;
}

function createNoiseJpeg(): Promise<Buffer> {
  return sharp(randomBytes(1280 * 1280 * 3), {
    raw: { width: 1280, height: 1280, channels: 3 },
  })
    .jpeg()
    .toBuffer();
}

describe('storePhoto', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'converts a %s image to WebP without enlarging it',
    async format => {
      const stored = await storeAndRead(
        await createTestImage(40, 30).toFormat(format).toBuffer(),
      );

      expect(await sharp(stored).metadata()).toMatchObject({
        format: 'webp',
        width: 40,
        height: 30,
      });
    },
  );

  it.each([
    ['display', 1280, 960],
    ['thumbnail', 360, 270],
  ] as const)('scales the %s size to %i × %i', async (size, width, height) => {
    const stored = await storeAndRead(
      await createTestImage(4000, 3000).toBuffer(),
      size,
    );

    expect(await sharp(stored).metadata()).toMatchObject({ width, height });
  });

  it.each(PHOTO_SIZES)('stores no GPS metadata in the %s size', async size => {
    const original = await createTestImage()
      .withExif({
        IFD3: { GPSLatitude: '23/1 13/1 54/1', GPSMapDatum: 'WGS-84' },
      })
      .toBuffer();
    expect(original.includes('WGS-84')).toBe(true);

    const stored = await storeAndRead(original, size);

    expect(stored.includes('WGS-84')).toBe(false);
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  it('applies the EXIF orientation', async () => {
    const stored = await storeAndRead(
      await createTestImage(40, 30).withMetadata({ orientation: 6 }).toBuffer(),
    );

    expect(await sharp(stored).metadata()).toMatchObject({
      width: 30,
      height: 40,
    });
  });

  it('keeps an incompressible image under 300 KB', async () => {
    const stored = await storeAndRead(await createNoiseJpeg());

    expect(stored.length).toBeLessThan(300_000);
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    [
      'an SVG',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    ['a GIF', () => createTestImage().gif().toBuffer()],
    [
      'a truncated JPEG',
      async () => (await createNoiseJpeg()).subarray(0, 50_000),
    ],
  ])('rejects %s with notAnImage', async (_description, createBytes) => {
    await expect(storeAndRead(await createBytes())).rejects.toMatchObject({
      code: 'common.notAnImage',
    });
  });

  it.each([
    ['5 MB', async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ['52 megapixels', () => createTestImage(8000, 7000).toBuffer()],
  ])(
    'rejects more than %s with photoTooLarge',
    async (_description, createBytes) => {
      await expect(storeAndRead(await createBytes())).rejects.toMatchObject({
        code: 'common.photoTooLarge',
      });
    },
  );
});
