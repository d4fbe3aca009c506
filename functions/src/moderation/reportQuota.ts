import { DAILY_REPORT_LIMIT } from '../../../src/domain/moderation/report';
import type { Quota } from '../core/quotas';

/** Counts an account's reports of listings and of people together. */
export const REPORT_QUOTA: Quota = {
  name: 'reports',
  limit: DAILY_REPORT_LIMIT,
  window: 'day',
};
