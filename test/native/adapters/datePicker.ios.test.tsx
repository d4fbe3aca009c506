import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../../src/i18n/createI18n';
import { createDatePickerAdapter } from '../../../src/platform/native/datePicker/createDatePickerAdapter';
import type { DatePickerAdapter } from '../../../src/platform/types';

const i18n = createI18n('bn');
let datePicker: DatePickerAdapter;

function openSheet(pickValue: () => Promise<string | null>) {
  let result: Promise<string | null> | undefined;
  act(() => {
    result = pickValue();
  });
  return result;
}

function getNativePicker() {
  return screen
    .UNSAFE_getByType(DateTimePicker)
    .find(({ type }) => typeof type === 'string');
}

function selectDate(isoString: string) {
  fireEvent(getNativePicker(), 'change', {
    nativeEvent: { timestamp: Date.parse(isoString) },
  });
}

async function pressButton(labelKey: 'common.done' | 'common.cancel') {
  const button = screen.getByRole('button', { name: i18n.t(labelKey) });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => {
  datePicker = createDatePickerAdapter();
  render(
    <I18nextProvider i18n={i18n}>
      <datePicker.Host />
    </I18nextProvider>,
  );
});

it("shows the picker in the app's language and Dhaka's time zone", () => {
  void openSheet(() => datePicker.pickDate({ value: '2027-03-01' }));

  expect(getNativePicker().props).toMatchObject({
    mode: 'date',
    locale: 'bn',
    timeZoneName: 'Asia/Dhaka',
  });
});

it('resolves the selected Dhaka date on Done', async () => {
  const result = openSheet(() => datePicker.pickDate({ value: '2027-03-01' }));

  selectDate('2027-03-05T00:30+06:00');
  await pressButton('common.done');

  expect(await result).toBe('2027-03-05');
});

it('resolves an unchanged time on Done', async () => {
  const result = openSheet(() => datePicker.pickTime({ value: '21:45' }));

  await pressButton('common.done');

  expect(await result).toBe('21:45');
});

it.each([
  [{ minDate: '2027-03-04' }, '2027-03-04'],
  [{ maxDate: '2009-01-09' }, '2009-01-09'],
])('clamps an unchanged date to %j', async (limit, expectedDate) => {
  const result = openSheet(() =>
    datePicker.pickDate({ value: '2027-03-01', ...limit }),
  );

  await pressButton('common.done');

  expect(await result).toBe(expectedDate);
});

it('closes and resolves null on Cancel', async () => {
  const result = openSheet(() => datePicker.pickDate({ value: '2027-03-01' }));

  selectDate('2027-03-05T12:00+06:00');
  await pressButton('common.cancel');

  expect(await result).toBeNull();
  expect(screen.toJSON()).toBeNull();
});

it('ignores a second request while the sheet is open', async () => {
  const firstResult = openSheet(() => datePicker.pickTime({ value: '09:00' }));
  const secondResult = openSheet(() => datePicker.pickTime({ value: '10:00' }));

  await pressButton('common.done');

  expect([await firstResult, await secondResult]).toEqual(['09:00', null]);
});
