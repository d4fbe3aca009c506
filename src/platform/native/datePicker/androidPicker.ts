import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { PlatformPicker } from './types';

const SATURDAY = 6;

export const androidPicker: PlatformPicker = {
  openPicker: request =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        ...request,
        firstDayOfWeek: SATURDAY,
        is24Hour: false,
        onValueChange: (_event, date) => resolve(date),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
  Host: () => null,
};
