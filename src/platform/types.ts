import type { ComponentType, ReactElement } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';
import type { Coordinates, MapRegion } from '../domain/geo/coordinates';
import type { ClockTime, IsoDate } from '../domain/time/dhakaTime';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

interface PermissionAdapter {
  /** Reads the status without showing a system dialog. */
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Approximate location counts as `granted`. */
export interface LocationAdapter extends PermissionAdapter {
  /** Resolves null when location is switched off, unavailable or timed out. */
  getCurrentPosition(): Promise<Coordinates | null>;
}

export interface MapMarker extends Coordinates {
  /** Changes whenever `view` changes, because the native map rasterises `view` once. */
  key: string;
  accessibilityLabel: string;
  /** Width and height of `view`, which is centred on the coordinates. */
  size: number;
  view: ReactElement;
  onPress?(): void;
}

export interface MapViewProps {
  /** The map starts at `region` and animates whenever another object is passed. */
  region: MapRegion;
  markers: MapMarker[];
  /** False disables gestures, for a static preview. */
  isInteractive: boolean;
  /** Called once a gesture or animation has ended. */
  onRegionChange?(region: MapRegion): void;
  /** Called for a tap outside every marker. */
  onPress?(coordinates: Coordinates): void;
  style?: StyleProp<ViewStyle>;
}

/** Values are Dhaka dates and times. Both methods resolve null when dismissed. */
export interface DatePickerAdapter {
  pickDate(options: {
    value: IsoDate;
    minDate?: IsoDate;
    maxDate?: IsoDate;
  }): Promise<IsoDate | null>;
  pickTime(options: { value: ClockTime }): Promise<ClockTime | null>;
  /** Mounted once by `App`, for platforms whose picker is a view and not a dialog. */
  Host: ComponentType;
}

export interface LocalPhoto {
  uri: string;
}

export type PhotoPickResult =
  /** `photos` is empty when the user cancels. */
  | { status: 'picked'; photos: LocalPhoto[] }
  | { status: 'permissionDenied' | 'unavailable' };

export interface PhotoAdapter {
  pickPhotos(
    source: 'camera' | 'gallery',
    maxCount: number,
  ): Promise<PhotoPickResult>;
  /** Resolves the base64 of a downscaled JPEG. Rejects when `photo` is not an image. */
  resizePhoto(photo: LocalPhoto): Promise<string>;
}

export interface ImageViewProps {
  uri: string;
  contentFit: 'cover' | 'contain';
  /** Omitted for a decorative image. */
  accessibilityLabel?: string;
  onError?(): void;
  style?: StyleProp<ImageStyle>;
}

/** `children` are plain `View`s; each leaf has a size and is drawn as a shimmering block. */
export interface SkeletonProps {
  children: ReactElement;
}

export interface LocalNotification {
  /** A second notification with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The translated name of the Android channel. */
  channelName: string;
  /** The `mohona://` deep link that a tap opens. */
  url: string;
}

export interface NotificationAdapter extends PermissionAdapter {
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(
    notification: LocalNotification,
    showAt: number,
  ): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Resolves the `url` of the notification that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToPresses(listener: (url: string) => void): Unsubscribe;
}

export interface CrashReporter {
  recordError(error: unknown): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state and after each change. Unknown counts as connected. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DialerAdapter {
  /** Resolves false when the device has no dialer. */
  openDialer(phone: string): Promise<boolean>;
}

/** Hands content to other apps. Each method resolves false when no app handles it. */
export interface ExternalAppAdapter {
  /** `destination` is a pin, or an address for a record without one. */
  openDirections(destination: Coordinates | string): Promise<boolean>;
  openUrl(url: string): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
}

export interface ClipboardAdapter {
  copyText(text: string): void;
}

interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

/** Every device capability that the app uses. An entry point passes one set to `App`. */
export interface PlatformAdapters {
  location: LocationAdapter;
  /** Null when the build has no Maps key, because mounting the map would crash. */
  MapView: ComponentType<MapViewProps> | null;
  datePicker: DatePickerAdapter;
  photos: PhotoAdapter;
  ImageView: ComponentType<ImageViewProps>;
  Skeleton: ComponentType<SkeletonProps>;
  notifications: NotificationAdapter;
  crashReporter: CrashReporter;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  network: NetworkAdapter;
  dialer: DialerAdapter;
  externalApps: ExternalAppAdapter;
  clipboard: ClipboardAdapter;
  clock: Clock;
}
