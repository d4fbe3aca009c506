import { toPhoneticKey } from './phoneticKey';
import { SCORES } from './scores';
import { joinWords } from './searchKeys';
import { tokenizeText } from './tokenize';
import { createPhoneticVocabulary } from './vocabulary';
import { createWordMatcher } from './wordMatcher';

/**
 * Common words that names translate or abbreviate instead of transliterating.
 * A phrase is written as one word. Words for a kind of service belong in the
 * synonyms of its category.
 */
const SYNONYM_GROUPS = [
  'north উত্তর',
  'south দক্ষিণ',
  'east পূর্ব',
  'west পশ্চিম',
  'central কেন্দ্রীয়',
  'new নতুন',
  'old পুরাতন পুরান',
  'national জাতীয়',
  'government govt gov সরকারি',
  'district জেলা',
  'municipal municipality পৌর পৌরসভা',
  'dc ডিসি deputycommissioner জেলাপ্রশাসক',
  'council পরিষদ',
  'office কার্যালয়',
  'department বিভাগ অধিদপ্তর',
  'development উন্নয়ন',
  'organisation সংস্থা',
  'branch শাখা',
  'centre center কেন্দ্র',
  'building ভবন',
  'association society সমিতি',
  'policestation থানা',
  'postoffice ডাকঘর',
  'court আদালত',
  'school বিদ্যালয়',
  'college মহাবিদ্যালয়',
  'university বিশ্ববিদ্যালয়',
  'primary প্রাথমিক',
  'secondary high মাধ্যমিক',
  'high উচ্চ',
  'girls বালিকা',
  'boys বালক',
  'women womens ladies মহিলা',
  'child children শিশু',
  'model ideal আদর্শ',
  'education শিক্ষা',
  'science বিজ্ঞান',
  'library পাঠাগার গ্রন্থাগার',
  'hostel ছাত্রাবাস',
  'hospital হাসপাতাল',
  'health স্বাস্থ্য',
  'doctor dr ডাক্তার ডা',
  'eye চক্ষু চোখ',
  'specialist বিশেষজ্ঞ',
  'md mohammad মোঃ',
  'ms messrs মেসার্স',
  'mosque মসজিদ',
  'temple মন্দির',
  'church গির্জা',
  'graveyard cemetery কবরস্থান',
  'market বাজার',
  'cloth fabrics কাপড় বস্ত্রালয়',
  'shop store দোকান',
  'house home বাড়ি',
  'restaurant রেস্তোরাঁ',
  'sweets মিষ্টি মিষ্টান্ন',
  'tea চা',
  'food খাবার খাদ্য',
  'agriculture agricultural কৃষি',
  'land ভূমি',
  'railway রেল',
  'airport বিমানবন্দর',
  'road সড়ক',
  'bridge সেতু',
  'river নদী',
  'pond পুকুর',
  'field ground playground মাঠ',
  'park garden উদ্যান',
  'museum জাদুঘর',
];

const keyGroups = SYNONYM_GROUPS.map(group =>
  tokenizeText(group).map(toPhoneticKey),
);
const vocabulary = createPhoneticVocabulary(keyGroups.map(joinWords));

/** Returns the phonetic keys of the words that mean the same as the word of `key`. */
export function findSynonymKeys(key: string): string[] {
  return vocabulary
    .findMatches(createWordMatcher(key, 'strict'))
    .filter(({ score }) => score >= SCORES.close)
    .flatMap(({ recordIndexes }) => recordIndexes)
    .flatMap(groupIndex => keyGroups[groupIndex]!);
}
