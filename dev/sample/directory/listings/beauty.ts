import { EVERY_DAY } from '../openingDays';
import type { SampleListing } from '../sampleListing';

export const BEAUTY_LISTINGS: SampleListing<'service'>[] = [
  {
    id: 'parlour-oporupa',
    categoryId: 'beauty-parlour',
    title: 'অপরূপা বিউটি পার্লার',
    description:
      'শুধু নারীদের জন্য। বউ সাজ, পার্টি মেকআপ ও ফেসিয়াল করা হয়; বিয়ের সাজ বাড়িতে গিয়েও করি।',
    locality: 'kalibari',
    street: 'মুক্তিযোদ্ধা সড়ক, ২য় তলা',
    hours: [{ days: EVERY_DAY, open: '10:00', close: '20:00' }],
    priceBDT: 500,
    illustrations: ['parlour'],
    attrs: {
      services: 'বউ সাজ, ফেসিয়াল, চুল কাটা, ভ্রু প্লাক',
      experienceYears: 14,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'parlour-mehedi',
    categoryId: 'beauty-parlour',
    title: 'মেহেদি রাঙা হাত',
    description:
      'বাড়িতে গিয়ে কনে ও অতিথিদের হাতে মেহেদি পরাই। নিজের বাটা মেহেদি, কোনো রাসায়নিক নেই।',
    locality: 'matlabBazar',
    street: 'নবকলস',
    pin: 'none',
    hours: [{ days: EVERY_DAY, open: '10:00', close: '19:00' }],
    priceBDT: 800,
    attrs: {
      services: 'কনের মেহেদি, হলুদের সাজ',
      experienceYears: 5,
      areasServed: ['matlab-south', 'matlab-north'],
    },
  },
  {
    id: 'salon-gentle-cut',
    categoryId: 'salon',
    title: 'Gentle Cut Salon',
    description:
      'Haircuts, shaves and groom packages, with a new blade and a clean towel for every customer.',
    locality: 'stadiumRoad',
    street: 'Stadium Market',
    hours: [{ days: EVERY_DAY, open: '09:00', close: '22:00' }],
    priceBDT: 150,
    attrs: {
      services: 'Haircut, shave, groom package',
      experienceYears: 6,
      areasServed: ['chandpur-sadar'],
    },
  },
  {
    id: 'salon-shil',
    categoryId: 'salon',
    ownerId: null,
    title: 'নিতাই হেয়ার ড্রেসার',
    description:
      'ছোট-বড় সবার চুল কাটা ও শেভ হয়। অসুস্থ ও বয়স্ক মানুষের জন্য বাড়িতে যাই।',
    locality: 'sachar',
    street: 'রথখোলা',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '21:00' }],
    priceBDT: 80,
    attrs: {
      services: 'চুল কাটা, শেভ, চুলে কলপ',
      experienceYears: 30,
      areasServed: ['kachua'],
    },
  },
];
