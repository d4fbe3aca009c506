import { SATURDAY_TO_THURSDAY, SUNDAY_TO_THURSDAY } from '../openingDays';
import type { SampleListing } from '../sampleListing';

export const EDUCATION_LISTINGS: SampleListing<'place' | 'service'>[] = [
  {
    id: 'school-shapla-kuri',
    categoryId: 'school',
    title: 'শাপলাকুঁড়ি কিন্ডারগার্টেন',
    description:
      'প্লে থেকে পঞ্চম শ্রেণি, প্রতি শাখায় পঁচিশজন শিক্ষার্থী। খেলার মাঠ ও স্কুলভ্যান আছে।',
    locality: 'baburhat',
    street: 'কলেজ রোড',
    hours: [{ days: SUNDAY_TO_THURSDAY, open: '08:00', close: '13:00' }],
    priceBDT: 700,
    priceUnit: 'perMonth',
  },
  {
    id: 'school-darul-ilm',
    categoryId: 'school',
    title: 'দারুল ইলম মাদ্রাসা',
    description:
      'নুরানি ও হিফজ বিভাগের সঙ্গে বাংলা, ইংরেজি ও গণিত পড়ানো হয়। আবাসিক ও অনাবাসিক দুই ব্যবস্থাই আছে।',
    locality: 'sachar',
    street: 'উত্তর বাজার',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '07:00', close: '16:00' }],
    priceBDT: 500,
    priceUnit: 'perMonth',
  },
  {
    id: 'tutor-arif',
    categoryId: 'tutor',
    title: 'আরিফ স্যারের গণিত ও বিজ্ঞান',
    description:
      'অষ্টম থেকে দশম শ্রেণির শিক্ষার্থীদের বাসায় গিয়ে সপ্তাহে তিন দিন পড়াই। প্রতি মাসে পরীক্ষা নিই।',
    locality: 'kalibari',
    street: 'প্রফেসরপাড়া',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '15:00', close: '21:00' }],
    priceBDT: 2500,
    priceUnit: 'perMonth',
    attrs: {
      services: 'গণিত, পদার্থবিজ্ঞান, রসায়ন',
      experienceYears: 7,
      areasServed: ['chandpur-sadar'],
    },
  },
];
