import type { search as english } from '../en/search';

export const search: typeof english = {
  recent: 'আগে যা খুঁজেছেন',
  clearRecent: 'সব মুছুন',
  suggestions: 'খুঁজে দেখতে পারেন',
  scriptHint: 'যেভাবে খুশি লিখুন: ডাক্তার, daktar বা doctor।',
  examples: {
    childDoctor: 'শিশু ডাক্তার',
    pharmacy: 'ফার্মেসি',
    launch: 'লঞ্চ',
    blood: 'রক্ত',
    electrician: 'ইলেকট্রিশিয়ান',
    toLet: 'বাসা ভাড়া',
  },
  schedules: {
    launch: 'লঞ্চের সময়সূচি',
    train: 'ট্রেনের সময়সূচি',
    bus: 'বাসের সময়সূচি',
  },
  place: 'দর্শনীয় স্থান',
  closestResults: 'হুবহু কোনো পোস্ট মেলেনি। কাছাকাছি যা পাওয়া গেল:',
  excludedCount_one: 'ফিল্টার ছাড়া {{count}}টি ফলাফল আছে।',
  excludedCount_other: 'ফিল্টার ছাড়া {{count}}টি ফলাফল আছে।',
  noResults: '“{{text}}” খুঁজে পাওয়া যায়নি',
  noResultsHint: 'নামটি ছোট করে লিখুন, অথবা সেবার ধরন লিখুন, যেমন “ফার্মেসি”।',
  supportHint: 'কী খুঁজছেন, আমাদের জানান।',
};
