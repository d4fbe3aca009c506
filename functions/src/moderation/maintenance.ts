import {
  AUTO_PAUSE_REPORT_COUNT,
  groupReports,
} from '../../../src/domain/moderation/report';
import { db } from '../core/admin';
import { deleteDocuments } from '../core/documents';
import { listingCollection } from '../listingIndex/publisher';
import { AUTO_PAUSE, openReports, queryOpenReports } from './listingReports';
import { changeListingState, readSubmittedListing } from './listingState';

function pauseIfReported(listingId: string, now: number): Promise<void> {
  return db.runTransaction(async transaction => {
    const listing = await readSubmittedListing(transaction, listingId);
    const reports = await transaction.get(queryOpenReports(listingId));
    if (
      listing?.status === 'approved' &&
      reports.size >= AUTO_PAUSE_REPORT_COUNT
    ) {
      changeListingState(transaction, listing, AUTO_PAUSE, now);
    }
  });
}

/** Pauses each public listing with enough open reports, and deletes those of deleted listings. */
export async function reconcileOpenReports(now: number): Promise<void> {
  const { docs } = await openReports.select('listingId').get();
  const groups = groupReports(docs, report => report.get('listingId'));
  if (groups.length === 0) {
    return;
  }
  const listings = await db.getAll(
    ...groups.map(({ subjectId }) => listingCollection.doc(subjectId)),
    { fieldMask: ['status'] },
  );
  for (const [index, { subjectId: listingId, reports }] of groups.entries()) {
    const status = listings[index]?.get('status');
    if (status === undefined) {
      await deleteDocuments(queryOpenReports(listingId));
    } else if (
      status === 'approved' &&
      reports.length >= AUTO_PAUSE_REPORT_COUNT
    ) {
      await pauseIfReported(listingId, now);
    }
  }
}
