export const AUTO_PAUSE_REPORT_COUNT = 3;
export const DAILY_REPORT_LIMIT = 20;

export type ReportStatus = 'open' | 'resolved';

export const PERSON_REPORT_SOURCES = ['chat', 'matrimony'] as const;

/** The document `personReports/{id}`. */
export interface PersonReport {
  id: string;
  reporterId: string;
  reportedUserId: string;
  source: (typeof PERSON_REPORT_SOURCES)[number];
  reason: string;
  /** What the reported person wrote: their latest messages, or the text of their profile. */
  content: string[];
  /** The photo of a reported profile. */
  photoId: string | null;
  status: ReportStatus;
  createdAt: number;
}
