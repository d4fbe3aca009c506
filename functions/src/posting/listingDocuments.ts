import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError, hasErrorCode } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import {
  getListingContent,
  type ListingContent,
} from '../../../src/domain/listings/listing';
import type { ListingTarget } from '../../../src/domain/posting/contracts';
import {
  getAttachedPhotoIds,
  hasContent,
  type StoredListing,
} from '../../../src/domain/posting/storedListing';
import { db } from '../core/admin';
import { requireRecord, toRecord } from '../core/documents';
import { createScopedId } from '../core/hashes';
import { listingCollection } from '../listingIndex/publisher';
import { queryOpenReports } from '../moderation/listingReports';
import {
  assertPhotosOwned,
  markPhotosAttached,
  markPhotosUnattached,
} from '../photos/storage';

export async function readListing(
  transaction: Transaction,
  listingId: string,
): Promise<StoredListing | null> {
  return toRecord<StoredListing>(
    await transaction.get(listingCollection.doc(listingId)),
  );
}

/** Resolves the id and the current document of `target`. Throws when its `listingId` is deleted. */
export async function readTarget(
  transaction: Transaction,
  { listingId, requestId }: ListingTarget,
  callerId: string,
): Promise<{ id: string; previous: StoredListing | null }> {
  const id = listingId ?? createScopedId(callerId, requestId);
  const snapshot = await transaction.get(listingCollection.doc(id));
  return {
    id,
    previous: listingId
      ? requireRecord<StoredListing>(snapshot)
      : toRecord<StoredListing>(snapshot),
  };
}

export function assertOwner(
  listing: StoredListing | null,
  callerId: string,
): void {
  if (listing && listing.ownerId !== callerId) {
    throw new AppError('common.permissionDenied', 'ownerId is not the caller');
  }
}

export function hasSameContent(
  listing: StoredListing | null,
  content: ListingContent,
): boolean {
  return (
    hasContent(listing) &&
    isDeepStrictEqual(getListingContent(listing), content)
  );
}

export async function assertCategoryKind(
  transaction: Transaction,
  { categoryId, kind }: ListingContent,
): Promise<void> {
  const category = await transaction.get(
    db.collection('categories').doc(categoryId),
  );
  if (category.get('kind') !== kind) {
    throw new AppError(
      'posting.categoryChanged',
      `categoryId ${categoryId} is not a category of kind ${kind}`,
    );
  }
}

/** Throws unless each of `photoIds` is attached to `previous` or is a stored photo of the caller. */
export async function assertPhotosUsable(
  transaction: Transaction,
  previous: StoredListing | null,
  photoIds: string[],
  callerId: string,
): Promise<void> {
  const attachedIds = getAttachedPhotoIds(previous);
  for (const photoId of photoIds.filter(id => !attachedIds.includes(id))) {
    try {
      await assertPhotosOwned(transaction, [photoId], callerId);
    } catch (error) {
      if (!hasErrorCode(error, 'common.notFound')) {
        throw error;
      }
      const index = photoIds.indexOf(photoId);
      throw new AppError(
        'posting.photoExpired',
        `photos[${index}] is not a stored photo of the caller`,
        {
          position: index + 1,
        },
      );
    }
  }
}

/** Replaces `previous` with `listing`, and attaches and detaches photos to match. */
export function writeListing(
  transaction: Transaction,
  previous: StoredListing | null,
  listing: StoredListing,
): void {
  const reference = listingCollection.doc(listing.id);
  const previousIds = getAttachedPhotoIds(previous);
  const photoIds = getAttachedPhotoIds(listing);
  const addedIds = photoIds.filter(id => !previousIds.includes(id));
  const removedIds = previousIds.filter(id => !photoIds.includes(id));
  transaction.set(reference, toDocumentData(listing));
  markPhotosAttached(transaction, addedIds, reference.path);
  markPhotosUnattached(
    transaction,
    removedIds,
    reference.path,
    listing.updatedAt,
  );
}

/** Deletes the document and its open reports, and detaches its photos. Call it before the transaction's other writes. */
export async function removeListing(
  transaction: Transaction,
  listing: StoredListing,
  now: number,
): Promise<void> {
  const reference = listingCollection.doc(listing.id);
  const reports = await transaction.get(queryOpenReports(listing.id));
  reports.forEach(({ ref }) => transaction.delete(ref));
  transaction.delete(reference);
  markPhotosUnattached(
    transaction,
    getAttachedPhotoIds(listing),
    reference.path,
    now,
  );
}
