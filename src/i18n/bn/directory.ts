import type * as english from '../en/directory';

export const tabs: typeof english.tabs = {
  Home: 'হোম',
  Services: 'সেবা',
  Emergency: 'জরুরি',
  Activity: 'বুকিং ও বার্তা',
  Profile: 'প্রোফাইল',
};

export const home: typeof english.home = {
  searchPlaceholder: 'ডাক্তার, লঞ্চ, মিস্ত্রি খুঁজুন',
  shortSearchPlaceholder: 'সেবা খুঁজুন',
  otherLanguageShort: 'EN',
  switchLanguage: 'Switch to English',
  allServices: 'সব সেবা',
  post: 'পোস্ট দিন',
  postHint: 'দোকান, সেবা, বাসা বা চাকরি। কোনো খরচ নেই।',
  support: 'মোহনা সহায়তা',
  supportHint: 'দিনে-রাতে যেকোনো সময় আমাদের লিখুন।',
  emergencyTitle: 'জরুরি সাহায্য',
  emergencyHint: 'পুলিশ, ফায়ার সার্ভিস, অ্যাম্বুলেন্স',
  upcomingEvents: 'আসন্ন অনুষ্ঠান',
  categoriesFailed: 'সেবার তালিকা নামাতে একবার ইন্টারনেট চালু করুন।',
};

export const services: typeof english.services = {
  title: 'সব সেবা',
  features: 'জেলার তথ্য ও সেবা',
  otherCategories: 'আরও সেবা',
  seeAllOf: 'সব দেখুন: {{name}}',
  bookmarks: 'সেভ করা',
  noBookmarks: 'এখনো কিছু সেভ করেননি',
  noBookmarksHint:
    'কোনো সেবার পাতায় বুকমার্ক চিহ্নে চাপ দিলে সেটি এখানে থাকবে, ইন্টারনেট ছাড়াও।',
  browse: 'সেবাগুলো দেখুন',
};

export const category: typeof english.category = {
  nearMe: 'কাছাকাছি',
  openNow: 'এখন খোলা',
  openToday: 'আজ খোলা',
  sitsToday: 'আজ বসবেন',
  resultCount_one: '{{count}}টি ফলাফল',
  resultCount_other: '{{count}}টি ফলাফল',
  doctorCount_one: '{{count}} জন ডাক্তার',
  doctorCount_other: '{{count}} জন ডাক্তার',
  empty: 'এখানে এখনো কিছু নেই',
  emptyHint: 'নতুন পোস্ট অনুমোদন পেলেই এখানে দেখা যাবে।',
  noMatches: 'এই ফিল্টারে কিছু মেলেনি',
  noMatchesHint: 'কোনো ফিল্টার তুলে দিন বা অন্য এলাকা বেছে নিন।',
  clearFilters: 'ফিল্টার তুলে দিন',
  price: 'দাম',
  minPrice: 'সর্বনিম্ন দাম',
  maxPrice: 'সর্বোচ্চ দাম',
  applyPrice: 'ফলাফল দেখুন',
  priceOrderError: 'সর্বোচ্চ দাম সর্বনিম্ন দামের চেয়ে কম হতে পারে না।',
  priceFrom: '{{price}} থেকে',
  priceUpTo: '{{price}} পর্যন্ত',
  sort: 'সাজান',
  defaultSort: 'দূরত্ব বা এলাকা অনুযায়ী',
  priceOrders: { ascending: 'কম দাম আগে', descending: 'বেশি দাম আগে' },
  offerType: 'বিক্রি বা ভাড়া',
  minBedrooms: '{{count}}+ বেডরুম',
};

export const emergency: typeof english.emergency = {
  title: 'জরুরি সাহায্য',
  callNumber: '{{number}}-এ কল করুন',
  callNumberHint: 'পুলিশ, ফায়ার সার্ভিস ও অ্যাম্বুলেন্স। ২৪ ঘণ্টা, বিনা খরচে।',
  types: {
    police: 'পুলিশ',
    fire: 'ফায়ার সার্ভিস',
    ambulance: 'অ্যাম্বুলেন্স',
    hospital: 'হাসপাতাল',
    admin: 'প্রশাসন',
    other: 'অন্যান্য',
  },
  nearestFirst: 'কাছেরটি আগে',
  byArea: 'এলাকা অনুযায়ী',
  moreContacts: 'আরও নম্বর',
  forHire: 'ভাড়ায় অ্যাম্বুলেন্স',
  helplines: 'জাতীয় হেল্পলাইন',
  noContacts: 'এই ধরনের কোনো নম্বর এখনো নেই',
  noContactsHint: 'বিপদে {{number}}-এ কল করুন।',
  contactsFailed:
    'স্থানীয় নম্বরগুলো এখনো নামানো হয়নি। জাতীয় হেল্পলাইনে ইন্টারনেট ছাড়াই কল করা যায়।',
  shareLocation: 'আমার লোকেশন পাঠান',
  locationMessage: 'আমার সাহায্য দরকার। আমি এখানে আছি: {{url}}',
  locationFailed: 'আপনার লোকেশন পাওয়া যায়নি। লোকেশন চালু করে মোহনাকে অনুমতি দিন।',
};

export const features: typeof english.features = {
  blood: 'রক্ত',
  schedules: 'সময়সূচি',
  matrimony: 'পাত্র-পাত্রী',
  places: 'দর্শনীয় স্থান',
  events: 'অনুষ্ঠান',
  administration: 'প্রশাসন',
  support: 'সহায়তা',
  bookmarks: 'সেভ করা',
};

export const activity: typeof english.activity = {
  bookings: 'আমার বুকিং',
  inbox: 'ইনবক্স',
  messages: 'বার্তা',
  offline: 'বুকিং ও বার্তার জন্য সংযোগ লাগবে।',
  signInHint: 'আপনার বুকিং, গ্রাহকের অনুরোধ ও বার্তা এখানে দেখতে পাবেন।',
};
