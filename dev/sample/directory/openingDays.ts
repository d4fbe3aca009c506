import type { OpeningPeriod } from '../../../src/domain/hours/weeklyHours';

export const EVERY_DAY = [6, 0, 1, 2, 3, 4, 5];
export const SATURDAY_TO_THURSDAY = [6, 0, 1, 2, 3, 4];
export const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];
export const FRIDAY_ONLY = [5];

export const ALWAYS_OPEN: OpeningPeriod = {
  days: EVERY_DAY,
  open: '00:00',
  close: '00:00',
};
