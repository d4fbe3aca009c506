import ImageResizer from '@bam.tech/react-native-image-resizer';
import { fromByteArray } from 'base64-js';
import { fetch } from 'expo/fetch';
import type { LocalPhoto } from '../types';

export const MAX_PHOTO_DIMENSION = 1280;
const JPEG_QUALITY = 80;
const ROTATION_DEGREES = 0;
/** Selects the cache directory. */
const OUTPUT_PATH = null;
/** EXIF metadata can hold the GPS position of the photographer. */
const KEEP_METADATA = false;

export async function resizePhoto(photo: LocalPhoto): Promise<string> {
  const { uri } = await ImageResizer.createResizedImage(
    photo.uri,
    MAX_PHOTO_DIMENSION,
    MAX_PHOTO_DIMENSION,
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    OUTPUT_PATH,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`Reading ${uri} failed with status ${response.status}`);
  }
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}
