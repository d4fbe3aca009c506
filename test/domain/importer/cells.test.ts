import {
  hasPriceDetails,
  parseAmounts,
} from '../../../scripts/importer/cells/amounts';
import { parseHours } from '../../../scripts/importer/cells/hours';
import {
  parseArea,
  parseCoordinate,
} from '../../../scripts/importer/cells/location';
import { parsePhones } from '../../../scripts/importer/cells/phone';
import { parseTimes } from '../../../scripts/importer/cells/times';
import { parseWeekdays } from '../../../scripts/importer/cells/weekdays';

const EVERY_DAY = [6, 0, 1, 2, 3, 4, 5];
const EXCEPT_FRIDAY = [6, 0, 1, 2, 3, 4];

describe('parsePhones', () => {
  it.each([
    '01000-000 001',
    '+880 1000 000 001',
    '+88 01000-000001',
    '8801000000001',
    '88001000000001',
    '৮৮-০১০০০000001',
    '1000000001',
    '1000000001.0',
    "'01000000001",
    'সিরিয়ালের জন্যঃ ০১০০০-০০০০০১ (সকাল ৯টা - ১১টা)',
    '01000000001 Ext.1234; 5678',
  ])('reads %s', text => {
    expect(parsePhones(text, 'mobile')).toEqual(['01000000001']);
  });

  it.each([',', ';', ' ', ' ও ', ' এবং '])(
    'splits numbers joined by "%s"',
    separator => {
      expect(
        parsePhones(`01000-000001${separator}01000-000002`, 'mobile'),
      ).toEqual(['01000000001', '01000000002']);
    },
  );

  it.each([
    ['0841-63000', '084163000'],
    ['+880-2-9500000', '029500000'],
    ['2334400000', '02334400000'],
    ['৯৯৯', '999'],
    ['16263', '16263'],
  ])('reads the contact number %s', (text, expectedPhone) => {
    expect(parsePhones(text, 'contact')).toEqual([expectedPhone]);
  });

  it.each([
    ['63000', 'has no area code'],
    ['010000000012', 'it has 12 digits'],
    ['01000 000001 2', 'it has 12 digits'],
    ['office@example.com', 'holds no phone number'],
  ])('rejects %s with the cause', (text, expectedCause) => {
    expect(() => parsePhones(text, 'contact')).toThrow(expectedCause);
  });
});

describe('parseHours', () => {
  const period = (days: number[], open: string, close: string) => ({
    days,
    open,
    close,
  });

  it.each([
    ['প্রতি শুক্রবার সকাল ৯টা - বিকাল ৪টা', [period([5], '09:00', '16:00')]],
    [
      'প্রতিদিন দুপুর ২টা - রাত ৮টা (শুক্রবার বন্ধ)',
      [period(EXCEPT_FRIDAY, '14:00', '20:00')],
    ],
    [
      'প্রতিদিন সকাল ৯টা - দুপুর ১২টা ও বিকাল ৫টা - রাত ১২টা',
      [
        period(EVERY_DAY, '09:00', '12:00'),
        period(EVERY_DAY, '17:00', '00:00'),
      ],
    ],
    [
      'বৃহস্পতি-মঙ্গলবার সকাল ১০টা-দুপুর ১টা',
      [period([6, 0, 1, 2, 4, 5], '10:00', '13:00')],
    ],
    [
      'প্রতিদিন দুপুর ৩টা - রাত ৯টা, শুক্রবার সকাল ১০টা - সন্ধ্যা ৬টা',
      [period(EXCEPT_FRIDAY, '15:00', '21:00'), period([5], '10:00', '18:00')],
    ],
    [
      'শনিবার - বৃহস্পতিবার: বিকাল ৪:৩০ টা - রাত ৮:৩০ টা (শুক্রবার বন্ধ)',
      [period(EXCEPT_FRIDAY, '16:30', '20:30')],
    ],
    [
      'বিকাল ৪ টা থেকে রাত ৯ টা (সপ্তাহে ৭ দিন)',
      [period(EVERY_DAY, '16:00', '21:00')],
    ],
    [
      'শনিবার-বৃহস্পতিবার (সকাল ৯:০০ থেকে সন্ধ্যা ৬:০০ পর্যন্ত)',
      [period(EXCEPT_FRIDAY, '09:00', '18:00')],
    ],
    ['শনি-বৃহ: 9 am- 5 Pm', [period(EXCEPT_FRIDAY, '09:00', '17:00')]],
    [
      '10am to 1pm & 5PM to 9PM (Closed: Friday)',
      [
        period(EXCEPT_FRIDAY, '10:00', '13:00'),
        period(EXCEPT_FRIDAY, '17:00', '21:00'),
      ],
    ],
    [
      '4pm to 7.30pm (Sun, Tues & Thursday)',
      [period([0, 2, 4], '16:00', '19:30')],
    ],
    ['(05:00 PM-09:00 PM)', [period(EVERY_DAY, '17:00', '21:00')]],
    ['5-8pm', [period(EVERY_DAY, '17:00', '20:00')]],
    ['24/7', [period(EVERY_DAY, '00:00', '00:00')]],
    [
      'Sa-Th 09:00-17:00; Fr off; PH closed',
      [period(EXCEPT_FRIDAY, '09:00', '17:00')],
    ],
    ['Mo, We-Su 18:00-02:00', [period([6, 0, 1, 3, 4, 5], '18:00', '02:00')]],
  ])('reads %s', (text, expectedHours) => {
    expect(parseHours(text)).toEqual(expectedHours);
  });

  it.each([
    'প্রতি শনি, সোম, মঙ্গল ও বুধবার',
    'সিরিয়াল অনুযায়ী',
    'Unknown. Please call to know visiting hour',
    'sunrise-sunset',
    '18:00+',
    'বিকাল ৪ টা থেকে রাত ৯ টা (সপ্তাহে ৩ দিন)',
  ])('finds no weekly hours in %s', text => {
    expect(parseHours(text)).toBeNull();
  });

  it.each(['9-5', '৯টা - ৫টা', '10:00-8:00', '09:00-05:00'])(
    'rejects the ambiguous range %s',
    text => {
      expect(() => parseHours(text)).toThrow('could be am or pm');
    },
  );
});

