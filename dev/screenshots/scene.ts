import type { Page } from 'playwright-core';
import type { Formatter } from '../../src/i18n/formatter';
import type { DeviceSettings } from '../fakes/fakeDevice';
import type { SampleLogin } from '../sample/logins';

export interface SceneContext extends Formatter {
  page: Page;
  /** Presses the first visible control whose accessible name contains `name`. */
  press(
    name: string | RegExp,
    role?: Parameters<Page['getByRole']>[0],
  ): Promise<void>;
  /** Types into the visible input with exactly this label. */
  fill(label: string, text: string): Promise<void>;
  scrollToEnd(): Promise<void>;
}

/** One state of one screen. Scenes share the sample district, so they must not change it. */
export interface Scene {
  /** Ends in `error` when `act` makes the screen fail to load. */
  name: string;
  /** The screen's deep link path. */
  path: string;
  login?: SampleLogin;
  /** What an earlier run of the app left in the account's stored values. */
  storedValues?: Record<string, unknown>;
  /** What an earlier run of the app left in storage, such as cache entries. */
  storageItems?: Record<string, string>;
  device?: Partial<DeviceSettings>;
  /**
   * `offline` disconnects after the screen has loaded and `act` has run.
   * `unreachable` fails, and `stalled` never answers, every request of a first launch.
   */
  network?: 'offline' | 'unreachable' | 'stalled';
  /** `act` ends with a progress indicator on screen, which the runner does not wait for. */
  endsInProgress?: boolean;
  act?(context: SceneContext): Promise<unknown>;
}
