import type { Coordinates } from '../../src/domain/geo/coordinates';
import type {
  LocalNotification,
  PermissionStatus,
  PhotoPickResult,
} from '../../src/platform/types';

/** How the fake phone behaves. A test may change a field at any time. */
export interface DeviceSettings {
  locationPermission: PermissionStatus;
  /** The user's answer to the permission dialog; by default the current permission. */
  locationAnswer: PermissionStatus | null;
  /** Null makes location unavailable. */
  position: Coordinates | null;
  notificationPermission: PermissionStatus;
  hasDialer: boolean;
  hasMap: boolean;
  isConnected: boolean;
  /** Added to the real time. */
  clockOffsetMs: number;
  /** The deep link that launches the app. */
  initialUrl: string | null;
  /** The user's next answers to the pickers. An empty queue dismisses the picker. */
  pickedDates: string[];
  pickedTimes: string[];
  /** Each photo's `uri` is a base64 data URI. */
  pickedPhotos: PhotoPickResult[];
}

/** Creates the settings of a fake phone, and the logs of what the app did with it. */
export function createFakeDevice(overrides: Partial<DeviceSettings> = {}) {
  const settings: DeviceSettings = {
    locationPermission: 'granted',
    locationAnswer: null,
    position: { lat: 23.2268, lng: 90.6545 },
    notificationPermission: 'granted',
    hasDialer: true,
    hasMap: true,
    isConnected: true,
    clockOffsetMs: 0,
    initialUrl: null,
    pickedDates: [],
    pickedTimes: [],
    pickedPhotos: [],
    ...overrides,
  };
  return {
    ...settings,
    storage: new Map<string, string>(),
    secureStorage: new Map<string, string>(),
    dialledPhones: [] as string[],
    copiedTexts: [] as string[],
    sharedTexts: [] as string[],
    openedUrls: [] as string[],
    openedDestinations: [] as (Coordinates | string)[],
    shownNotifications: [] as LocalNotification[],
    scheduledNotifications: new Map<
      string,
      LocalNotification & { showAt: number }
    >(),
    networkListeners: new Set<(isConnected: boolean) => void>(),
    notificationPressListeners: new Set<(url: string) => void>(),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function setConnected(device: FakeDevice, isConnected: boolean): void {
  device.isConnected = isConnected;
  device.networkListeners.forEach(listener => listener(isConnected));
}
