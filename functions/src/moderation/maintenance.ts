import {
  AUTO_PAUSE_REPORT_COUNT,
  type Report,
} from '../../../src/domain/moderation/report';
import { HOUR_MS } from '../../../src/domain/time/dhakaTime';
import { db } from '../core/admin';
import { toRecords } from '../core/documents';
import { AUTO_PAUSE, openReports, queryOpenReports } from './listingReports';
import { changeListingState, readSubmittedListing } from './listingState';

/** Spans many runs of the job, and keeps its reads independent of the moderators' backlog. */
const MAX_REPORT_AGE_MS = HOUR_MS;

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

/** Repeats the automatic pause of `reportListing` for each recently reported listing. */
export async function reconcileOpenReports(now: number): Promise<void> {
  const reports = toRecords<Report>(
    await openReports
      .where('createdAt', '>=', new Date(now - MAX_REPORT_AGE_MS))
      .get(),
  );
  const listingIds = new Set(reports.map(report => report.listingId));
  await Promise.all(Array.from(listingIds, id => pauseIfReported(id, now)));
}
