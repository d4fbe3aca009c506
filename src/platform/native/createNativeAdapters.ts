import { Platform } from 'react-native';
import type { PlatformAdapters } from '../types';
import { getBuildSettings } from './buildSettings';
import { clipboard } from './clipboard';
import { createCrashReporter } from './crashReporter';
import { createDatePickerAdapter } from './datePicker/createDatePickerAdapter';
import { dialer, externalApps } from './externalApps';
import { ImageView } from './ImageView';
import { createLocationAdapter } from './location';
import { MapView } from './MapView';
import { createNetworkAdapter } from './network';
import { createNotificationAdapter } from './notifications';
import { photos } from './photos';
import { secureStorage } from './secureStorage';
import { Skeleton } from './Skeleton';
import { storage } from './storage';

export function createNativeAdapters(): PlatformAdapters {
  // Apple Maps needs no key. Google Maps crashes the app without one.
  const canMountMap =
    Platform.OS === 'ios' || getBuildSettings().hasGoogleMapsKey;

  return {
    // First, so that its handlers report an error thrown by another adapter's set-up.
    crashReporter: createCrashReporter(),
    location: createLocationAdapter(),
    MapView: canMountMap ? MapView : null,
    datePicker: createDatePickerAdapter(),
    photos,
    ImageView,
    Skeleton,
    notifications: createNotificationAdapter(),
    storage,
    secureStorage,
    network: createNetworkAdapter(),
    dialer,
    externalApps,
    clipboard,
    clock: { now: () => Date.now() },
  };
}
