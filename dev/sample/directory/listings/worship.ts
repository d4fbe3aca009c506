import { EVERY_DAY } from '../openingDays';
import type { SampleListing } from '../sampleListing';

export const WORSHIP_LISTINGS: SampleListing<'place'>[] = [
  {
    id: 'mosque-baitun-nur',
    categoryId: 'mosque',
    ownerId: null,
    title: 'বায়তুন নূর জামে মসজিদ',
    description:
      'পাঁচ ওয়াক্ত জামাত হয়, জুমার খুতবা বেলা একটায়। দোতলায় নারীদের নামাজ ও অজুর আলাদা জায়গা আছে।',
    locality: 'missionRoad',
    street: 'লেকের উত্তর পাড়',
    hours: [{ days: EVERY_DAY, open: '04:30', close: '22:00' }],
    illustrations: ['mosque'],
  },
  {
    id: 'mosque-matlab',
    categoryId: 'mosque',
    ownerId: null,
    title: 'নূরানি বাজার জামে মসজিদ',
    description:
      'পুকুরঘাটসহ পুরোনো মসজিদ। ফজরের পর শিশুদের মক্তব বসে; পাশের মাঠে ঈদের জামাত হয়।',
    locality: 'narayanpur',
    street: 'মধ্য বাজার',
    hours: [{ days: EVERY_DAY, open: '04:30', close: '21:30' }],
  },
  {
    id: 'mosque-bakila',
    categoryId: 'mosque',
    title: 'বায়তুস সালাম মসজিদ',
    description:
      'পথের যাত্রীদের জন্য গাড়ি রাখার জায়গা ও অজুখানা আছে। হুইলচেয়ার নিয়ে ঢোকা যায়।',
    locality: 'bakila',
    street: 'মহাসড়কের পাশে',
    hours: [{ days: EVERY_DAY, open: '04:30', close: '22:00' }],
  },
  {
    id: 'temple-radha-gobinda',
    categoryId: 'temple',
    ownerId: null,
    title: 'শ্রীশ্রী রাধাগোবিন্দ মন্দির',
    description:
      'প্রতিদিন সকালে পূজা ও সন্ধ্যায় আরতি হয়। শুক্রবার গীতা পাঠের পর প্রসাদ দেওয়া হয়।',
    locality: 'puranBazar',
    street: 'ঘোষপাড়া',
    hours: [
      { days: EVERY_DAY, open: '06:00', close: '12:00' },
      { days: EVERY_DAY, open: '16:00', close: '21:00' },
    ],
  },
  {
    id: 'church-shanti',
    categoryId: 'church',
    title: 'শান্তিরাজ গির্জা',
    description:
      'রবিবার সকাল নয়টায় বাংলায় উপাসনা হয়। অন্য দিনে দেখতে এলে আগে ফোন করুন।',
    locality: 'missionRoad',
    street: 'মিশন কম্পাউন্ড',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '17:00' }],
  },
];
