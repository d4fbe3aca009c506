import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type { Listing } from '../../../src/domain/listings/listing';
import { reportListingContract } from '../../../src/domain/moderation/contracts';
import {
  AUTO_PAUSE_REPORT_COUNT,
  type Report,
} from '../../../src/domain/moderation/report';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecord } from '../core/documents';
import { createKeyedHash } from '../core/hashes';
import { consumeQuota } from '../core/quotas';
import {
  changeListingState,
  readSubmittedListing,
  type ListingChange,
} from './listingState';
import { REPORT_QUOTA } from './reportQuota';

export const reportCollection = db.collection('reports');
export const openReports = reportCollection.where('status', '==', 'open');

export const AUTO_PAUSE: ListingChange = {
  fields: { status: 'paused', pausedBy: 'reports' },
  notificationType: 'listingPaused',
};

export function queryOpenReports(listingId: string) {
  return openReports.where('listingId', '==', listingId);
}

function assertReportable(
  listing: Listing | null,
  reporterId: string,
): asserts listing is Listing {
  if (listing?.status !== 'approved') {
    throw new AppError(
      'common.notFound',
      'listingId is not an approved listing',
    );
  }
  if (listing.ownerId === reporterId) {
    throw new AppError('moderation.ownListing', 'caller owns the listing');
  }
}

export const reportListing = defineCallable(
  reportListingContract,
  'confirmedPhone',
  ({ listingId, reason }, { caller, now }) =>
    db.runTransaction(async transaction => {
      const listing = await readSubmittedListing(transaction, listingId);
      const reference = reportCollection.doc(
        createKeyedHash('report', listingId, caller.phone),
      );
      const phoneReport = toRecord<Report>(await transaction.get(reference));
      const isRetry =
        phoneReport?.status === 'open' &&
        phoneReport.reporterId === caller.id &&
        phoneReport.reason === reason;
      if (isRetry) {
        return null;
      }

      // Finds a report that the caller made before a change of phone.
      const accountReports = await transaction.get(
        reportCollection
          .where('listingId', '==', listingId)
          .where('reporterId', '==', caller.id),
      );
      if (phoneReport || !accountReports.empty) {
        throw new AppError(
          'moderation.alreadyReported',
          'the account or its phone has already reported listingId',
        );
      }
      assertReportable(listing, caller.id);

      const otherReports = await transaction.get(queryOpenReports(listingId));
      await consumeQuota(transaction, REPORT_QUOTA, caller.id, now);
      const report: Report = {
        id: reference.id,
        listingId,
        listingOwnerId: listing.ownerId,
        reporterId: caller.id,
        reason,
        status: 'open',
        createdAt: now,
      };
      transaction.create(reference, toDocumentData(report));
      if (otherReports.size + 1 >= AUTO_PAUSE_REPORT_COUNT) {
        changeListingState(transaction, listing, AUTO_PAUSE, now);
      }
      return null;
    }),
);
