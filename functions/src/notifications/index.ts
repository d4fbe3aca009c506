import { onDocumentWritten } from 'firebase-functions/firestore';
import type { Notification } from '../../../src/domain/notifications/notification';
import { isSmsDue } from '../../../src/domain/notifications/sms';
import { toRecord } from '../core/documents';
import { SECRETS } from '../core/settings';
import { sendNotificationSms } from './smsDelivery';

/**
 * Sends an SMS that is due at creation. A notification that replaces an earlier
 * one arrives as an update. The scheduled job covers a missed event.
 */
export const onNotificationWritten = onDocumentWritten(
  { document: 'notifications/{notificationId}', secrets: SECRETS },
  async ({ data }) => {
    const notification = data && toRecord<Notification>(data.after);
    if (!notification) {
      return;
    }
    const isNew =
      notification.createdAt !== toRecord<Notification>(data.before)?.createdAt;
    if (isNew && isSmsDue(notification, notification.createdAt)) {
      await sendNotificationSms(notification.id, Date.now());
    }
  },
);
