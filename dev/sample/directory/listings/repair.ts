import { EVERY_DAY, SATURDAY_TO_THURSDAY } from '../openingDays';
import { SAMPLE_PROVIDER_ID, type SampleListing } from '../sampleListing';

export const REPAIR_LISTINGS: SampleListing<'service'>[] = [
  {
    id: 'electrician-mayer-doa',
    categoryId: 'electrician',
    ownerId: SAMPLE_PROVIDER_ID,
    title: 'মায়ের দোআ ইলেকট্রিক',
    description:
      'বাসা ও দোকানের ওয়্যারিং থেকে ফ্যান-মোটর মেরামত, সব কাজ করি। কাজ শুরুর আগেই খরচ জানিয়ে দিই।',
    locality: 'kachuaBazar',
    street: 'পল্টন মাঠের পাশে',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '21:00' }],
    priceBDT: 300,
    attrs: {
      services: 'হাউস ওয়্যারিং, ফ্যান ও মোটর মেরামত, আইপিএস সংযোগ',
      experienceYears: 14,
      areasServed: ['kachua', 'hajiganj'],
    },
  },
  {
    id: 'electrician-rubel',
    categoryId: 'electrician',
    title: 'রুবেল ইলেকট্রিক সার্ভিস',
    description:
      'শর্ট সার্কিট বা লাইন চলে গেলে শহরের ভেতরে আধা ঘণ্টায় পৌঁছাই। কাজের এক মাসের গ্যারান্টি।',
    locality: 'kalibari',
    street: 'রেলওয়ে হকার্স মার্কেট',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '22:00' }],
    priceBDT: 250,
    attrs: {
      services: 'শর্ট সার্কিট মেরামত, সার্কিট ব্রেকার, গিজার বসানো',
      experienceYears: 9,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'electrician-alo-solar',
    categoryId: 'electrician',
    title: 'আলো সোলার অ্যান্ড ইলেকট্রিক',
    description:
      'চরের বাড়িতে সোলার প্যানেল ও ব্যাটারি বসাই। সেচের মোটরের লাইনও করে দিই।',
    locality: 'algiBazar',
    street: 'উপজেলা সড়ক',
    pin: 'none',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '19:00' }],
    priceBDT: 400,
    attrs: {
      services: 'সোলার প্যানেল, ব্যাটারি বদল, সেচের মোটর',
      experienceYears: 7,
      areasServed: ['haimchar'],
    },
  },
  {
    id: 'plumber-jalal',
    categoryId: 'plumber',
    title: 'জালাল স্যানিটারি ওয়ার্কস',
    description:
      'পাইপ লিক, কল বদল, কমোড ও বেসিন বসানোর কাজ করি। চাইলে রসিদসহ মালামাল কিনে আনি।',
    locality: 'missionRoad',
    street: 'রেলগেটের পাশে',
    hours: [{ days: EVERY_DAY, open: '07:00', close: '21:00' }],
    priceBDT: 300,
    attrs: {
      services: 'পাইপ লিক মেরামত, বাথরুম ফিটিং, পানির ট্যাংক বসানো',
      experienceYears: 16,
      areasServed: ['chandpur-sadar', 'faridganj', 'hajiganj'],
    },
  },
  {
    id: 'plumber-bhai-bhai',
    categoryId: 'plumber',
    title: 'ভাই ভাই টিউবওয়েল ও প্লাম্বিং',
    description:
      'গভীর নলকূপ ও সাবমার্সিবল পাম্প বসাই। বসানোর পর পানির আর্সেনিক পরীক্ষা করিয়ে দিই।',
    locality: 'faridganjBazar',
    street: 'কেরোয়া ব্রিজের গোড়ায়',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '08:00', close: '19:00' }],
    priceBDT: 500,
    attrs: {
      services: 'গভীর নলকূপ, সাবমার্সিবল পাম্প, পানির লাইন',
      experienceYears: 20,
      areasServed: ['faridganj', 'haimchar'],
    },
  },
  {
    id: 'plumber-sohel',
    categoryId: 'plumber',
    title: 'সোহেল মিস্ত্রি',
    description:
      'নতুন বাড়ির পানির লাইন ও বন্ধ ড্রেন খোলার কাজ করি। দিন হাজিরা বা চুক্তি, দুইভাবেই চলে।',
    locality: 'narayanpur',
    street: 'পূর্ব বাজার',
    pin: 'none',
    attrs: {
      services: 'পানির লাইন, ড্রেন খোলা',
      experienceYears: 6,
      areasServed: ['matlab-south'],
    },
  },
  {
    id: 'mechanic-ma-motors',
    categoryId: 'mechanic',
    title: 'মা মোটরস',
    description:
      'সব ব্র্যান্ডের মোটরসাইকেল সার্ভিসিং ও ইঞ্জিনের কাজ হয়। রাস্তায় বাইক বন্ধ হলে ফোন করুন, লোক যাবে।',
    locality: 'busStand',
    street: 'টার্মিনালের উত্তর পাশে',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '21:00' }],
    priceBDT: 350,
    attrs: {
      services: 'মোটরসাইকেল সার্ভিসিং, ইঞ্জিন ওভারহল, ওয়াশ',
      experienceYears: 12,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'mechanic-highway-auto',
    categoryId: 'mechanic',
    title: 'Highway Auto Workshop',
    description:
      'Engine, brake and air-conditioning repairs for cars and microbuses, with towing anywhere on the Cumilla highway.',
    locality: 'aliganj',
    street: 'Cumilla Road',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '22:00' }],
    priceBDT: 800,
    attrs: {
      services: 'Engine repair, denting and painting, towing',
      experienceYears: 17,
      areasServed: ['hajiganj', 'shahrasti', 'kachua'],
    },
  },
  {
    id: 'cleaner-jhokjhoke',
    categoryId: 'cleaner',
    title: 'ঝকঝকে ক্লিনিং সার্ভিস',
    description:
      'বাসা বদলের আগে-পরে পুরো ফ্ল্যাট, রান্নাঘর ও বাথরুম পরিষ্কার করি। যন্ত্রপাতি ও সাবান আমরাই আনি।',
    locality: 'shologhar',
    street: 'বিটি রোড',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '18:00' }],
    priceBDT: 1500,
    attrs: {
      services: 'বাসা ও অফিস পরিষ্কার, সোফা ও কার্পেট ধোয়া',
      experienceYears: 4,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'cleaner-nirmol',
    categoryId: 'cleaner',
    title: 'নির্মল ট্যাংক ক্লিনার্স',
    description:
      'ছাদের ও মাটির নিচের পানির ট্যাংক মেশিনে ধুয়ে জীবাণুমুক্ত করি। তেলাপোকা ও উইপোকাও দমন করি।',
    locality: 'hajiganjBazar',
    street: 'স্টেশন রোড',
    pin: 'none',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '08:00', close: '17:00' }],
    priceBDT: 1000,
    attrs: {
      services: 'পানির ট্যাংক পরিষ্কার, পোকা দমন',
      experienceYears: 6,
      areasServed: ['hajiganj', 'shahrasti'],
    },
  },
  {
    id: 'appliance-shitol',
    categoryId: 'appliance-repair',
    title: 'শীতল রেফ্রিজারেশন',
    description:
      'বাসায় গিয়ে ফ্রিজ ও এসি মেরামত করি। কম্প্রেসর বদলালে ছয় মাসের ওয়ারেন্টি পাবেন।',
    locality: 'kalibari',
    street: 'জে এম সেনগুপ্ত রোড',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '21:00' }],
    priceBDT: 500,
    attrs: {
      services: 'ফ্রিজে গ্যাস ভরা, এসি বসানো ও সার্ভিসিং',
      experienceYears: 13,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'appliance-janata',
    categoryId: 'appliance-repair',
    ownerId: null,
    title: 'জনতা ইলেকট্রনিক্স সার্ভিস',
    description:
      'এলইডি টিভি, রাইস কুকার, ব্লেন্ডার ও ওভেন মেরামত হয়। ঠিক না হলে টাকা লাগে না।',
    locality: 'chhengarchar',
    street: 'স্কুল মার্কেট',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '20:00' }],
    priceBDT: 300,
    attrs: {
      services: 'টিভি, ওভেন ও রাইস কুকার মেরামত',
      experienceYears: 10,
      areasServed: ['matlab-north'],
    },
  },
  {
    id: 'carpenter-sutradhar',
    categoryId: 'carpenter',
    title: 'সূত্রধর ফার্নিচার',
    description:
      'সেগুন ও মেহগনি কাঠের খাট, আলমারি ও দরজা মাপমতো বানাই। পুরোনো আসবাব বার্নিশ করে দিই।',
    locality: 'puranBazar',
    street: 'কাঠপট্টি',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '20:00' }],
    priceBDT: 900,
    priceUnit: 'perDay',
    attrs: {
      services: 'নতুন আসবাব, দরজা-জানালা, বার্নিশ',
      experienceYears: 28,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'painter-rongdhonu',
    categoryId: 'painter',
    title: 'রংধনু পেইন্টার্স',
    description:
      'বাড়ির ভেতরে-বাইরে রং, পুটি ও নোনা ধরা দেয়ালের কাজ করি। মাপ নিয়ে হিসাব দিতে টাকা লাগে না।',
    locality: 'thakurBazar',
    street: 'কালীবাড়ি রোড',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '08:00', close: '18:00' }],
    priceBDT: 800,
    priceUnit: 'perDay',
    attrs: {
      services: 'দেয়ালে রং, পুটি, ছাদের ওয়াটারপ্রুফিং',
      experienceYears: 11,
      areasServed: ['shahrasti'],
    },
  },
  {
    id: 'phone-repair-smart-fix',
    categoryId: 'phone-repair',
    title: 'Smart Fix মোবাইল সার্ভিসিং',
    description:
      'ডিসপ্লে, ব্যাটারি ও চার্জিং পোর্ট আপনার সামনেই বদলে দিই। পানিতে পড়া ফোন চালু না করে নিয়ে আসুন।',
    locality: 'kalibari',
    street: 'পৌর মার্কেট, ২য় তলা',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '10:00', close: '21:00' }],
    priceBDT: 200,
    attrs: {
      services: 'ডিসপ্লে ও ব্যাটারি বদল, ল্যাপটপ মেরামত',
      experienceYears: 8,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'electrician-nur',
    categoryId: 'electrician',
    title: 'নূর ইলেকট্রিক ওয়ার্কস',
    description:
      'লাইসেন্সধারী মিস্ত্রি দিয়ে নতুন মিটারের ওয়্যারিং ও আর্থিং করাই। অনুষ্ঠানের আলোকসজ্জাও করি।',
    locality: 'bakila',
    street: 'পশ্চিম বাজার',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '08:00', close: '20:00' }],
    priceBDT: 300,
    attrs: {
      services: 'মিটারের ওয়্যারিং, আর্থিং, সিসি ক্যামেরা',
      experienceYears: 11,
      areasServed: ['chandpur-sadar'],
    },
  },
];
