import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { createDatePickerAdapter } from '../../../src/platform/native/datePicker/createDatePickerAdapter';

const datePicker = createDatePickerAdapter();
const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');

it('resolves the Dhaka date of the selection', async () => {
  mockAndroidDialogDateChange(new Date('2027-03-05T00:30+06:00'));

  expect(await datePicker.pickDate({ value: '2027-03-01' })).toBe('2027-03-05');
});

it('resolves the Dhaka time of the selection', async () => {
  mockAndroidDialogDateChange(new Date('2027-03-05T21:45+06:00'));

  expect(await datePicker.pickTime({ value: '09:00' })).toBe('21:45');
});

it('limits the dialog to the whole Dhaka days from minDate to maxDate', async () => {
  mockAndroidDialogDismissal();

  await datePicker.pickDate({
    value: '2027-03-02',
    minDate: '2027-03-01',
    maxDate: '2027-03-09',
  });

  expect(openDialog).toHaveBeenCalledWith(
    expect.objectContaining({
      timeZoneName: 'Asia/Dhaka',
      minimumDate: new Date('2027-03-01T00:00+06:00'),
      maximumDate: new Date('2027-03-09T23:59+06:00'),
    }),
  );
});

it('opens the time dialog at value in Dhaka time', async () => {
  mockAndroidDialogDismissal();

  await datePicker.pickTime({ value: '09:15' });

  const [{ mode, value }] = openDialog.mock.calls[0];
  expect(mode).toBe('time');
  expect(value.toISOString()).toContain('T03:15');
});

it('resolves null when the dialog is dismissed', async () => {
  mockAndroidDialogDismissal();

  expect(await datePicker.pickDate({ value: '2027-03-01' })).toBeNull();
});
