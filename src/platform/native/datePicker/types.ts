import type { ComponentType } from 'react';

/** The props that the Android dialog and the iOS view have in common. */
export interface PickerRequest {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
}

export interface PlatformPicker {
  /** Resolves null when dismissed. */
  openPicker(request: PickerRequest): Promise<Date | null>;
  Host: ComponentType;
}
