import { addDays, type IsoDate } from '../../../../src/domain/time/dhakaTime';
import { SATURDAY_TO_THURSDAY, SUNDAY_TO_THURSDAY } from '../openingDays';
import type { SampleListing } from '../sampleListing';

/** Deadlines are relative to `today`; one has already passed. */
export function createWorkListings(today: IsoDate): SampleListing<'job'>[] {
  return [
    {
      id: 'job-sales-representative',
      categoryId: 'local-job',
      title: 'বিক্রয় প্রতিনিধি নিয়োগ',
      description:
        'দোকান ঘুরে অর্ডার নেওয়ার জন্য চারজন লোক দরকার। এসএসসি পাস হলেই চলবে; বেতনের সঙ্গে কমিশন ও যাতায়াত ভাতা।',
      locality: 'puranBazar',
      street: 'চালপট্টি',
      hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '18:00' }],
      attrs: {
        employer: 'মেসার্স পদ্মা ট্রেডার্স',
        jobType: 'fullTime',
        payMinBDT: 14000,
        payMaxBDT: 18000,
        deadline: addDays(today, 12),
        howToApply: 'জীবনবৃত্তান্ত ও এক কপি ছবি নিয়ে অফিসে আসুন।',
      },
    },
    {
      id: 'job-nurse',
      categoryId: 'local-job',
      title: 'ডিপ্লোমা নার্স আবশ্যক',
      description:
        'ওয়ার্ড ও অপারেশন থিয়েটারের জন্য তিনজন নিবন্ধিত নার্স নেওয়া হবে। পালা করে ডিউটি; থাকার ব্যবস্থা আছে।',
      locality: 'stadiumRoad',
      street: 'তিন নদী জেনারেল হাসপাতাল',
      hours: [{ days: SATURDAY_TO_THURSDAY, open: '10:00', close: '16:00' }],
      attrs: {
        employer: 'তিন নদী জেনারেল হাসপাতাল',
        jobType: 'fullTime',
        payMinBDT: 20000,
        payMaxBDT: 26000,
        deadline: addDays(today, 20),
        howToApply: 'সনদের কপিসহ আবেদন প্রশাসন শাখায় জমা দিন।',
      },
    },
    {
      id: 'job-maths-teacher',
      categoryId: 'local-job',
      title: 'খণ্ডকালীন গণিত শিক্ষক',
      description:
        'নবম-দশম শ্রেণিতে সপ্তাহে চার দিন বিকেলে পড়াতে হবে। স্নাতকের শিক্ষার্থীরাও আবেদন করতে পারবেন।',
      locality: 'hajiganjBazar',
      street: 'ডিগ্রি কলেজ রোড',
      hours: [{ days: SATURDAY_TO_THURSDAY, open: '15:00', close: '19:00' }],
      attrs: {
        employer: 'অন্বেষা একাডেমি',
        jobType: 'partTime',
        payMinBDT: 6000,
        payMaxBDT: 8000,
        deadline: addDays(today, 5),
        howToApply: 'ফোন করে একটি নমুনা ক্লাসের সময় নিন।',
      },
    },
    {
      id: 'job-expired-accountant',
      categoryId: 'local-job',
      title: 'হিমাগারে মৌসুমি হিসাবরক্ষক',
      description:
        'আলু তোলার মৌসুমে চার মাসের চুক্তিতে হিসাব রাখার কাজ। এক্সেল জানতে হবে; দুপুরের খাবার দেওয়া হয়।',
      locality: 'kachuaBazar',
      street: 'গুলবাহার সড়ক',
      hours: [{ days: SATURDAY_TO_THURSDAY, open: '09:00', close: '17:00' }],
      attrs: {
        employer: 'সোনালি ফসল হিমাগার',
        jobType: 'contract',
        payMinBDT: 16000,
        payMaxBDT: 16000,
        deadline: addDays(today, -3),
        howToApply: 'ব্যবস্থাপকের কাছে লিখিত আবেদন দিন।',
      },
    },
    {
      id: 'freelance-graphic-designer',
      categoryId: 'freelancing',
      title: 'ফেসবুক পোস্টের গ্রাফিক ডিজাইনার',
      description:
        'স্থানীয় দোকানের জন্য মাসে ৩০ থেকে ৫০টি পোস্ট বানাতে হবে। বাসা থেকে কাজ, প্রতি সপ্তাহে পারিশ্রমিক।',
      locality: 'missionRoad',
      street: 'আইটি কর্নার, ৩য় তলা',
      hours: [{ days: SUNDAY_TO_THURSDAY, open: '10:00', close: '18:00' }],
      illustrations: ['laptop'],
      attrs: {
        employer: 'রুপালি ডিজিটাল',
        jobType: 'freelance',
        payMinBDT: 8000,
        payMaxBDT: 15000,
        deadline: addDays(today, 25),
        howToApply: 'আপনার করা তিনটি ডিজাইনের লিংক বার্তায় পাঠান।',
      },
    },
    {
      id: 'freelance-wordpress',
      categoryId: 'freelancing',
      title: 'WordPress developer for shop websites',
      description:
        'Build small online shops for clients abroad. Paid per project, with a senior developer reviewing your first two sites.',
      locality: 'kalibari',
      pin: 'none',
      attrs: {
        employer: 'Riverbank Web Studio',
        jobType: 'online',
        payMinBDT: 20000,
        payMaxBDT: 45000,
        deadline: addDays(today, 40),
        howToApply: 'Send a message with links to two sites that you built.',
      },
    },
    {
      id: 'freelance-video-editor',
      categoryId: 'freelancing',
      title: 'বিয়ের ভিডিও এডিটর',
      description:
        'বিয়ের মৌসুমে মাসে ছয় থেকে আটটি ভিডিও সম্পাদনার কাজ। নিজের কম্পিউটার না থাকলে স্টুডিওতে বসে করতে পারবেন।',
      locality: 'thakurBazar',
      street: 'স্টুডিও গলি',
      hours: [{ days: SATURDAY_TO_THURSDAY, open: '10:00', close: '20:00' }],
      attrs: {
        employer: 'স্মৃতি স্টুডিও',
        jobType: 'freelance',
        payMinBDT: 12000,
        payMaxBDT: 20000,
        howToApply: 'নিজের সম্পাদনা করা একটি ভিডিও দেখান।',
      },
    },
    {
      id: 'online-page-moderator',
      categoryId: 'online-earning',
      title: 'ঘরে বসে ইলিশের অর্ডার নেওয়ার কাজ',
      description:
        'দিনে চার ঘণ্টা ক্রেতার বার্তার উত্তর দিতে ও অর্ডার লিখতে হবে। স্মার্টফোন থাকলেই চলবে; কোনো জামানত বা ফি লাগে না।',
      locality: 'boroStation',
      pin: 'none',
      attrs: {
        employer: 'ইলিশঘর অনলাইন',
        jobType: 'online',
        payMinBDT: 5000,
        payMaxBDT: 7000,
        deadline: addDays(today, 15),
        howToApply: 'নাম ও সুবিধাজনক সময় লিখে বার্তা দিন।',
      },
    },
    {
      id: 'online-bangla-typing',
      categoryId: 'online-earning',
      title: 'বাংলা টাইপিং ও ডেটা এন্ট্রি',
      description:
        'হাতে লেখা জরিপের ফরম দেখে টাইপ করতে হবে। পাতা হিসাবে টাকা, প্রতি বৃহস্পতিবার পরিশোধ।',
      locality: 'matlabBazar',
      pin: 'none',
      attrs: {
        employer: 'তথ্যসেতু রিসার্চ',
        jobType: 'online',
        payMinBDT: 4000,
        payMaxBDT: 9000,
        deadline: addDays(today, 30),
        howToApply: 'বার্তা দিলে এক পাতার নমুনা কাজ পাঠানো হবে।',
      },
    },
    {
      id: 'online-handicraft-seller',
      categoryId: 'online-earning',
      title: 'নকশিকাঁথা অনলাইনে বিক্রি করে আয়',
      description:
        'আমাদের পণ্যের ছবি নিজের পেজে দিন; অর্ডার এলে আমরা পাঠাব। প্রতি বিক্রিতে ১৫ শতাংশ কমিশন, পুঁজি লাগে না।',
      locality: 'faridganjBazar',
      pin: 'none',
      attrs: {
        employer: 'সুঁই-সুতা নারী সমবায়',
        jobType: 'online',
        howToApply: 'ফোন করে পণ্যের তালিকা চেয়ে নিন।',
      },
    },
  ];
}
