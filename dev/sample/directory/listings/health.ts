import { ALWAYS_OPEN, EVERY_DAY } from '../openingDays';
import { SAMPLE_PROVIDER_ID, type SampleListing } from '../sampleListing';

export const HEALTH_LISTINGS: SampleListing<'place'>[] = [
  {
    id: 'hospital-tin-nodi',
    categoryId: 'hospital',
    title: 'তিন নদী জেনারেল হাসপাতাল',
    description:
      '৫০ শয্যার বেসরকারি হাসপাতাল। জরুরি বিভাগ, অপারেশন থিয়েটার, কেবিন ও অক্সিজেন দিনরাত চালু থাকে।',
    locality: 'stadiumRoad',
    street: 'ইলিশ চত্বরের পূর্ব পাশে',
    hours: [ALWAYS_OPEN],
    illustrations: ['hospital'],
  },
  {
    id: 'hospital-al-shefa',
    categoryId: 'hospital',
    title: 'আল-শেফা হাসপাতাল',
    description:
      '৩০ শয্যার হাসপাতালে সিজার, অ্যাপেন্ডিক্স ও পিত্তথলির অপারেশন হয়। রাতেও ডিউটি ডাক্তার থাকেন।',
    locality: 'hajiganjBazar',
    street: 'বড় মসজিদের উল্টো দিকে',
    hours: [ALWAYS_OPEN],
    illustrations: ['clinic'],
  },
  {
    id: 'hospital-dakatia',
    categoryId: 'hospital',
    ownerId: null,
    title: 'ডাকাতিয়া জেনারেল হাসপাতাল',
    description:
      '২০ শয্যার হাসপাতাল। জরুরি চিকিৎসা, ড্রেসিং ও নেবুলাইজার সব সময় পাওয়া যায়; শুক্রবারে বিশেষজ্ঞরা বসেন।',
    locality: 'faridganjBazar',
    street: 'বাসস্ট্যান্ডের পাশে',
    hours: [ALWAYS_OPEN],
  },
  {
    id: 'hospital-dhonagoda',
    categoryId: 'hospital',
    title: 'ধনাগোদা মেডিকেল সেন্টার',
    description:
      'নারী ও পুরুষের আলাদা ওয়ার্ড, নিজস্ব ল্যাব ও জেনারেটর আছে। ভর্তির সময় জাতীয় পরিচয়পত্র আনুন।',
    locality: 'matlabBazar',
    street: 'কলেজ রোড',
    hours: [ALWAYS_OPEN],
  },
  {
    id: 'clinic-momota',
    categoryId: 'clinic',
    title: 'মমতা মাতৃসদন',
    description:
      'অভিজ্ঞ মিডওয়াইফের হাতে স্বাভাবিক প্রসব ও গর্ভকালীন চেকআপ। প্রতি সোমবার শিশুদের টিকা দেওয়া হয়।',
    locality: 'shologhar',
    street: 'পাকা মসজিদের পাশে',
    hours: [ALWAYS_OPEN],
  },
  {
    id: 'clinic-kachua-seba',
    categoryId: 'clinic',
    ownerId: null,
    title: 'কচুয়া সেবা ক্লিনিক',
    description:
      'বহির্বিভাগ, ছোট অপারেশন ও খতনার ব্যবস্থা আছে। প্রেসার ও ডায়াবেটিস মাপতে সিরিয়াল লাগে না।',
    locality: 'kachuaBazar',
    street: 'থানা রোড',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '22:00' }],
  },
  {
    id: 'clinic-chhengarchar',
    categoryId: 'clinic',
    title: 'ছেংগারচর মা ও শিশু ক্লিনিক',
    description:
      'মা ও শিশুর প্রাথমিক চিকিৎসা, পরিবার পরিকল্পনার পরামর্শ এবং নবজাতকের জন্ডিসের ফটোথেরাপি দেওয়া হয়।',
    locality: 'chhengarchar',
    street: 'পৌরসভা সড়ক',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '21:00' }],
  },
  {
    id: 'diagnostic-meghna',
    categoryId: 'diagnostic-centre',
    title: 'মেঘনা ডায়াগনস্টিক সেন্টার',
    description:
      'রক্ত পরীক্ষা, ডিজিটাল এক্স-রে, আল্ট্রাসনোগ্রাম ও ইসিজি হয়। বেশির ভাগ রিপোর্ট সেদিন সন্ধ্যাতেই পাবেন।',
    locality: 'hospitalRoad',
    street: 'সদর হাসপাতালের উত্তর পাশে',
    pin: 'centre',
    hours: [{ days: EVERY_DAY, open: '07:00', close: '23:00' }],
  },
  {
    id: 'diagnostic-long-title',
    categoryId: 'diagnostic-centre',
    title:
      'আলহাজ আব্দুল করিম মেমোরিয়াল ডিজিটাল ডায়াগনস্টিক অ্যান্ড ডায়াবেটিস সেবাকেন্দ্র',
    description:
      'ডায়াবেটিস, হরমোন ও কিডনির সব পরীক্ষা এক জায়গায়। পৌর এলাকায় বাড়ি গিয়ে নমুনা নেওয়া হয়।',
    locality: 'meher',
    street: 'রেলস্টেশন রোড, হাজী ম্যানশনের নিচতলা ও দোতলা',
    hours: [{ days: EVERY_DAY, open: '07:30', close: '21:00' }],
  },
  {
    id: 'pharmacy-mayer-doa',
    categoryId: 'pharmacy',
    ownerId: SAMPLE_PROVIDER_ID,
    title: 'মায়ের দোয়া ফার্মেসি',
    description:
      'দেশি-বিদেশি সব ওষুধ, ফ্রিজে রাখা ইনসুলিন ও শিশুখাদ্য পাওয়া যায়। পৌর এলাকায় বাসায় পৌঁছে দিই।',
    locality: 'hajiganjBazar',
    street: 'মধ্য বাজার, বড় মসজিদ মার্কেট',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '23:30' }],
    illustrations: ['pharmacy'],
  },
  {
    id: 'pharmacy-unclaimed',
    categoryId: 'pharmacy',
    ownerId: null,
    title: 'জনসেবা মেডিকেল হল',
    description:
      'প্রেসক্রিপশনের ওষুধ ও সার্জিক্যাল সামগ্রীর পুরোনো দোকান। বিনা মূল্যে প্রেসার মাপা হয়।',
    locality: 'kalibari',
    street: 'কোর্ট স্টেশনের সামনে',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '23:00' }],
  },
  {
    id: 'pharmacy-dinrat',
    categoryId: 'pharmacy',
    title: 'দিনরাত ফার্মা',
    description:
      'সারা রাত খোলা থাকে। স্যালাইন, ইনজেকশন ও অপারেশনের ওষুধের সঙ্গে অক্সিজেন সিলিন্ডারও ভাড়া পাবেন।',
    locality: 'hospitalRoad',
    street: 'জরুরি বিভাগের গেটের সামনে',
    hours: [ALWAYS_OPEN],
  },
  {
    id: 'pharmacy-bismillah',
    categoryId: 'pharmacy',
    ownerId: null,
    title: 'বিসমিল্লাহ ড্রাগ হাউস',
    description:
      'মানুষের ও গবাদিপশুর ওষুধ খুচরা ও পাইকারি বিক্রি হয়। কোনো ওষুধ না থাকলে পরদিন এনে দেওয়া হয়।',
    locality: 'algiBazar',
    street: 'স্বাস্থ্য কমপ্লেক্স রোড',
    pin: 'none',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '22:00' }],
  },
  {
    id: 'pharmacy-life-care',
    categoryId: 'pharmacy',
    title: 'Life Care Pharmacy',
    description:
      'A graduate pharmacist is on duty every day. Glucometers, nebulisers and wheelchairs are in stock.',
    locality: 'matlabBazar',
    street: 'Hospital Gate',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '00:00' }],
  },
  {
    id: 'pharmacy-shapla',
    categoryId: 'pharmacy',
    title: 'শাপলা ফার্মেসি',
    description:
      'নিয়মিত ওষুধ এক মাসের একসঙ্গে নিলে ছাড় পাবেন। নেবুলাইজার ও ইনজেকশন দেওয়ার ব্যবস্থা আছে।',
    locality: 'faridganjBazar',
    street: 'স্বাস্থ্য কমপ্লেক্সের গেটে',
    hours: [{ days: EVERY_DAY, open: '07:30', close: '23:00' }],
  },
  {
    id: 'pharmacy-arogya',
    categoryId: 'pharmacy',
    title: 'আরোগ্য মেডিসিন কর্নার',
    description:
      'রাত একটা পর্যন্ত খোলা। প্রেসক্রিপশনের ছবি পাঠালে ওষুধ গুছিয়ে রাখি, এসে নিয়ে যাবেন।',
    locality: 'busStand',
    street: 'টার্মিনালের উল্টো দিকে',
    hours: [{ days: EVERY_DAY, open: '08:00', close: '01:00' }],
  },
];
