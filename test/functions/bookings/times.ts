import { toTimestamp } from '../../../src/domain/time/dhakaTime';

/** Far in the future, so that no SMS is due by the triggers' real clock. */
export const THURSDAY = '2080-01-04';
export const FRIDAY = '2080-01-05';
export const SUNDAY = '2080-01-07';

export const NOW = toTimestamp(THURSDAY, '09:00');
export const SLOT_AT = toTimestamp(SUNDAY, '10:15');
