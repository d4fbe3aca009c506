export const PHOTO_SIZES = ['thumbnail', 'display'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** Returns the path of a photo, relative to the origin of the Cloud Functions. */
export function getPhotoPath(photoId: string, size: PhotoSize): string {
  return `servePhoto/${encodeURIComponent(photoId)}/${size}`;
}
