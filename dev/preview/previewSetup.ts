import type { DeviceSettings } from '../fakes/fakeDevice';

/** What a screenshot scene sets on `window` before the preview starts. */
export interface PreviewSetup {
  device: Partial<DeviceSettings>;
  login?: { email: string; password: string };
}

declare global {
  interface Window {
    previewSetup?: PreviewSetup;
  }
}
