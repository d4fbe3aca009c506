import { AppError } from '../../../src/domain/callables/AppError';
import type { ErrorCode } from '../../../src/domain/callables/errorCodes';
import { MINUTE_MS, toTimestamp } from '../../../src/domain/time/dhakaTime';
import { createLanguageFormatter } from '../../../src/i18n/formatter';

const bangla = createLanguageFormatter('bn');
const english = createLanguageFormatter('en');

it.each([
  [700, '৳৭০০'],
  [1000, '৳১,০০০'],
  [1_250_000, '৳১২,৫০,০০০'],
  [123_456_789, '৳১২,৩৪,৫৬,৭৮৯'],
])(
  'formats %d taka with Bangla digits and lakh grouping',
  (amount, expectedText) => {
    expect(bangla.formatPrice(amount)).toBe(expectedText);
  },
);

it.each([
  ['23:15', 'রাত ১১:১৫', '11:15 pm'],
  ['00:30', 'রাত ১২:৩০', '12:30 am'],
  ['05:00', 'ভোর ৫টা', '5:00 am'],
  ['12:00', 'দুপুর ১২টা', '12:00 pm'],
  ['16:00', 'বিকাল ৪টা', '4:00 pm'],
])(
  'formats %s with its day period',
  (time, expectedBangla, expectedEnglish) => {
    expect([bangla.formatTime(time), english.formatTime(time)]).toEqual([
      expectedBangla,
      expectedEnglish,
    ]);
  },
);

it.each([
  [447, '450\u00a0m'],
  [997, '1\u00a0km'],
  [1240, '1.2\u00a0km'],
  [14_400, '14\u00a0km'],
])('rounds %d metres to %s', (meters, expectedText) => {
  expect(english.formatDistance(meters)).toBe(expectedText);
});

it('changes the relative day at midnight in Dhaka', () => {
  const now = toTimestamp('2027-01-09', '23:59');

  expect(english.formatDateTime(now + MINUTE_MS, now)).toBe(
    'Tomorrow, 12:00 am',
  );
});

it('formats a duration in hours and minutes', () => {
  expect(bangla.formatDuration(210 * MINUTE_MS)).toBe('৩ ঘণ্টা ৩০ মিনিট');
});

it('shows the general message for an unknown error code', () => {
  const error = new AppError(
    'future.code' as ErrorCode,
    'added in a later release',
  );

  expect(english.formatError(error)).toBe(
    'Something went wrong. Please try again.',
  );
});

it("does not interpret translation syntax in a user's text", () => {
  const name = '$t(common.all) {{name}} <b>';

  expect(english.t('common.call.label', { name })).toBe(`Call ${name}`);
});
