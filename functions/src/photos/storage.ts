/** The only module that knows where a photo's bytes are stored. */
import { randomUUID } from 'node:crypto';
import {
  FieldValue,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { PHOTO_SIZES, type PhotoSize } from '../../../src/domain/photos/photo';
import { db } from '../core/admin';
import { readPages, toRecord, type DocumentWriter } from '../core/documents';
import { encodePhoto } from './encodePhoto';

const photoCollection = db.collection('photos');

interface Photo {
  id: string;
  /** Null for a photo that belongs to the district and outlives every account. */
  ownerId: string | null;
  /** The paths of the documents that show the photo. */
  attachedTo: string[];
  /** When the photo was stored or last detached; null after it is attached. */
  unattachedAt: number | null;
  createdAt: number;
}

interface StorePhotoOptions {
  ownerId: string | null;
  now: number;
  /** Must be unguessable, since the id grants access. An existing photo is left as it is. */
  photoId?: string;
  /** Runs in the transaction that creates the photo, and may throw to prevent that. */
  beforeCreate?: (transaction: Transaction) => Promise<void>;
}

function getFileReference(photoId: string, size: PhotoSize): DocumentReference {
  return db.collection('photoFiles').doc(`${photoId}_${size}`);
}

function getAllReferences(photoId: string): DocumentReference[] {
  return [
    photoCollection.doc(photoId),
    ...PHOTO_SIZES.map(size => getFileReference(photoId, size)),
  ];
}

function mergePhotoFields(
  writer: DocumentWriter,
  photoIds: string[],
  fields: object,
): void {
  for (const photoId of photoIds) {
    writer.set(photoCollection.doc(photoId), toDocumentData(fields), {
      merge: true,
    });
  }
}

/** Stores `bytes` as an unattached photo and returns its id. */
export async function storePhoto(
  bytes: Buffer,
  { ownerId, now, photoId = randomUUID(), beforeCreate }: StorePhotoOptions,
): Promise<string> {
  const files = await encodePhoto(bytes);
  const photo: Photo = {
    id: photoId,
    ownerId,
    attachedTo: [],
    unattachedAt: now,
    createdAt: now,
  };
  await db.runTransaction(async transaction => {
    const snapshot = await transaction.get(photoCollection.doc(photoId));
    if (snapshot.exists) {
      return;
    }
    await beforeCreate?.(transaction);
    transaction.set(snapshot.ref, toDocumentData(photo));
    for (const size of PHOTO_SIZES) {
      transaction.set(getFileReference(photoId, size), { bytes: files[size] });
    }
  });
  return photoId;
}

export async function readPhotoBytes(
  photoId: string,
  size: PhotoSize,
): Promise<Buffer | null> {
  const file = await getFileReference(photoId, size).get();
  return file.get('bytes') ?? null;
}

/** Throws `common.notFound` unless each of `photoIds` exists and belongs to `ownerId`. */
export async function assertPhotosOwned(
  transaction: Transaction,
  photoIds: string[],
  ownerId: string,
): Promise<void> {
  const snapshots = await Promise.all(
    photoIds.map(id => transaction.get(photoCollection.doc(id))),
  );
  if (snapshots.some(snapshot => snapshot.get('ownerId') !== ownerId)) {
    throw new AppError(
      'common.notFound',
      'photoIds contains an id that is not a photo of the caller',
    );
  }
}

/** Keeps the photos for as long as the document at `documentPath` shows them. */
export function markPhotosAttached(
  writer: DocumentWriter,
  photoIds: string[],
  documentPath: string,
): void {
  mergePhotoFields(writer, photoIds, {
    attachedTo: FieldValue.arrayUnion(documentPath),
    unattachedAt: null,
  });
}

export function markPhotosUnattached(
  writer: DocumentWriter,
  photoIds: string[],
  documentPath: string,
  now: number,
): void {
  mergePhotoFields(writer, photoIds, {
    attachedTo: FieldValue.arrayRemove(documentPath),
    unattachedAt: now,
  });
}

/** Transfers the photos to the district, so that deleting the uploader's account keeps them. */
export function clearPhotoOwner(
  writer: DocumentWriter,
  photoIds: string[],
): void {
  mergePhotoFields(writer, photoIds, { ownerId: null });
}

async function deletePhoto(photoId: string): Promise<void> {
  const batch = db.batch();
  getAllReferences(photoId).forEach(reference => batch.delete(reference));
  await batch.commit();
}

export async function deletePhotosByOwner(ownerId: string): Promise<void> {
  for await (const page of readPages(
    photoCollection.where('ownerId', '==', ownerId),
  )) {
    await Promise.all(page.map(({ id }) => deletePhoto(id)));
  }
}

/** Rereads the photo, because it may have been attached since it was queried. */
function deleteIfUnattached(photoId: string, cutoff: number): Promise<void> {
  return db.runTransaction(async transaction => {
    const photo = toRecord<Photo>(
      await transaction.get(photoCollection.doc(photoId)),
    );
    if (!photo || photo.unattachedAt === null || photo.unattachedAt > cutoff) {
      return;
    }
    if (photo.attachedTo.length > 0) {
      mergePhotoFields(transaction, [photoId], { unattachedAt: null });
    } else {
      getAllReferences(photoId).forEach(reference =>
        transaction.delete(reference),
      );
    }
  });
}

/** Deletes the photos that no document has shown since `cutoff`. */
export async function deletePhotosUnattachedSince(
  cutoff: number,
): Promise<void> {
  for await (const page of readPages(
    photoCollection.where('unattachedAt', '<=', new Date(cutoff)),
  )) {
    await Promise.all(page.map(({ id }) => deleteIfUnattached(id, cutoff)));
  }
}
