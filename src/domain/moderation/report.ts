import { DAY_MS } from '../time/dhakaTime';

export const AUTO_PAUSE_REPORT_COUNT = 3;
export const DAILY_REPORT_LIMIT = 20;

/** How long a keyed hash of a phone outlives its account, and a resolved person report is kept. */
export const RETENTION_MS = 90 * DAY_MS;

export const REPORT_STATUSES = ['open', 'resolved'] as const;
type ReportStatus = (typeof REPORT_STATUSES)[number];

/** The document `reports/{id}`. `id` is a keyed hash of `listingId` and the reporter's phone. */
export interface Report {
  id: string;
  listingId: string;
  listingOwnerId: string | null;
  /** Null, with an empty `reason`, once the reporter's account is deleted. */
  reporterId: string | null;
  reason: string;
  status: ReportStatus;
  createdAt: number;
}

/** The document `personReports/{id}`. */
export interface PersonReport {
  id: string;
  reporterId: string;
  reportedUserId: string;
  reportedName: string;
  source: 'chat' | 'matrimony';
  reason: string;
  /** What the reported person wrote: their latest messages, or the text of their profile. */
  content: string[];
  /** The photo of a reported profile. */
  photoId: string | null;
  status: ReportStatus;
  createdAt: number;
}

export interface ReportGroup<Row> {
  /** The id of the reported listing or person. */
  subjectId: string;
  reports: Row[];
}

/** Groups `reports` by subject, in the order of each subject's first report. */
export function groupReports<Row>(
  reports: readonly Row[],
  getSubjectId: (report: Row) => string,
): ReportGroup<Row>[] {
  const groups = new Map<string, ReportGroup<Row>>();
  for (const report of reports) {
    const subjectId = getSubjectId(report);
    const group = groups.get(subjectId) ?? { subjectId, reports: [] };
    group.reports.push(report);
    groups.set(subjectId, group);
  }
  return [...groups.values()];
}
