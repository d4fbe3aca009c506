import { toMatchKey } from './cells/text';

/** Every column, with the other headers that it is recognised by. */
const COLUMN_ALIASES = {
  id: [],
  name: ['title', 'name bn', 'bangla name', 'নাম', 'শিরোনাম', 'প্রতিষ্ঠানের নাম'],
  title: ['name', 'নাম', 'শিরোনাম', 'প্রতিষ্ঠানের নাম'],
  nameEn: ['english name', 'name english', 'ইংরেজি নাম'],
  type: ['ধরন', 'ধরণ', 'প্রকার'],
  kind: ['ধরন', 'ধরণ'],
  mode: ['type', 'ধরন', 'ধরণ', 'বাহন'],
  category: ['category id', 'বিভাগ', 'ক্যাটাগরি', 'শ্রেণি'],
  parent: ['parent id', 'মূল বিভাগ'],
  icon: ['আইকন'],
  tone: ['colour', 'color', 'রং'],
  sort: ['order', 'ক্রম'],
  synonyms: ['সমার্থক শব্দ'],
  phone: [
    'phone number',
    'phone no',
    'mobile',
    'mobile number',
    'mobile no',
    'telephone',
    'counter phone',
    'ফোন',
    'ফোন নম্বর',
    'ফোন নং',
    'মোবাইল',
    'মোবাইল নম্বর',
    'মোবাইল নাম্বার',
    'মোবাইল নং',
    'টেলিফোন',
  ],
  area: ['upazila', 'এলাকা', 'উপজেলা'],
  address: ['ঠিকানা'],
  lat: ['latitude', 'অক্ষাংশ'],
  lng: ['longitude', 'lon', 'long', 'দ্রাঘিমাংশ', 'দ্রাঘিমা'],
  description: ['details', 'বিবরণ', 'বর্ণনা'],
  price: ['price bdt', 'fee', 'দাম', 'মূল্য', 'ফি', 'ভিজিট', 'ভাড়া'],
  priceUnit: ['দামের একক'],
  hours: ['opening hours', 'visiting hours', 'সময়', 'সময়সূচি', 'খোলার সময়'],
  hoursEn: [],
  closedDays: ['off day', 'off days', 'বন্ধের দিন', 'সাপ্তাহিক বন্ধ'],
  history: ['description', 'ইতিহাস', 'বিবরণ'],
  historyEn: [],
  operator: ['অপারেটর', 'পরিবহন', 'নাম'],
  operatorEn: [],
  routeName: ['route', 'রুট'],
  routeNameEn: ['route en'],
  stops: ['stop ids', 'স্টপেজ', 'স্টেশন', 'ঘাট'],
  times: ['সময়'],
  days: ['days of week', 'দিন', 'চলার দিন'],
  fare: ['fare bdt', 'ভাড়া'],
  seats: ['seats total', 'আসন', 'সিট'],
} satisfies Record<string, string[]>;

/** Maps each column of a format to its other headers. */
export type Columns = Record<string, string[]>;

export function selectColumns(
  ...names: (keyof typeof COLUMN_ALIASES)[]
): Columns {
  return Object.fromEntries(names.map(name => [name, COLUMN_ALIASES[name]]));
}

/** Returns the column that `header` names, ignoring case, punctuation and a bracketed note. */
export function findColumn(
  header: string,
  columns: Columns,
): string | undefined {
  const findByKey = (key: string) =>
    Object.entries(columns).find(([name, aliases]) =>
      [name, ...aliases].some(alias => toMatchKey(alias) === key),
    )?.[0];
  return (
    findByKey(toMatchKey(header)) ??
    findByKey(toMatchKey(header.replace(/\(.*\)/, '')))
  );
}
