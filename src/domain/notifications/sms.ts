import type { User } from '../accounts/user';
import { HOUR_MS } from '../time/dhakaTime';
import { isNotificationMuted, type Notification } from './notification';

export const MAX_SMS_AGE_MS = 3 * HOUR_MS;

export function isSmsDue({ smsDueAt }: Notification, now: number): boolean {
  return smsDueAt !== null && smsDueAt <= now;
}

/** An SMS is stale when it is old, or when its event has passed while it waited. */
function isSmsStale(
  { createdAt, eventAt }: Notification,
  now: number,
): boolean {
  const hasMissedEvent =
    eventAt !== null && createdAt < eventAt && eventAt <= now;
  return hasMissedEvent || now - createdAt > MAX_SMS_AGE_MS;
}

/** Whether a due SMS is sent rather than dropped. */
export function shouldSendSms(
  notification: Notification,
  recipient: Pick<User, 'accountState' | 'mutedTopics'>,
  now: number,
): boolean {
  return (
    notification.seenAt === null &&
    recipient.accountState === 'active' &&
    !isNotificationMuted(notification, recipient) &&
    !isSmsStale(notification, now)
  );
}
