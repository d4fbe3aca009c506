import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import {
  getNotificationPath,
  isNotificationMuted,
  type Notification,
} from '../../domain/notifications/notification';
import { DAY_MS } from '../../domain/time/dhakaTime';
import { useUnseenNotifications } from '../../hooks/useNotifications';
import { useSession } from '../../hooks/useSession';
import { useStoredValue, type StoredValue } from '../../hooks/useStoredValue';
import { formatNotification } from '../../i18n/notificationText';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';

/** An older notification appears only under the bell. */
const MAX_ALERT_AGE_MS = DAY_MS;
/** Lets a screen that shows the subject, such as an open chat, mark the notification as seen first. */
const ALERT_DELAY_MS = 500;

/** The `createdAt` of each unseen notification that this phone has processed, by id. */
const PROCESSED_VERSIONS: StoredValue<Record<string, number>> = {
  scope: 'account',
  key: 'processedNotifications',
  schema: z.record(z.string(), z.number()),
};

/** Shows each new notification once in the system tray, and removes it from there once it is seen. */
export function LocalNotifications() {
  const formatter = useFormatter();
  const {
    notifications: adapter,
    clock,
    crashReporter,
  } = usePlatformAdapters();
  const { user } = useSession();
  const unseenNotifications = useUnseenNotifications();
  const [processedVersions = {}, setProcessedVersions] =
    useStoredValue(PROCESSED_VERSIONS);

  function shouldShowAlert(notification: Notification): boolean {
    const { id, createdAt } = notification;
    return (
      user !== null &&
      processedVersions[id] !== createdAt &&
      clock.now() - createdAt < MAX_ALERT_AGE_MS &&
      !isNotificationMuted(notification, user)
    );
  }

  function showAlert(notification: Notification): Promise<void> {
    return adapter.showNotification({
      ...formatNotification(notification, formatter),
      id: notification.id,
      channelName: formatter.t('notifications.channelName'),
      url: `mohona://${getNotificationPath(notification)}`,
    });
  }

  const syncAlerts = useEffectEvent((notifications: Notification[]) => {
    const versions = Object.fromEntries(
      notifications.map(({ id, createdAt }) => [id, createdAt]),
    );
    const seenIds = Object.keys(processedVersions).filter(
      id => !(id in versions),
    );
    Promise.all([
      ...notifications.filter(shouldShowAlert).reverse().map(showAlert),
      ...seenIds.map(id => adapter.cancelNotification(id)),
    ]).catch(error => crashReporter.recordError(error));
    setProcessedVersions(versions);
  });

  useEffect(() => {
    if (!unseenNotifications) {
      return;
    }
    const timer = setTimeout(
      () => syncAlerts(unseenNotifications),
      ALERT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [unseenNotifications]);

  return null;
}
