/** What residents type for each built-in screen. Matching covers the other script's spelling. */
export const FEATURE_KEYWORDS = {
  emergency: [
    'emergency',
    'জরুরি',
    '999',
    'police',
    'থানা',
    'fire',
    'আগুন',
    'ambulance',
    'helpline',
  ],
  blood: ['blood', 'রক্ত', 'রক্তদান', 'রক্তদাতা', 'donor'],
  launch: ['launch', 'লঞ্চ', 'লঞ্চঘাট', 'steamer', 'ferry', 'জাহাজ'],
  train: ['train', 'ট্রেন', 'railway', 'রেলগাড়ি'],
  bus: ['bus', 'বাস'],
  schedules: ['schedules', 'timetable', 'সময়সূচি', 'ticket', 'টিকিট'],
  matrimony: [
    'matrimony',
    'পাত্র',
    'পাত্রী',
    'ঘটক',
    'বিয়ে',
    'marriage',
    'bride',
    'groom',
    'biodata',
  ],
  places: [
    'places to visit',
    'tourism',
    'tourist',
    'দর্শনীয় স্থান',
    'পর্যটন',
    'ভ্রমণ',
    'বেড়ানো',
  ],
  events: ['events', 'অনুষ্ঠান', 'মেলা', 'উৎসব', 'cinema', 'concert'],
  administration: [
    'local government',
    'administration',
    'প্রশাসন',
    'uno',
    'dc office',
    'পৌরসভা',
  ],
  support: ['support', 'help', 'সহায়তা', 'অভিযোগ'],
  bookmarks: ['saved', 'bookmarks', 'সেভ করা'],
};

export type FeatureId = keyof typeof FEATURE_KEYWORDS;

export const FEATURE_IDS = Object.keys(FEATURE_KEYWORDS) as FeatureId[];
