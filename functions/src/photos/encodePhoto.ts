import type { Sharp } from 'sharp';
import { AppError } from '../../../src/domain/callables/AppError';
import {
  MAX_PHOTO_BYTES,
  type PhotoSize,
} from '../../../src/domain/photos/photo';

export const PHOTO_CONTENT_TYPE = 'image/webp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
/** Bounds decoding memory, since a small file can declare a huge image. */
const MAX_PIXEL_COUNT = 52_000_000;
const MAX_DISPLAY_BYTES = 300_000;
const DISPLAY_EDGE_PIXELS = 1280;
const THUMBNAIL_EDGE_PIXELS = 360;
const SHRINK_FACTOR = 0.75;
const WEBP_QUALITY = 76;

function throwNotAnImage(): never {
  throw new AppError(
    'common.notAnImage',
    'bytes is not a complete JPEG, PNG or WebP image',
  );
}

function assertAtMost(value: number, maxValue: number, unit: string): void {
  if (value > maxValue) {
    throw new AppError(
      'common.photoTooLarge',
      `photo must have at most ${maxValue} ${unit}, received ${value}`,
    );
  }
}

function encodeWebp(image: Sharp, edgePixels: number): Promise<Buffer> {
  return image
    .clone()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer()
    .catch(throwNotAnImage);
}

async function encodeDisplay(
  image: Sharp,
  edgePixels: number,
): Promise<Buffer> {
  const bytes = await encodeWebp(image, edgePixels);
  return bytes.length < MAX_DISPLAY_BYTES
    ? bytes
    : encodeDisplay(image, Math.round(edgePixels * SHRINK_FACTOR));
}

/** Re-encodes `bytes` upright and without metadata, which sharp drops by default. */
export async function encodePhoto(
  bytes: Buffer,
): Promise<Record<PhotoSize, Buffer>> {
  assertAtMost(bytes.length, MAX_PHOTO_BYTES, 'bytes');
  if (bytes.length === 0) {
    throwNotAnImage();
  }
  // Loaded on first use, so that the other functions start without the native library.
  const { default: sharp } = await import('sharp');
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwNotAnImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwNotAnImage();
  }
  assertAtMost(width * height, MAX_PIXEL_COUNT, 'pixels');

  // Some phone cameras write JPEGs that decode correctly but with a warning.
  const image = sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .flatten({ background: 'white' });
  const [display, thumbnail] = await Promise.all([
    encodeDisplay(image, DISPLAY_EDGE_PIXELS),
    encodeWebp(image, THUMBNAIL_EDGE_PIXELS),
  ]);
  return { display, thumbnail };
}
