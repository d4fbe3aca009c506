import { EVERY_DAY } from '../openingDays';
import type { SampleListing } from '../sampleListing';

export const FOOD_LISTINGS: SampleListing<'place'>[] = [
  {
    id: 'restaurant-mayer-doya',
    categoryId: 'restaurant',
    title: 'মায়ের দোয়া বিরিয়ানি',
    description:
      'খাসির কাচ্চি, গরুর তেহারি ও মোরগ পোলাও, সঙ্গে ঘরে বানানো বোরহানি। অনুষ্ঠানের জন্য প্যাকেটের অর্ডার নিই।',
    locality: 'hajiganjBazar',
    street: 'পূর্ব বাজার, ব্রিজের পাশে',
    hours: [{ days: EVERY_DAY, open: '10:00', close: '23:00' }],
    priceBDT: 180,
    illustrations: ['biryani'],
  },
  {
    id: 'restaurant-ilish-bari',
    categoryId: 'restaurant',
    title: 'ইলিশ বাড়ি রেস্তোরাঁ',
    description:
      'ঘাটের তাজা ইলিশ বেছে দিন, সামনেই ভেজে দেব। সর্ষে ইলিশ, লেজের ভর্তা ও গরম ভাত; পরিবারের আলাদা বসার জায়গা আছে।',
    locality: 'boroStation',
    street: 'মাছঘাটের পাশে',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '22:30' }],
    priceBDT: 350,
    illustrations: ['hilsa', 'river'],
  },
  {
    id: 'restaurant-night-kabab',
    categoryId: 'restaurant',
    title: 'লঞ্চঘাট কাবাব ঘর',
    description:
      'শিক কাবাব, চাপ ও গরম নান। রাতের শেষ লঞ্চ ছাড়া পর্যন্ত খোলা থাকে।',
    locality: 'boroStation',
    street: 'লঞ্চঘাট সড়ক',
    hours: [{ days: EVERY_DAY, open: '18:00', close: '02:00' }],
    priceBDT: 150,
  },
  {
    id: 'restaurant-red-lantern',
    categoryId: 'restaurant',
    title: 'Red Lantern Chinese & Thai',
    description:
      'Soups, sizzling dishes and set menus in an air-conditioned hall. A party room seats sixty.',
    locality: 'stadiumRoad',
    street: 'Hakim Plaza, 3rd floor',
    hours: [{ days: EVERY_DAY, open: '12:00', close: '22:30' }],
    priceBDT: 450,
  },
  {
    id: 'restaurant-gramer-swad',
    categoryId: 'restaurant',
    ownerId: null,
    title: 'গ্রামের স্বাদ ভাতের হোটেল',
    description:
      'বারো রকম ভর্তা, দেশি মাছ ও ডাল-ভাত। সকালে পরোটা, ভাজি ও খিচুড়ি পাওয়া যায়।',
    locality: 'kachuaBazar',
    street: 'বিশ্বরোড মোড়',
    hours: [{ days: EVERY_DAY, open: '06:30', close: '22:00' }],
    priceBDT: 120,
  },
  {
    id: 'restaurant-nodir-par',
    categoryId: 'restaurant',
    ownerId: null,
    title: 'নদীর পাড় খাবার ঘর',
    description:
      'মেঘনার পাঙাশ, পোয়া ও চিংড়ি মাটির চুলায় রান্না হয়। দল নিয়ে এলে দুই ঘণ্টা আগে ফোন করুন।',
    locality: 'algiBazar',
    street: 'তেলির মোড়',
    hours: [{ days: EVERY_DAY, open: '07:00', close: '21:00' }],
    priceBDT: 160,
  },
  {
    id: 'restaurant-mohanpur',
    categoryId: 'restaurant',
    title: 'বালুচর রেস্টুরেন্ট',
    description:
      'নদীর ধারে খোলা ছাউনিতে হাঁসের মাংস ও চালের রুটি। শীতের সন্ধ্যায় মাছের বারবিকিউ হয়।',
    locality: 'mohanpur',
    street: 'বেড়িবাঁধ সড়ক',
    hours: [{ days: EVERY_DAY, open: '09:00', close: '21:00' }],
    priceBDT: 250,
  },
  {
    id: 'cafe-ghat',
    categoryId: 'cafe',
    title: 'ক্যাফে ঘাট',
    description:
      'লেকের পাশে বসে কফি, স্যান্ডউইচ ও ব্রাউনি। পড়া বা কাজের জন্য ওয়াই-ফাই ও চার্জের ব্যবস্থা আছে।',
    locality: 'missionRoad',
    street: 'লেকের পাড়',
    hours: [{ days: EVERY_DAY, open: '10:00', close: '22:00' }],
    priceBDT: 140,
    illustrations: ['coffee'],
  },
  {
    id: 'cafe-cha-adda',
    categoryId: 'cafe',
    title: 'চা আড্ডা',
    description:
      'মাটির ভাঁড়ে মালাই চা, তেঁতুল চা ও গুড়ের চা। বিকেলে গরম শিঙাড়া আর পেঁয়াজু ভাজা হয়।',
    locality: 'faridganjBazar',
    street: 'কলেজ গেট',
    hours: [{ days: EVERY_DAY, open: '07:00', close: '23:00' }],
    priceBDT: 30,
  },
  {
    id: 'cafe-burger-station',
    categoryId: 'cafe',
    title: 'Burger Station',
    description:
      'Grilled burgers, wings and cold coffee. Students get ten per cent off with an ID card.',
    locality: 'hajiganjBazar',
    street: 'Station Road',
    hours: [{ days: EVERY_DAY, open: '11:00', close: '22:30' }],
    priceBDT: 190,
  },
  {
    id: 'sweets-faridganj',
    categoryId: 'sweets-bakery',
    title: 'রসরাজ মিষ্টান্ন ভান্ডার',
    description:
      'খাঁটি ছানার গরম রসগোল্লা, চমচম ও মিষ্টি দই। দাম প্রতি কেজির; বিয়ের অর্ডার হাঁড়িতে সাজিয়ে দিই।',
    locality: 'faridganjBazar',
    street: 'মধ্য বাজার',
    hours: [{ days: EVERY_DAY, open: '07:00', close: '22:00' }],
    priceBDT: 320,
    illustrations: ['sweets'],
  },
  {
    id: 'sweets-matlab-kheer',
    categoryId: 'sweets-bakery',
    ownerId: null,
    title: 'ঘোষবাড়ির ক্ষীর ঘর',
    description:
      'শুধু গরুর দুধ ও চিনিতে জ্বাল দেওয়া মতলবের ক্ষীর। দুপুরের মধ্যে ফুরিয়ে যায়, তাই আগে বলে রাখুন।',
    locality: 'matlabBazar',
    street: 'ঘোষপাড়া',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '21:00' }],
    priceBDT: 600,
  },
  {
    id: 'restaurant-meher',
    categoryId: 'restaurant',
    title: 'মেহের স্টেশন রেস্তোরাঁ',
    description:
      'ভোরের ট্রেনের আগেই গরম পরোটা ও নেহারি তৈরি থাকে। দুপুরে গরুর কালাভুনা ও সাদা ভাত।',
    locality: 'meher',
    street: 'রেলস্টেশনের সামনে',
    hours: [{ days: EVERY_DAY, open: '05:00', close: '22:00' }],
    priceBDT: 130,
  },
];
