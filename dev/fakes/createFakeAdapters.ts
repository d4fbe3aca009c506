import type {
  KeyValueStorage,
  LocationAdapter,
  NotificationAdapter,
  PlatformAdapters,
} from '../../src/platform/types';
import type { FakeDevice } from './fakeDevice';
import { FakeImageView } from './FakeImageView';
import { FakeMapView } from './FakeMapView';
import { FakeSkeleton } from './FakeSkeleton';

const SETTINGS_URL = 'app-settings:';

async function appendToLog<Entry>(log: Entry[], entry: Entry): Promise<true> {
  log.push(entry);
  return true;
}

function createFakeStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

function createFakeLocation(device: FakeDevice): LocationAdapter {
  return {
    checkPermission: async () => device.locationPermission,
    async requestPermission() {
      device.locationPermission =
        device.locationAnswer ?? device.locationPermission;
      return device.locationPermission;
    },
    async openSettings() {
      device.openedUrls.push(SETTINGS_URL);
    },
    getCurrentPosition: async () => device.position,
  };
}

function createFakeNotifications(device: FakeDevice): NotificationAdapter {
  return {
    checkPermission: async () => device.notificationPermission,
    requestPermission: async () => device.notificationPermission,
    async openSettings() {
      device.openedUrls.push(SETTINGS_URL);
    },
    async showNotification(notification) {
      device.shownNotifications.push(notification);
    },
    async scheduleNotification(notification, showAt) {
      device.scheduledNotifications.set(notification.id, {
        ...notification,
        showAt,
      });
    },
    getScheduledIds: async () => [...device.scheduledNotifications.keys()],
    async cancelNotification(id) {
      device.scheduledNotifications.delete(id);
    },
    cancelAllNotifications: async () => device.scheduledNotifications.clear(),
    getInitialUrl: async () => device.initialUrl,
    subscribeToPresses(listener) {
      device.notificationPressListeners.add(listener);
      return () => device.notificationPressListeners.delete(listener);
    },
  };
}

/** Creates adapters that read and record on `device`. The caller supplies the crash reporter. */
export function createFakeAdapters(
  device: FakeDevice,
): Omit<PlatformAdapters, 'crashReporter'> {
  return {
    location: createFakeLocation(device),
    notifications: createFakeNotifications(device),
    storage: createFakeStorage(device.storage),
    secureStorage: createFakeStorage(device.secureStorage),
    MapView: device.hasMap ? FakeMapView : null,
    ImageView: FakeImageView,
    Skeleton: FakeSkeleton,
    datePicker: {
      pickDate: async () => device.pickedDates.shift() ?? null,
      pickTime: async () => device.pickedTimes.shift() ?? null,
      Host: () => null,
    },
    photos: {
      pickPhotos: async () =>
        device.pickedPhotos.shift() ?? { status: 'picked', photos: [] },
      resizePhoto: async ({ uri }) => uri.slice(uri.indexOf(',') + 1),
    },
    network: {
      subscribe(listener) {
        listener(device.isConnected);
        device.networkListeners.add(listener);
        return () => device.networkListeners.delete(listener);
      },
    },
    dialer: {
      openDialer: async phone =>
        device.hasDialer && appendToLog(device.dialledPhones, phone),
    },
    externalApps: {
      openDirections: destination =>
        appendToLog(device.openedDestinations, destination),
      openUrl: url => appendToLog(device.openedUrls, url),
      shareText: text => appendToLog(device.sharedTexts, text),
    },
    clipboard: { copyText: text => appendToLog(device.copiedTexts, text) },
    clock: { now: () => Date.now() + device.clockOffsetMs },
  };
}
