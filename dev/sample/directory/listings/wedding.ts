import { EVERY_DAY, SATURDAY_TO_THURSDAY } from '../openingDays';
import type { SampleListing } from '../sampleListing';

export const WEDDING_LISTINGS: SampleListing<'wedding'>[] = [
  {
    id: 'planner-palki',
    categoryId: 'wedding-planner',
    title: 'পালকি ওয়েডিং প্ল্যানার',
    description:
      'গায়ে হলুদ থেকে বউভাত পর্যন্ত স্টেজ, গেট ও আলোকসজ্জার দায়িত্ব নিই। বাজেট বললে নকশা করে দেখাই।',
    locality: 'missionRoad',
    street: 'চিত্রলেখা মোড়',
    hours: [{ days: EVERY_DAY, open: '10:00', close: '21:00' }],
    priceBDT: 35000,
    illustrations: ['weddingStage', 'holudStage'],
    attrs: {
      services: 'স্টেজ ও গেট সাজানো, আলোকসজ্জা, গাড়ি সাজানো',
      experienceYears: 9,
      areasServed: ['chandpur-sadar', 'faridganj', 'hajiganj'],
      packages: 'হলুদ ৩৫,০০০ টাকা, বিয়ে ৬০,০০০ টাকা, তিন অনুষ্ঠান ১,৩০,০০০ টাকা',
    },
  },
  {
    id: 'planner-sanai',
    categoryId: 'wedding-planner',
    title: 'সানাই ডেকোরেটর',
    description:
      'বাড়ির উঠানে প্যান্ডেল, চেয়ার-টেবিল, বাসনকোসন ও জেনারেটর দিই। অনুষ্ঠান শেষে জায়গা পরিষ্কার করে আসি।',
    locality: 'chhengarchar',
    street: 'থানা রোড',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '21:00' }],
    priceBDT: 15000,
    attrs: {
      services: 'প্যান্ডেল, বাসনকোসন, সাউন্ড সিস্টেম',
      experienceYears: 18,
      areasServed: ['matlab-north'],
      guestCapacity: 800,
      packages: '২০০ জনের আয়োজন ১৫,০০০ টাকা থেকে',
    },
  },
  {
    id: 'catering-kashem',
    categoryId: 'catering',
    title: 'কাশেম বাবুর্চি ক্যাটারিং',
    description:
      'বিয়ে, আকিকা ও মেজবানের রান্না, পরিবেশনের লোকসহ। দাম জনপ্রতি; অন্তত একশ জনের অর্ডার নিই।',
    locality: 'puranBazar',
    street: 'লোহারপুল',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '22:00' }],
    priceBDT: 450,
    illustrations: ['biryani'],
    attrs: {
      services: 'কাচ্চি, রোস্ট, রেজালা, জর্দা',
      experienceYears: 25,
      areasServed: ['chandpur-sadar'],
      guestCapacity: 2000,
      packages: 'পোলাও-রোস্ট জনপ্রতি ৪৫০ টাকা, কাচ্চি ৬০০ টাকা',
    },
  },
  {
    id: 'catering-ghoroa',
    categoryId: 'catering',
    title: 'ঘরোয়া রান্নাঘর',
    description:
      'ছোট অনুষ্ঠানের জন্য বাসায় রান্না করা খাবার ও হলুদের পিঠার ডালা। তিন দিন আগে জানাতে হবে।',
    locality: 'thakurBazar',
    street: 'উপজেলা সড়ক',
    pin: 'none',
    hours: [{ days: EVERY_DAY, open: '09:00', close: '20:00' }],
    priceBDT: 250,
    attrs: {
      services: 'প্যাকেট খাবার, পিঠার ডালা',
      experienceYears: 4,
      areasServed: ['shahrasti'],
      guestCapacity: 150,
      packages: 'প্যাকেট জনপ্রতি ২৫০ টাকা, পিঠার ডালা ২,০০০ টাকা',
    },
  },
  {
    id: 'photographer-muhurto',
    categoryId: 'photographer',
    title: 'মুহূর্ত ফটোগ্রাফি',
    description:
      'বিয়ে ও হলুদের ছবি এবং ভিডিও করি; দলে নারী ফটোগ্রাফার আছেন। পনেরো দিনে অ্যালবাম হাতে পাবেন।',
    locality: 'kalibari',
    street: 'জোড়পুকুর পাড়',
    hours: [{ days: EVERY_DAY, open: '10:00', close: '21:00' }],
    priceBDT: 12000,
    illustrations: ['camera'],
    attrs: {
      services: 'বিয়ের ছবি, ভিডিও, অ্যালবাম',
      experienceYears: 8,
      areasServed: ['chandpur-sadar'],
      packages: 'এক দিন ১২,০০০ টাকা, ভিডিওসহ তিন দিন ৪০,০০০ টাকা',
    },
  },
  {
    id: 'photographer-golden-frame',
    categoryId: 'photographer',
    title: 'Golden Frame Studio',
    description:
      'Wedding and birthday photography, with outdoor sessions by the river. Passport photos are ready in ten minutes.',
    locality: 'faridganjBazar',
    street: 'Thana Road',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '21:00' }],
    priceBDT: 8000,
    attrs: {
      services: 'Event photography, outdoor portraits',
      experienceYears: 11,
      areasServed: ['faridganj', 'haimchar'],
      packages: 'Half day Tk 8,000, full day Tk 14,000',
    },
  },
  {
    id: 'venue-rajanigandha',
    categoryId: 'wedding-venue',
    title: 'রজনীগন্ধা কমিউনিটি সেন্টার',
    description:
      'শীতাতপনিয়ন্ত্রিত হলে একসঙ্গে তিনশ জন খেতে পারেন। কনের সাজঘর, নামাজের জায়গা ও পার্কিং আছে।',
    locality: 'aliganj',
    street: 'কুমিল্লা সড়ক',
    hours: [{ days: EVERY_DAY, open: '09:00', close: '23:00' }],
    priceBDT: 25000,
    priceUnit: 'perDay',
    illustrations: ['holudStage'],
    attrs: {
      services: 'হল ভাড়া, রান্নাঘর, জেনারেটর',
      experienceYears: 12,
      areasServed: ['hajiganj', 'shahrasti', 'kachua'],
      guestCapacity: 900,
      packages: 'দুপুর ২৫,০০০ টাকা, রাত ৩০,০০০ টাকা',
    },
  },
];
