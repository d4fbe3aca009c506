import notifee, { EventType, TriggerType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';
import { createNotificationAdapter } from '../../../src/platform/native/notifications';

const NOTIFICATION = {
  id: 'booking-1',
  title: 'বুকিং গৃহীত হয়েছে',
  body: 'আগামীকাল বিকাল ৫টা',
  channelName: 'আপডেট',
  url: 'mohona://bookings/1',
};
const EVENT_DETAIL = { notification: { data: { url: NOTIFICATION.url } } };

async function showNotification(overrides = {}) {
  await createNotificationAdapter().showNotification({
    ...NOTIFICATION,
    ...overrides,
  });
  return jest.mocked(notifee.displayNotification).mock.calls[0][0];
}

function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type: EventType,
) {
  const [handleEvent] = jest.mocked(notifee[source]).mock.calls[0];
  return handleEvent({ type, detail: EVENT_DETAIL });
}

describe('showNotification', () => {
  it('displays the text with its id and deep link', async () => {
    const { id, title, body, url } = NOTIFICATION;

    expect(await showNotification()).toMatchObject({
      id,
      title,
      body,
      data: { url },
    });
  });

  it.each([NOTIFICATION.body, ''])(
    "passes Notifee's validation with body %j",
    async body => {
      const notification = await showNotification({ body });

      expect(() => validateNotification(notification)).not.toThrow();
    },
  );

  it('uses a channel that has the translated name', async () => {
    const { android } = await showNotification();

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: android?.channelId, name: 'আপডেট' }),
    );
  });

  it('sets the press action that opens the app', async () => {
    const { android } = await showNotification();

    expect(android?.pressAction).toEqual({ id: 'default' });
  });

  it('uses a small icon that the Android project contains', async () => {
    const { android } = await showNotification();
    const iconPath = `android/app/src/main/res/drawable-xhdpi/${android?.smallIcon}.png`;

    expect(existsSync(iconPath)).toBe(true);
  });

  it('escapes markup only where Notifee renders HTML', async () => {
    const { body } = await showNotification({ body: '<b>A & B' });

    expect(body).toBe(
      Platform.select({ android: '&lt;b>A &amp; B', ios: '<b>A & B' }),
    );
  });
});

describe('scheduleNotification', () => {
  it('uses a timestamp trigger without an exact alarm', async () => {
    const showAt = Date.now() + 3_600_000;

    await createNotificationAdapter().scheduleNotification(
      NOTIFICATION,
      showAt,
    );

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: NOTIFICATION.id }),
      { type: TriggerType.TIMESTAMP, timestamp: showAt },
    );
  });

  it('schedules nothing when showAt has passed', async () => {
    await createNotificationAdapter().scheduleNotification(
      NOTIFICATION,
      Date.now() - 1,
    );

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

it('lists the ids of scheduled notifications', async () => {
  jest
    .mocked(notifee.getTriggerNotificationIds)
    .mockResolvedValueOnce(['booking-1']);

  expect(await createNotificationAdapter().getScheduledIds()).toEqual([
    'booking-1',
  ]);
});

it('cancels one notification by id', async () => {
  await createNotificationAdapter().cancelNotification('booking-1');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('booking-1');
});

it('cancels all notifications', async () => {
  await createNotificationAdapter().cancelAllNotifications();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

describe('getInitialUrl', () => {
  it('resolves the deep link of the notification that launched the app', async () => {
    jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce({
      ...EVENT_DETAIL,
      pressAction: { id: 'default' },
    });

    expect(await createNotificationAdapter().getInitialUrl()).toBe(
      NOTIFICATION.url,
    );
  });

  it('resolves a press that preceded every subscription, once', async () => {
    jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
    const notifications = createNotificationAdapter();

    await emitEvent('onForegroundEvent', EventType.PRESS);

    expect(await notifications.getInitialUrl()).toBe(NOTIFICATION.url);
    expect(await notifications.getInitialUrl()).toBeNull();
  });

  it('resolves null after a launch from the home screen', async () => {
    jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce(null);

    expect(await createNotificationAdapter().getInitialUrl()).toBeNull();
  });
});

describe('subscribeToPresses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a press received by %s',
    async source => {
      const listener = jest.fn();
      createNotificationAdapter().subscribeToPresses(listener);

      await emitEvent(source, EventType.PRESS);

      expect(listener.mock.calls).toEqual([[NOTIFICATION.url]]);
    },
  );

  it('ignores a dismissal', async () => {
    const listener = jest.fn();
    createNotificationAdapter().subscribeToPresses(listener);

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe =
      createNotificationAdapter().subscribeToPresses(listener);

    unsubscribe();
    await emitEvent('onForegroundEvent', EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});
