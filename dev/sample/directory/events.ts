import type { Event } from '../../../src/domain/events/event';
import {
  addDays,
  toTimestamp,
  type IsoDate,
} from '../../../src/domain/time/dhakaTime';

/** Returns invented events: one on the day before `today`, and the rest after it. */
export function createSampleEvents(today: IsoDate): Event[] {
  return [
    {
      id: 'event-pitha-fair',
      type: 'event',
      title: 'পিঠা মেলা',
      titleEn: 'Pitha Fair',
      venue: 'হাসান আলী স্কুল মাঠ',
      venueEn: 'Hasan Ali School field',
      startsAt: toTimestamp(addDays(today, -1), '10:00'),
      details:
        'চল্লিশটি স্টলে ভাপা, চিতই, পাটিসাপটা ও নকশি পিঠা। বিকেলে সেরা স্টলকে পুরস্কার দেওয়া হবে।',
    },
    {
      id: 'event-ilish-festival',
      type: 'event',
      title: 'ইলিশ উৎসব',
      titleEn: 'Hilsa Festival',
      venue: 'শিল্পকলা একাডেমি',
      venueEn: 'Shilpakala Academy',
      startsAt: toTimestamp(addDays(today, 1), '16:00'),
      details:
        'ইলিশ রান্নার প্রতিযোগিতা, জেলেদের সম্মাননা ও সন্ধ্যায় সাংস্কৃতিক অনুষ্ঠান। সবার জন্য উন্মুক্ত।',
    },
    {
      id: 'cinema-beyond-the-waves',
      type: 'cinema',
      title: 'ঢেউয়ের ওপারে',
      titleEn: 'Beyond the Waves',
      venue: 'টাউন হল মিলনায়তন',
      venueEn: 'Town Hall auditorium',
      startsAt: toTimestamp(addDays(today, 2), '18:30'),
      details:
        'মেঘনার চরের এক জেলে পরিবারের গল্প, দৈর্ঘ্য দুই ঘণ্টা। টিকিট ১০০ টাকা, কাউন্টারে পাওয়া যাবে।',
    },
    {
      id: 'concert-baul-evening',
      type: 'concert',
      title: 'মোহনায় বাউল সন্ধ্যা',
      titleEn: 'Baul Evening by the River',
      venue: 'বড় স্টেশন মোলহেড',
      venueEn: 'Boro Station Molhead',
      startsAt: toTimestamp(addDays(today, 4), '17:30'),
      details:
        'খোলা মঞ্চে লালন ও ভাটিয়ালি গাইবেন জেলার শিল্পীরা। টিকিট লাগবে না; বসার জন্য মাদুর আনতে পারেন।',
    },
    {
      id: 'event-freelancing-workshop',
      type: 'event',
      title: 'ফ্রিল্যান্সিং শুরুর কর্মশালা',
      titleEn: 'Freelancing Starter Workshop',
      venue: 'হাজীগঞ্জ উপজেলা মিলনায়তন',
      venueEn: 'Hajiganj Upazila auditorium',
      startsAt: toTimestamp(addDays(today, 7), '10:00'),
      details:
        'প্রোফাইল তৈরি, প্রথম কাজ পাওয়া ও প্রতারণা এড়ানোর উপায় নিয়ে তিন ঘণ্টার কর্মশালা। আসন একশটি।',
    },
    {
      id: 'cinema-children',
      type: 'cinema',
      title: 'শিশু চলচ্চিত্র প্রদর্শনী',
      titleEn: 'Children’s Film Show',
      venue: 'জেলা শিশু একাডেমি',
      venueEn: 'District Shishu Academy',
      startsAt: toTimestamp(addDays(today, 10), '15:00'),
      details:
        'ছোটদের জন্য পাঁচটি স্বল্পদৈর্ঘ্য ছবি। প্রতি শিশুর সঙ্গে একজন অভিভাবক বিনা মূল্যে দেখতে পারবেন।',
    },
    {
      id: 'event-boat-race',
      type: 'event',
      title: 'ধনাগোদায় নৌকাবাইচ',
      titleEn: 'Dhonagoda Boat Race',
      venue: 'মতলব ফেরিঘাট',
      venueEn: 'Matlab ferry ghat',
      startsAt: toTimestamp(addDays(today, 16), '14:30'),
      details:
        'আট উপজেলার বারোটি দল অংশ নেবে। নদীর দুই পাড় থেকেই দেখা যাবে; সেতুর ওপর দাঁড়ানো নিষেধ।',
    },
    {
      id: 'concert-youth',
      type: 'concert',
      title: 'তারুণ্যের কনসার্ট',
      titleEn: 'Youth Concert',
      venue: 'চাঁদপুর স্টেডিয়াম',
      venueEn: 'Chandpur Stadium',
      startsAt: toTimestamp(addDays(today, 23), '19:00'),
      details:
        'স্থানীয় চারটি ব্যান্ডের পরিবেশনা। টিকিট ২০০ টাকা; গেট খুলবে এক ঘণ্টা আগে।',
    },
  ];
}
