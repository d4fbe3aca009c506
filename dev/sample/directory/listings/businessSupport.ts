import { SATURDAY_TO_THURSDAY, SUNDAY_TO_THURSDAY } from '../openingDays';
import type { SampleListing } from '../sampleListing';

export const BUSINESS_SUPPORT_LISTINGS: SampleListing<'service'>[] = [
  {
    id: 'advice-uddokta',
    categoryId: 'business-advice',
    title: 'উদ্যোক্তা সহায়তা কেন্দ্র',
    description:
      'কোন ব্যবসায় কত পুঁজি ও কী কাগজ লাগে, ধাপে ধাপে বুঝিয়ে দিই। প্রথম পরামর্শ বিনা মূল্যে।',
    locality: 'baburhat',
    street: 'শিল্পনগরীর গেটের পাশে',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '10:00', close: '17:00' }],
    illustrations: ['laptop'],
    attrs: {
      services: 'ব্যবসার পরিকল্পনা, বাজার যাচাই, খরচের হিসাব',
      experienceYears: 8,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'advice-nari-uddog',
    categoryId: 'business-advice',
    title: 'নারী উদ্যোগ মঞ্চ',
    description:
      'ঘরে তৈরি খাবার ও পোশাক অনলাইনে বিক্রি শুরু করতে সাহায্য করি। মাসের প্রথম শনিবার উদ্যোক্তাদের বৈঠক হয়।',
    locality: 'hajiganjBazar',
    street: 'আমিন রোড',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '10:00', close: '16:00' }],
    priceBDT: 200,
    attrs: {
      services: 'পেজ খোলা, পণ্যের ছবি তোলা, দাম ঠিক করা',
      experienceYears: 5,
      areasServed: ['hajiganj', 'shahrasti'],
    },
  },
  {
    id: 'licence-sohoj',
    categoryId: 'licence-tax',
    title: 'সহজ লাইসেন্স ও ট্যাক্স সেবা',
    description:
      'ট্রেড লাইসেন্স, ই-টিন ও ভ্যাট নিবন্ধনের আবেদন করে দিই। সরকারি ফি আলাদা, তার রসিদ আপনি পাবেন।',
    locality: 'shologhar',
    street: 'ডিসি অফিসের উল্টো দিকে',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '09:00', close: '18:00' }],
    priceBDT: 500,
    attrs: {
      services: 'ট্রেড লাইসেন্স, ই-টিন, ভ্যাট নিবন্ধন, আয়কর রিটার্ন',
      experienceYears: 12,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'loan-swanirbhor',
    categoryId: 'business-loan',
    title: 'অগ্রযাত্রা ক্ষুদ্র ব্যবসা তহবিল',
    description:
      'দোকান, খামার ও কুটিরশিল্পের জন্য মাসিক কিস্তির ঋণ। আবেদনের আগে সুদ ও সব খরচ লিখে জানানো হয়।',
    locality: 'matlabBazar',
    street: 'কলাদী',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '09:00', close: '16:00' }],
    attrs: {
      services: 'ক্ষুদ্র ব্যবসার ঋণ, ব্যাংকঋণের কাগজ তৈরি',
      experienceYears: 15,
      areasServed: ['matlab-south', 'matlab-north'],
    },
  },
  {
    id: 'training-it-academy',
    categoryId: 'training',
    title: 'চাঁদের আলো আইটি একাডেমি',
    description:
      'তিন মাসে গ্রাফিক ডিজাইন বা ডিজিটাল মার্কেটিং শিখে ফ্রিল্যান্সিং শুরু করুন। মেয়েদের আলাদা ব্যাচ আছে।',
    locality: 'missionRoad',
    street: 'আইটি কর্নার, ২য় তলা',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '20:00' }],
    priceBDT: 6000,
    attrs: {
      services: 'গ্রাফিক ডিজাইন, ডিজিটাল মার্কেটিং, ওয়েব ডিজাইন',
      experienceYears: 7,
      areasServed: ['chandpur-sadar', 'faridganj', 'hajiganj'],
    },
  },
  {
    id: 'training-khamar',
    categoryId: 'training',
    title: 'সবুজ খামার প্রশিক্ষণ কেন্দ্র',
    description:
      'চালু খামারে সাত দিন হাতে-কলমে শেখানো হয়। কোর্সের পর ছয় মাস ফোনে পরামর্শ পাবেন।',
    locality: 'rupsha',
    street: 'খাজুরিয়া সড়ক',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '15:00' }],
    priceBDT: 1500,
    attrs: {
      services: 'মাছ চাষ, হাঁস-মুরগি পালন, গরু মোটাতাজাকরণ',
      experienceYears: 10,
      areasServed: ['faridganj'],
    },
  },
];
