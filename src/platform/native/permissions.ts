import { Platform } from 'react-native';
import {
  check,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionStatus } from '../types';

/** Some Android 12 releases ignore a request for fine location alone. */
const LOCATION_PERMISSIONS =
  Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];

/** Returns the most permissive of `statuses`. */
function mergeStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

export const locationPermission = {
  checkPermission: async () =>
    mergeStatuses(Object.values(await checkMultiple(LOCATION_PERMISSIONS))),
  requestPermission: async () =>
    mergeStatuses(Object.values(await requestMultiple(LOCATION_PERMISSIONS))),
  openSettings: () => openSettings('application'),
};

export const notificationPermission = {
  checkPermission: async () =>
    mergeStatuses([(await checkNotifications()).status]),
  requestPermission: async () =>
    mergeStatuses([(await requestNotifications(['alert', 'sound'])).status]),
  openSettings: () => openSettings('notifications'),
};

/** Android refuses GPS to an app that has approximate permission only. */
export async function canUseGps(): Promise<boolean> {
  return (
    Platform.OS !== 'android' ||
    (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted'
  );
}

/** Resolves whether the camera may open. Android's camera intent needs no permission. */
export async function requestCameraAccess(): Promise<boolean> {
  return (
    Platform.OS === 'android' ||
    (await request(PERMISSIONS.IOS.CAMERA)) !== 'blocked'
  );
}
