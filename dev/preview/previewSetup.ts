import type { DeviceSettings } from '../fakes/fakeDevice';

export interface PreviewSetup {
  path: string;
  /** Replaces the content of the storage. */
  storageItems: Record<string, string>;
  device: Partial<DeviceSettings>;
  login?: { email: string; password: string };
}

declare global {
  interface Window {
    /** Starts a new app instance for a screenshot scene, which is faster than a page load. */
    restartPreview(setup: PreviewSetup): Promise<void>;
    emulateTextScale(fontScale: number): void;
  }
}
