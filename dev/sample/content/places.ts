import type { z } from 'zod';
import type { placeSchema } from '../../../src/domain/places/place';
import type { IllustrationName } from '../directory/illustrations';

type SamplePlace = z.input<typeof placeSchema> & {
  illustrations: IllustrationName[];
};

const daylightHours = { hours: 'সকাল থেকে সন্ধ্যা', hoursEn: 'Morning to dusk' };

/** Names, dates and pins are public facts (docs/credits.md). The hours and pictures are invented. */
export const SAMPLE_PLACES: SamplePlace[] = [
  {
    id: 'mole-head',
    name: 'বড় স্টেশন মোলহেড',
    nameEn: 'Mole Head',
    area: 'chandpur-sadar',
    lat: 23.231069,
    lng: 90.639369,
    illustrations: ['river', 'riverbank'],
    ...daylightHours,
    history:
      'পদ্মা, মেঘনা ও ডাকাতিয়া এখানে এসে এক হয়েছে। চাঁদপুর রেলস্টেশন থেকে অল্প হাঁটলেই তিন নদীর এই মোহনা। পাড়েই আছে একাত্তরের স্মৃতিসৌধ রক্তধারা।',
    historyEn:
      'The Padma, Meghna and Dakatia become one river here, a short walk from Chandpur railway station. Roktodhara, a memorial to 1971, stands on the same bank.',
  },
  {
    id: 'roktodhara',
    name: 'রক্তধারা',
    nameEn: 'Roktodhara',
    area: 'chandpur-sadar',
    lat: 23.23087,
    lng: 90.640273,
    illustrations: ['memorial'],
    ...daylightHours,
    history:
      '১৯৭১ সালে চাঁদপুরে যাঁদের হত্যা করা হয়, তাঁদের স্মরণে ২০১১ সালে মোলহেডে এই স্মৃতিসৌধ গড়া হয়।',
    historyEn:
      'This memorial was raised at Mole Head in 2011 for the people who were killed in Chandpur in 1971.',
  },
  {
    id: 'ongikar',
    name: 'অঙ্গীকার',
    nameEn: 'Ongikar',
    area: 'chandpur-sadar',
    lat: 23.22638,
    lng: 90.65846,
    illustrations: ['sculpture'],
    history:
      'মুক্তিযোদ্ধা সড়কের পাশের লেকে দাঁড়িয়ে আছে ১৫ ফুট উঁচু এই ভাস্কর্য। একাত্তরের শহীদদের স্মরণে ১৯৮৯ সালে এটি গড়েন সৈয়দ আবদুল্লাহ খালিদ।',
    historyEn:
      'A 15-foot sculpture in the lake beside Muktijoddha Road. Syed Abdullah Khalid made it in 1989 in memory of the martyrs of 1971.',
  },
  {
    id: 'hajiganj-grand-mosque',
    name: 'হাজীগঞ্জ বড় মসজিদ',
    nameEn: 'Hajiganj Grand Mosque',
    area: 'hajiganj',
    lat: 23.251542,
    lng: 90.853632,
    illustrations: ['mosque'],
    hours: 'ফজর থেকে এশা',
    hoursEn: 'From Fajr to Isha',
    history:
      'আহমাদ আলী পাটোয়ারীর প্রতিষ্ঠা করা এই মসজিদের কাজ চলে ১৯৩১ থেকে ১৯৩৭ সাল পর্যন্ত। মিনারটি ১৮৮ ফুট উঁচু, আর একসঙ্গে প্রায় দশ হাজার মানুষ নামাজ পড়তে পারেন।',
    historyEn:
      'Ahmad Ali Patwari founded the mosque, and building it took from 1931 to 1937. Its minaret is 188 feet high, and about ten thousand people can pray here together.',
  },
  {
    id: 'rupsha-zamindar-bari',
    name: 'রূপসা জমিদার বাড়ি',
    nameEn: 'Rupsha Zamindar Bari',
    area: 'faridganj',
    lat: 23.13349,
    lng: 90.78545,
    illustrations: ['manor'],
    ...daylightHours,
    history:
      'ফরিদগঞ্জ থেকে পাঁচ কিলোমিটার দূরের এই বাড়ির বয়স প্রায় আড়াই শ বছর। প্রবেশের ফটক, মসজিদ ও পারিবারিক কবরস্থান ঘুরে দেখতে পারেন।',
    historyEn:
      'This landlord’s house, five kilometres from Faridganj, is about 250 years old. Its grounds hold a gateway, a mosque and the family’s graves.',
  },
  {
    id: 'lohagor-moth',
    name: 'লোহাগড়া মঠ',
    nameEn: 'Lohagor Moth',
    area: 'faridganj',
    lat: 23.189722,
    lng: 90.726583,
    illustrations: ['spires'],
    ...daylightHours,
    history:
      'ফরিদগঞ্জের লোহাগড় গ্রামের পুরোনো মঠ। ২০১৮ সাল থেকে এটি সংরক্ষিত পুরাকীর্তি।',
    historyEn:
      'An old memorial tower in the village of Lohagor in Faridganj. It has been a protected monument since 2018.',
  },
  {
    id: 'bakhtiar-khan-mosque',
    name: 'বখতিয়ার খাঁর মসজিদ',
    nameEn: 'Bakhtiar Khan Mosque',
    area: 'kachua',
    lat: 23.371472,
    lng: 90.927361,
    illustrations: ['domedMosque'],
    history:
      'কচুয়ার উজানী গ্রামে ১৭০৫ সালে মসজিদটি তৈরি হয়। ১৯৮৭ সালে এটি সংরক্ষিত পুরাকীর্তির তালিকায় ওঠে।',
    historyEn:
      'The mosque was built at Ujani in Kachua in 1705, and was listed as a protected monument in 1987.',
  },
  {
    id: 'satyaram-majumdar-moth',
    name: 'সত্যরাম মজুমদারের মঠ',
    nameEn: 'Satyaram Majumdar Moth',
    area: 'shahrasti',
    lat: 23.24,
    lng: 90.973056,
    illustrations: ['spires'],
    history:
      'শাহরাস্তির নাওড়া গ্রামের এই মঠ ১৭৯২ সালের। ১৯৭৫ সাল থেকে এটি সংরক্ষিত।',
    historyEn:
      'This tower at Naora in Shahrasti dates from 1792 and has been protected since 1975.',
  },
  {
    id: 'mohonpur',
    name: 'মোহনপুর পর্যটন কেন্দ্র',
    nameEn: 'Mohonpur Tourist Centre',
    area: 'matlab-north',
    lat: 23.396227,
    lng: 90.598448,
    illustrations: ['riverbank'],
    ...daylightHours,
    history: 'মতলব উত্তরে নদীর পাড়ে বেড়ানোর জায়গা।',
    historyEn: 'A place for a day out on the riverbank in Matlab North.',
  },
  {
    id: 'sahebganj-nilkuthi',
    name: 'সাহেবগঞ্জ নীলকুঠি',
    nameEn: 'Sahebganj Nilkuthi',
    area: 'faridganj',
    illustrations: [],
    history: 'ব্রিটিশ আমলের এই নীলকুঠি ফরিদগঞ্জ থেকে সাত কিলোমিটার দূরে।',
    historyEn:
      'An indigo estate house of the British period, seven kilometres from Faridganj.',
  },
];
