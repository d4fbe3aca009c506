import {
  EVERY_DAY,
  SATURDAY_TO_THURSDAY,
  SUNDAY_TO_THURSDAY,
} from '../openingDays';
import type { SampleListing } from '../sampleListing';

export const OFFICE_MEDIA_LISTINGS: SampleListing<'place' | 'contact'>[] = [
  {
    id: 'office-traders',
    categoryId: 'office',
    ownerId: null,
    title: 'মেঘনাপাড় ব্যবসায়ী সমিতি',
    description:
      'ব্যবসায়ীদের সদস্যপদ, প্রত্যয়নপত্র ও বিরোধ মীমাংসার কার্যালয়। সদস্য হতে ট্রেড লাইসেন্স লাগে।',
    locality: 'puranBazar',
    street: 'ট্রাঙ্কপট্টি',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '10:00', close: '17:00' }],
  },
  {
    id: 'office-char-development',
    categoryId: 'office',
    ownerId: null,
    title: 'চর উন্নয়ন সহায়তা সংস্থা',
    description:
      'নদীভাঙনে ক্ষতিগ্রস্ত পরিবার ও জেলেদের সহায়তা দেয়। সরকারি ভাতার আবেদন বিনা মূল্যে করে দেওয়া হয়।',
    locality: 'algiBazar',
    street: 'উপজেলা পরিষদের পাশে',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '09:00', close: '17:00' }],
  },
  {
    id: 'office-probashi',
    categoryId: 'office',
    title: 'প্রবাসী পরিবার তথ্যকেন্দ্র',
    description:
      'বিদেশ যাওয়ার আগে ভিসা ও চুক্তিপত্র যাচাই করে দিই। পাসপোর্টের অনলাইন আবেদনেও সাহায্য পাবেন।',
    locality: 'meher',
    street: 'স্টেশন বাজার',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '09:00', close: '16:00' }],
  },
  {
    id: 'journalist-faruk-ahmed',
    categoryId: 'journalist',
    title: 'ফারুক আহমেদ শাওন',
    description:
      'নদীভাঙন, নৌপথ ও জনদুর্ভোগ নিয়ে লেখেন। খবর দিলে আপনার পরিচয় গোপন রাখা হয়।',
    locality: 'kalibari',
    street: 'প্রেসক্লাব সড়ক',
    hours: [{ days: EVERY_DAY, open: '09:00', close: '21:00' }],
    attrs: { designation: 'জেলা প্রতিনিধি', organisation: 'দৈনিক নদীবার্তা' },
  },
  {
    id: 'journalist-nasrin-nipa',
    categoryId: 'journalist',
    title: 'নাসরিন সুলতানা নিপা',
    description:
      'শিক্ষা, স্বাস্থ্য ও নারী উদ্যোক্তাদের খবর করেন। অনুষ্ঠানের খবর দুই দিন আগে জানালে ভালো হয়।',
    locality: 'hajiganjBazar',
    street: 'রিপোর্টার্স কার্যালয়',
    pin: 'none',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '10:00', close: '18:00' }],
    attrs: {
      designation: 'নিজস্ব প্রতিবেদক',
      organisation: 'সাপ্তাহিক ডাকাতিয়ার ঢেউ',
    },
  },
  {
    id: 'journalist-palash-roy',
    categoryId: 'journalist',
    ownerId: null,
    title: 'পলাশ রায়',
    description:
      'মতলব উত্তরের কৃষি, সেচ প্রকল্প ও খেলাধুলার ছবি এবং ভিডিও প্রতিবেদন করেন।',
    locality: 'chhengarchar',
    street: 'কলেজ রোড',
    pin: 'none',
    attrs: {
      designation: 'আলোকচিত্র সাংবাদিক',
      organisation: 'মোহনার খবর অনলাইন',
    },
  },
  {
    id: 'bank-agent-bakila',
    categoryId: 'bank',
    title: 'বাকিলা এজেন্ট ব্যাংকিং পয়েন্ট',
    description:
      'হিসাব খোলা, টাকা জমা ও তোলা এবং বিদ্যুৎ বিল দেওয়া যায়। রেমিট্যান্স তুলতে জাতীয় পরিচয়পত্র আনুন।',
    locality: 'bakila',
    street: 'স্কুল মার্কেট',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '09:30', close: '17:00' }],
  },
  {
    id: 'bank-cooperative',
    categoryId: 'bank',
    ownerId: null,
    title: 'নদীবন্দর সমবায় ব্যাংক',
    description:
      'সঞ্চয়ী হিসাব, মাসিক জমা ও লকারের সুবিধা আছে। নিচতলার এটিএম বুথ সারা রাত খোলা।',
    locality: 'kalibari',
    street: 'কুমিল্লা রোড',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '10:00', close: '16:00' }],
  },
  {
    id: 'courier-druto',
    categoryId: 'courier',
    title: 'দ্রুত পার্সেল সার্ভিস',
    description:
      'ঢাকায় পরদিন ও সারা দেশে তিন দিনে পার্সেল পৌঁছাই। বরফের বাক্সে ইলিশ পাঠানোর ব্যবস্থা আছে।',
    locality: 'busStand',
    street: 'টার্মিনাল মার্কেট',
    hours: [{ days: EVERY_DAY, open: '09:00', close: '21:00' }],
    priceBDT: 120,
  },
];
