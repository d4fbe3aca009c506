import { hasErrorCode } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type { Notification } from '../../../src/domain/notifications/notification';
import { isSmsDue, shouldSendSms } from '../../../src/domain/notifications/sms';
import { MINUTE_MS } from '../../../src/domain/time/dhakaTime';
import { createLanguageFormatter } from '../../../src/i18n/formatter';
import { formatNotificationSms } from '../../../src/i18n/notificationText';
import { readUser } from '../core/access';
import { db } from '../core/admin';
import { readPages, toRecord } from '../core/documents';
import { sendSms } from '../sms/sendSms';
import { notificationCollection } from './records';

/** Shorter than the scheduled job's interval, so that its next run retries. */
export const SMS_RETRY_DELAY_MS = 4 * MINUTE_MS;
/** Keeps an unreachable gateway's timeouts from using up the scheduled job's run time. */
export const MAX_FAILURE_COUNT_PER_RUN = 3;

/** Returns the SMS to send, or null when it is not due, is dropped or is locked by another instance. */
function lockDueSms(notificationId: string, now: number) {
  const reference = notificationCollection.doc(notificationId);
  return db.runTransaction(async transaction => {
    const notification = toRecord<Notification>(
      await transaction.get(reference),
    );
    if (!notification || !isSmsDue(notification, now)) {
      return null;
    }
    const recipient = await readUser(notification.recipientId);
    if (!recipient?.phone || !shouldSendSms(notification, recipient, now)) {
      transaction.update(reference, { smsDueAt: null });
      return null;
    }
    if (notification.isSmsLocked) {
      return null;
    }
    transaction.update(reference, { isSmsLocked: true });
    return {
      notification,
      phone: recipient.phone,
      language: recipient.language,
    };
  });
}

/** Leaves a replaced notification unchanged, and does not reschedule an SMS that was cancelled meanwhile. */
function unlockSms(
  { id, createdAt }: Notification,
  retryAt: number | null,
): Promise<void> {
  const reference = notificationCollection.doc(id);
  return db.runTransaction(async transaction => {
    const stored = toRecord<Notification>(await transaction.get(reference));
    if (stored?.createdAt === createdAt) {
      const smsDueAt = stored.smsDueAt === null ? null : retryAt;
      transaction.update(
        reference,
        toDocumentData({ isSmsLocked: false, smsDueAt }),
      );
    }
  });
}

/** Sends the notification's SMS at most once. A failed attempt is rescheduled. */
export async function sendNotificationSms(
  notificationId: string,
  now: number,
): Promise<'sent' | 'skipped' | 'failed'> {
  const sms = await lockDueSms(notificationId, now);
  if (!sms) {
    return 'skipped';
  }
  const { notification, phone, language } = sms;
  const text = formatNotificationSms(
    notification,
    createLanguageFormatter(language),
  );
  try {
    await sendSms({ phone, text, budget: 'notification' }, now);
  } catch (error) {
    await unlockSms(notification, now + SMS_RETRY_DELAY_MS);
    if (!hasErrorCode(error, 'common.smsUnavailable')) {
      throw error;
    }
    return 'failed';
  }
  await unlockSms(notification, null);
  return 'sent';
}

export async function sendDueSms(now: number): Promise<void> {
  const dueQuery = notificationCollection
    .where('smsDueAt', '<=', new Date(now))
    .orderBy('smsDueAt');
  let failureCount = 0;
  for await (const page of readPages(dueQuery)) {
    for (const { id } of page) {
      if ((await sendNotificationSms(id, now)) === 'failed') {
        failureCount += 1;
      }
      if (failureCount === MAX_FAILURE_COUNT_PER_RUN) {
        return;
      }
    }
  }
}
