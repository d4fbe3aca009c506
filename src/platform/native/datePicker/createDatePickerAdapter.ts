import { Platform } from 'react-native';
import {
  getDhakaDate,
  getDhakaTime,
  toTimestamp,
  type ClockTime,
  type IsoDate,
} from '../../../domain/time/dhakaTime';
import type { DatePickerAdapter } from '../../types';
import { androidPicker } from './androidPicker';
import { createIosPicker } from './iosPicker';

const TIME_ZONE = 'Asia/Dhaka';

function toDate(date: IsoDate, time: ClockTime): Date {
  return new Date(toTimestamp(date, time));
}

/** iOS displays an out-of-range value as the nearest limit without reporting a change. */
function clampDate(date: IsoDate, minDate = date, maxDate = date): IsoDate {
  if (date < minDate) {
    return minDate;
  }
  return date > maxDate ? maxDate : date;
}

export function createDatePickerAdapter(): DatePickerAdapter {
  const { openPicker, Host } =
    Platform.OS === 'android' ? androidPicker : createIosPicker();

  return {
    Host,
    async pickDate({ value, minDate, maxDate }) {
      const date = await openPicker({
        mode: 'date',
        timeZoneName: TIME_ZONE,
        // Noon keeps the date under Dhaka's historical offsets, such as UTC+7 in 2009.
        value: toDate(clampDate(value, minDate, maxDate), '12:00'),
        minimumDate: minDate ? toDate(minDate, '00:00') : undefined,
        maximumDate: maxDate ? toDate(maxDate, '23:59') : undefined,
      });
      return date && getDhakaDate(date.getTime());
    },
    async pickTime({ value }) {
      const date = await openPicker({
        mode: 'time',
        timeZoneName: TIME_ZONE,
        value: toDate(getDhakaDate(Date.now()), value),
      });
      return date && getDhakaTime(date.getTime());
    },
  };
}