describe('parseTimes', () => {
  it.each([
    ['05:15 pm BST', '17:15'],
    ['১৪ঃ৩০ মিনিটে', '14:30'],
    ['সকাল ৭টা ২০ মিনিটে', '07:20'],
    ['রাত ১২টায়', '00:00'],
    ['রাত সাড়ে ১১টায়', '23:30'],
    ['সকাল সোয়া ৯টা', '09:15'],
    ['দুপুর আড়াইটা', '14:30'],
    ['দুপুর পৌনে ১টা', '12:45'],
    ['07:30', '07:30'],
  ])('reads %s', (text, expectedTime) => {
    expect(parseTimes([text])).toEqual([expectedTime]);
  });

  it.each(['৭.২০ মিনিট', '7:30', 'সোয়া ৯টা', 'আড়াইটা'])(
    'rejects the ambiguous time %s',
    text => {
      expect(() => parseTimes([text])).toThrow('could be am or pm');
    },
  );

  it('rejects an impossible time', () => {
    expect(() => parseTimes(['25:10'])).toThrow('is not a time');
  });
});

describe('parseWeekdays', () => {
  it.each([
    ['Daily', EVERY_DAY],
    ['শুক্রবার বন্ধ', EXCEPT_FRIDAY],
    ['TUE,THU,FRI', [2, 4, 5]],
  ])('reads %s', (text, expectedDays) => {
    expect(parseWeekdays(text)).toEqual(expectedDays);
  });

  it('rejects day numbers, whose first day is ambiguous', () => {
    expect(() => parseWeekdays('1,2,3')).toThrow('is not a list of day names');
  });
});

describe('parseAmounts', () => {
  it.each([
    ['৳১২,৫০,০০০', [1_250_000]],
    ['১২ লাখ ৫০ হাজার টাকা', [1_250_000]],
    ['Tk500-1,000', [500, 1000]],
    ['3 500', [3500]],
    ['নতুন রোগী: ৭০০/- টাকা | পুরাতন রোগী: ৫০০/- টাকা', [700, 500]],
    ['ডেক -২০০ টাকা', [200]],
    ['700.00', [700]],
  ])('reads %s', (text, expectedAmounts) => {
    expect(parseAmounts(text)).toEqual(expectedAmounts);
  });

  it.each(['1.500', '12,5', '-500', '$700'])('rejects %s', text => {
    expect(() => parseAmounts(text)).toThrow(/ambiguous|negative|not in taka/);
  });

  it.each([
    ['700/- টাকা', false],
    ['৳500–800', true],
    ['৳ 500 (পরামর্শ ফি)', true],
  ])('reports whether %s has details', (text, expectedResult) => {
    expect(hasPriceDetails(text)).toBe(expectedResult);
  });
});

describe('locations', () => {
  it.each(['হাজীগঞ্জ', 'HAJIGANJ', 'Hazigonj Upazila', 'হাজীগঞ্জ উপজেলা'])(
    'reads the area %s',
    text => {
      expect(parseArea(text)).toBe('hajiganj');
    },
  );

  it('reads a coordinate with a decimal comma', () => {
    expect(parseCoordinate('২৩,২৫', 'lat')).toBe(23.25);
  });

  it('rejects a longitude in the lat column', () => {
    expect(() => parseCoordinate('90.65', 'lat')).toThrow('swapped');
  });
});
