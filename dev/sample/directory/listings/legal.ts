import { SATURDAY_TO_THURSDAY, SUNDAY_TO_THURSDAY } from '../openingDays';
import type { SampleListing } from '../sampleListing';

export const LEGAL_LISTINGS: SampleListing<'lawyer'>[] = [
  {
    id: 'lawyer-mizanur-rahman',
    categoryId: 'lawyer',
    title: 'অ্যাডভোকেট মিজানুর রহমান তালুকদার',
    description:
      'জমির সীমানা, বাটোয়ারা ও দলিল বাতিলের মামলা পরিচালনা করেন। দলিল ও খতিয়ানের কপি নিয়ে আসুন।',
    locality: 'shologhar',
    street: 'আইনজীবী ভবন, কক্ষ ২০৪',
    hours: [
      { days: SUNDAY_TO_THURSDAY, open: '09:00', close: '17:00' },
      { days: SATURDAY_TO_THURSDAY, open: '19:00', close: '21:00' },
    ],
    priceBDT: 1000,
    attrs: {
      practiceAreas: 'জমিজমা, দেওয়ানি মামলা, উত্তরাধিকার',
      court: 'জেলা ও দায়রা জজ আদালত, চাঁদপুর',
      experienceYears: 24,
    },
  },
  {
    id: 'lawyer-shirin-sultana',
    categoryId: 'lawyer',
    title: 'অ্যাডভোকেট শিরিন আফরোজ',
    description:
      'দেনমোহর, ভরণপোষণ ও সন্তানের হেফাজত নিয়ে গোপনীয়তার সঙ্গে পরামর্শ দেন। অসচ্ছল নারীদের ফি লাগে না।',
    locality: 'shologhar',
    street: 'আইনজীবী ভবন, কক্ষ ১১২',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '09:00', close: '17:00' }],
    priceBDT: 500,
    attrs: {
      practiceAreas: 'পারিবারিক আইন, নারী ও শিশু নির্যাতন',
      court: 'পারিবারিক আদালত, চাঁদপুর',
      experienceYears: 13,
    },
  },
  {
    id: 'lawyer-debashish-kar',
    categoryId: 'lawyer',
    title: 'অ্যাডভোকেট দেবাশীষ ভৌমিক',
    description:
      'জামিন, চেক ডিজঅনার ও প্রতারণার মামলা করেন। দিনে আদালতে থাকেন, সন্ধ্যায় চেম্বারে পাওয়া যায়।',
    locality: 'hajiganjBazar',
    street: 'থানা রোড',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '18:00', close: '21:00' }],
    priceBDT: 800,
    attrs: {
      practiceAreas: 'ফৌজদারি মামলা, জামিন, চেকের মামলা',
      court: 'চিফ জুডিশিয়াল ম্যাজিস্ট্রেট আদালত, চাঁদপুর',
      experienceYears: 17,
    },
  },
  {
    id: 'lawyer-karim-associates',
    categoryId: 'lawyer',
    title: 'Karim & Associates',
    description:
      'Contracts, company registration and powers of attorney for families and businesses, including clients living abroad.',
    locality: 'stadiumRoad',
    street: 'Chamber Building, 2nd floor',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '10:00', close: '19:00' }],
    priceBDT: 2000,
    attrs: {
      practiceAreas: 'Company law, contracts, migrant workers’ claims',
      court: 'High Court Division',
      experienceYears: 15,
    },
  },
  {
    id: 'notary-abul-kalam',
    categoryId: 'notary-deed',
    title: 'আবুল কালাম দলিল লেখক',
    description:
      'সাফ কবলা, হেবা ও বায়নার দলিল লেখেন। খতিয়ান তোলা ও নামজারির আবেদনেও সাহায্য করেন।',
    locality: 'kachuaBazar',
    street: 'সাব-রেজিস্ট্রি অফিসের সামনে',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '09:00', close: '17:00' }],
    priceBDT: 1500,
    attrs: {
      practiceAreas: 'দলিল লেখা, নামজারি, খতিয়ান তল্লাশি',
      court: 'কচুয়া সাব-রেজিস্ট্রি অফিস',
      experienceYears: 26,
    },
  },
  {
    id: 'notary-public-sadar',
    categoryId: 'notary-deed',
    ownerId: null,
    title: 'ন্যায় নোটারি ও অনুবাদ',
    description:
      'হলফনামা, নাম সংশোধন ও বিদেশে পাঠানোর কাগজ নোটারি করা হয়। মূল কাগজসহ নিজে আসতে হবে।',
    locality: 'shologhar',
    street: 'আদালত গেট',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '09:00', close: '17:00' }],
    priceBDT: 400,
    attrs: {
      practiceAreas: 'হলফনামা, সত্যায়ন, ইংরেজি অনুবাদ',
      court: 'জেলা ও দায়রা জজ আদালত, চাঁদপুর',
      experienceYears: 19,
    },
  },
];
