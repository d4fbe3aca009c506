import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { PickerSheet, type PickerSheetProps } from './PickerSheet';
import type { PlatformPicker } from './types';

export function createIosPicker(): PlatformPicker {
  const usePickerStore = create<{ sheetProps: PickerSheetProps | null }>(
    () => ({ sheetProps: null }),
  );

  return {
    async openPicker(request) {
      // A double tap sends a second request while the sheet is open.
      if (usePickerStore.getState().sheetProps) {
        return null;
      }
      Keyboard.dismiss();
      const date = await new Promise<Date | null>(resolve => {
        usePickerStore.setState({ sheetProps: { request, onClose: resolve } });
      });
      usePickerStore.setState({ sheetProps: null });
      return date;
    },
    Host() {
      const { sheetProps } = usePickerStore();
      return sheetProps && <PickerSheet {...sheetProps} />;
    },
  };
}
