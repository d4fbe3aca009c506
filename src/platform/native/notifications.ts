import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../../config/theme';
import type { LocalNotification, NotificationAdapter } from '../types';
import { notificationPermission } from './permissions';

const CHANNEL_ID = 'updates';

/** Notifee renders text as HTML on Android, and `text` can come from another user. */
function toDisplayText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** Creates or renames the Android channel, and returns the Notifee form of `notification`. */
async function prepareNotification(
  notification: LocalNotification,
): Promise<Notification> {
  const { id, title, body, channelName, url } = notification;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: toDisplayText(title),
    body: toDisplayText(body),
    data: { url },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.link,
      // Android 7 has no channels and reads the sound from the notification.
      sound: 'default',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      // Notifee rejects this style when its text is empty.
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: toDisplayText(body) },
      }),
    },
    ios: { sound: 'default' },
  };
}

function getDeepLink(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Must run while the entry point loads, because Android delivers background events to a headless task. */
export function createNotificationAdapter(): NotificationAdapter {
  const pressListeners = new Set<(url: string) => void>();
  /** On iOS, the press that launches the app arrives as an event before anything subscribes. */
  let unhandledUrl: string | null = null;

  async function handleEvent({ type, detail }: Event) {
    const url = getDeepLink(detail.notification);
    if (type === EventType.PRESS && url) {
      unhandledUrl = pressListeners.size === 0 ? url : null;
      pressListeners.forEach(listener => listener(url));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...notificationPermission,
    async showNotification(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async scheduleNotification(notification, showAt) {
      const preparedNotification = await prepareNotification(notification);
      // Notifee throws for a timestamp that has passed.
      if (showAt > Date.now()) {
        await notifee.createTriggerNotification(preparedNotification, {
          type: TriggerType.TIMESTAMP,
          timestamp: showAt,
        });
      }
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    async getInitialUrl() {
      const initial = await notifee.getInitialNotification();
      const url = unhandledUrl ?? getDeepLink(initial?.notification);
      unhandledUrl = null;
      return url;
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
