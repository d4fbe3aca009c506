import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/accounts/user';
import type {
  Listing,
  ListingStatus,
} from '../../../src/domain/listings/listing';
import {
  getListingReviewContract,
  MAX_REVIEW_ROW_COUNT,
} from '../../../src/domain/moderation/contracts';
import type { Report } from '../../../src/domain/moderation/report';
import { userCollection } from '../accounts/users';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecord, toRecords } from '../core/documents';
import { listingCollection } from '../listingIndex/publisher';
import { reportCollection } from './listingReports';
import { readSubmittedListing } from './listingState';

const SUBMITTED_STATUSES: ListingStatus[] = [
  'pending',
  'approved',
  'rejected',
  'paused',
];

export async function readOwner(
  transaction: Transaction,
  { ownerId }: Listing,
): Promise<User | null> {
  return ownerId
    ? toRecord<User>(await transaction.get(userCollection.doc(ownerId)))
    : null;
}

async function readSamePhoneListings(
  transaction: Transaction,
  { id, phone }: Listing,
): Promise<Listing[]> {
  const snapshot = await transaction.get(
    listingCollection
      .where('phone', '==', phone)
      .where('status', 'in', SUBMITTED_STATUSES)
      .limit(MAX_REVIEW_ROW_COUNT),
  );
  return toRecords<Listing>(snapshot).filter(listing => listing.id !== id);
}

async function readLatestReports(
  transaction: Transaction,
  listingId: string,
): Promise<Report[]> {
  return toRecords<Report>(
    await transaction.get(
      reportCollection
        .where('listingId', '==', listingId)
        .orderBy('createdAt', 'desc')
        .limit(MAX_REVIEW_ROW_COUNT),
    ),
  );
}

export const getListingReview = defineCallable(
  getListingReviewContract,
  'moderator',
  ({ listingId }) =>
    db.runTransaction(
      async transaction => {
        const listing = await readSubmittedListing(transaction, listingId);
        const [reports, owner, samePhoneListings] = await Promise.all([
          readLatestReports(transaction, listingId),
          listing && readOwner(transaction, listing),
          listing ? readSamePhoneListings(transaction, listing) : [],
        ]);
        return { listing, owner, reports, samePhoneListings };
      },
      { readOnly: true },
    ),
);
