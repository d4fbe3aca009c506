import { ALWAYS_OPEN, EVERY_DAY, SATURDAY_TO_THURSDAY } from '../openingDays';
import type { SampleListing } from '../sampleListing';

export const SHOPPING_LISTINGS: SampleListing<'place'>[] = [
  {
    id: 'grocery-bhuiyan',
    categoryId: 'grocery',
    title: 'ভূঁইয়া জেনারেল স্টোর',
    description:
      'চাল, ডাল, তেল ও মসলাসহ মাসের বাজার এক দোকানে। ফোনে ফর্দ দিলে বাসায় পাঠিয়ে দিই।',
    locality: 'thakurBazar',
    street: 'মসজিদ মার্কেট',
    hours: [{ days: EVERY_DAY, open: '07:30', close: '22:00' }],
    illustrations: ['grocery'],
  },
  {
    id: 'fish-rupali-ilish',
    categoryId: 'fish-market',
    title: 'রুপালি ইলিশের আড়ত',
    description:
      'পদ্মা-মেঘনার তাজা ইলিশ পাইকারি ও খুচরা বিক্রি হয়। সরকারি নিষেধাজ্ঞার সময় আড়ত বন্ধ থাকে।',
    locality: 'boroStation',
    street: 'মাছঘাট',
    hours: [{ days: EVERY_DAY, open: '06:00', close: '18:00' }],
  },
  {
    id: 'farm-krishok-bondhu',
    categoryId: 'farm-supply',
    title: 'কৃষকবন্ধু বীজ ভান্ডার',
    description:
      'ধান, ভুট্টা ও সবজির বীজ এবং সরকারি দামে সার পাবেন। রোগ ধরা পাতা আনলে ওষুধ বলে দিই।',
    locality: 'chhengarchar',
    street: 'ধানহাটা',
    hours: [{ days: SATURDAY_TO_THURSDAY, open: '08:00', close: '20:00' }],
  },
  {
    id: 'fuel-bakila',
    categoryId: 'fuel-station',
    ownerId: null,
    title: 'যাত্রাপথ ফিলিং স্টেশন',
    description:
      'পেট্রোল, অকটেন, ডিজেল ও এলপিজি দিনরাত পাওয়া যায়। চাকায় হাওয়া দেওয়া বিনা মূল্যে।',
    locality: 'bakila',
    street: 'চাঁদপুর-কুমিল্লা মহাসড়ক',
    hours: [ALWAYS_OPEN],
  },
];
