import type { Guide } from './guide';

/** They state no fee, rate or deadline, because those change and differ between offices. */
export const STARTER_GUIDES: Guide[] = [
  {
    id: 'trade-licence',
    categoryId: 'licence-tax',
    sort: 10,
    name: 'ট্রেড লাইসেন্স করবেন যেভাবে',
    nameEn: 'Get a trade licence',
    office: 'ব্যবসার এলাকার ইউনিয়ন পরিষদ বা পৌরসভা',
    officeEn: 'The union parishad or municipality where the business is',
    url: '',
    steps: [
      {
        text: 'ব্যবসার নাম, ধরন ও ঠিকানা ঠিক করুন।',
        textEn: 'Decide the name, type and address of the business.',
      },
      {
        text: 'অফিস থেকে আবেদন ফরম নিন। কোন কোন কাগজ আর কত ফি লাগবে, সেখানেই জেনে নিন।',
        textEn:
          'Collect the form from the office, and ask which papers and what fee apply.',
      },
      {
        text: 'জাতীয় পরিচয়পত্র, ছবি এবং দোকান ভাড়ার চুক্তি বা মালিকানার কাগজ সঙ্গে রাখুন।',
        textEn:
          'Take your national ID, a photo, and your rent agreement or ownership papers.',
      },
      {
        text: 'ফরম জমা দিয়ে টাকার রসিদ নিন। লাইসেন্স কবে নবায়ন করতে হবে তা দেখে রাখুন।',
        textEn:
          'Submit the form and keep the receipt. Note when the licence must be renewed.',
      },
    ],
  },
  {
    id: 'e-tin',
    categoryId: 'licence-tax',
    sort: 20,
    name: 'ই-টিআইএন খুলবেন যেভাবে',
    nameEn: 'Register for an e-TIN',
    office: 'জাতীয় রাজস্ব বোর্ডের ওয়েবসাইট বা কাছের কর অফিস',
    officeEn: 'The National Board of Revenue’s site, or your tax office',
    url: 'https://secure.incometax.gov.bd',
    steps: [
      {
        text: 'জাতীয় পরিচয়পত্র ও নিজের চালু মোবাইলটি হাতের কাছে রাখুন।',
        textEn: 'Have your national ID and your own mobile phone at hand.',
      },
      {
        text: 'ওয়েবসাইটে অ্যাকাউন্ট খুলুন এবং মোবাইলে আসা কোড দিয়ে সেটি চালু করুন।',
        textEn:
          'Create an account on the site and activate it with the code sent to your phone.',
      },
      {
        text: 'পরিচয়পত্রের সঙ্গে মিলিয়ে তথ্য দিন, তারপর সনদটি নামিয়ে রাখুন।',
        textEn:
          'Enter your details as they are on your ID, then download the certificate.',
      },
      {
        text: 'আপনাকে রিটার্ন দিতে হবে কি না এবং কবে, তা কর অফিসে জেনে নিন।',
        textEn: 'Ask the tax office whether and when you must file a return.',
      },
    ],
  },
  {
    id: 'small-business-loan',
    categoryId: 'business-loan',
    sort: 30,
    name: 'ছোট ব্যবসার ঋণ',
    nameEn: 'Apply for a small-business loan',
    office: 'কাছের ব্যাংক শাখা বা এসএমই ফাউন্ডেশন',
    officeEn: 'A nearby bank branch, or the SME Foundation',
    url: 'https://smef.gov.bd',
    steps: [
      {
        text: 'কত টাকা লাগবে, কী কাজে লাগবে এবং মাসে কত শোধ করতে পারবেন, লিখে ফেলুন।',
        textEn:
          'Write down how much you need, what for, and what you can repay each month.',
      },
      {
        text: 'ট্রেড লাইসেন্স ও বেচাকেনার হিসাব নিয়ে অন্তত দুটি ব্যাংকে কথা বলুন।',
        textEn:
          'Take your trade licence and sales records to at least two banks.',
      },
      {
        text: 'সুদ, অন্যান্য চার্জ, কিস্তি ও জামানতের শর্ত লিখিতভাবে নিয়ে তুলনা করুন।',
        textEn:
          'Get the interest, charges, instalments and security in writing, and compare them.',
      },
      {
        text: 'দালালকে টাকা দেবেন না, আর না পড়ে কোনো কাগজে সই করবেন না।',
        textEn: 'Pay no middleman, and sign nothing that you have not read.',
      },
    ],
  },
  {
    id: 'training',
    categoryId: 'training',
    sort: 40,
    name: 'প্রশিক্ষণ কোথায় পাবেন',
    nameEn: 'Find training',
    office: 'উপজেলা যুব উন্নয়ন অফিস',
    officeEn: 'Your upazila’s Youth Development office',
    url: 'https://dyd.gov.bd',
    steps: [
      {
        text: 'আপনার এলাকায় চাহিদা আছে, এমন একটি কাজ বেছে নিন।',
        textEn: 'Choose a trade that people in your area pay for.',
      },
      {
        text: 'কোন কোর্স চলছে, কারা ভর্তি হতে পারেন এবং পরের ব্যাচ কবে, অফিসে জেনে নিন।',
        textEn:
          'Ask the office which courses run, who may join, and when the next batch starts.',
      },
      {
        text: 'বেসরকারি কোর্সে টাকা দেওয়ার আগে পুরোনো শিক্ষার্থীদের সঙ্গে কথা বলুন।',
        textEn:
          'Before paying for a private course, talk to its former students.',
      },
    ],
  },
  {
    id: 'first-freelance-job',
    categoryId: 'freelancing',
    sort: 50,
    name: 'প্রথম ফ্রিল্যান্স কাজ',
    nameEn: 'Get your first freelance job',
    office: 'প্রশিক্ষণের জন্য উপজেলা যুব উন্নয়ন অফিস',
    officeEn: 'For training, your upazila’s Youth Development office',
    url: 'https://dyd.gov.bd',
    steps: [
      {
        text: 'ডিজাইন, লেখা বা ভিডিও এডিটিংয়ের মতো একটি কাজ ভালো করে শিখুন।',
        textEn:
          'Learn one skill well, such as design, writing or video editing.',
      },
      {
        text: 'দেখানোর মতো কয়েকটি নমুনা নিজে তৈরি করুন।',
        textEn: 'Make a few samples of your own to show.',
      },
      {
        text: 'পরিচিত কোনো মার্কেটপ্লেসে নিজের আসল নামে প্রোফাইল খুলুন।',
        textEn: 'Open a profile in your real name on a well-known marketplace.',
      },
      {
        text: 'ছোট কাজ দিয়ে শুরু করুন। কাজ, দাম ও সময় আগেই লিখিতভাবে ঠিক করে নিন।',
        textEn:
          'Start with small jobs. Agree the work, price and deadline in writing first.',
      },
    ],
  },
  {
    id: 'receiving-payment',
    categoryId: 'freelancing',
    sort: 60,
    name: 'কাজের টাকা দেশে আনবেন যেভাবে',
    nameEn: 'Receive payment from abroad',
    office: 'আপনার ব্যাংকের শাখা',
    officeEn: 'Your bank branch',
    url: '',
    steps: [
      {
        text: 'জাতীয় পরিচয়পত্রের নামের সঙ্গে মিল রেখে নিজের ব্যাংক অ্যাকাউন্ট খুলুন।',
        textEn: 'Open your own bank account in the name on your national ID.',
      },
      {
        text: 'বিদেশ থেকে কাজের টাকা আনতে কী কাগজ ও কত চার্জ লাগে, ব্যাংকে জেনে নিন।',
        textEn:
          'Ask the bank which papers and charges apply to earnings from abroad.',
      },
      {
        text: 'মার্কেটপ্লেসের নিজস্ব পদ্ধতিতে প্রথমে অল্প টাকা তুলে দেখুন।',
        textEn:
          'Try a small withdrawal first, with a method that the marketplace itself offers.',
      },
      {
        text: 'সব ইনভয়েস ও রসিদ রেখে দিন। অন্য কারও অ্যাকাউন্টে টাকা নেবেন না।',
        textEn:
          'Keep every invoice and receipt. Do not take payment into someone else’s account.',
      },
    ],
  },
  {
    id: 'advance-fee-scams',
    categoryId: 'work',
    sort: 70,
    name: 'অগ্রিম টাকার প্রতারণা চিনুন',
    nameEn: 'Spot advance-fee scams',
    office: 'প্রতারিত হলে কাছের থানা',
    officeEn: 'If you were cheated, your nearest police station',
    url: '',
    steps: [
      {
        text: 'কাজ দেওয়ার আগে কেউ রেজিস্ট্রেশন ফি বা জামানত চাইলে টাকা দেবেন না।',
        textEn:
          'Do not pay anyone who asks for a registration fee or deposit before giving you work.',
      },
      {
        text: 'লাইক বা ক্লিক করে নিশ্চিত আয়ের কথা বিশ্বাস করবেন না। শুরুতে অল্প টাকা দেওয়াও ফাঁদ হতে পারে।',
        textEn:
          'Distrust guaranteed income for likes or clicks. A small first payout can be bait.',
      },
      {
        text: 'পিন, পাসওয়ার্ড বা এসএমএসের কোড কাউকে বলবেন না।',
        textEn: 'Never tell anyone your PIN, password or SMS code.',
      },
      {
        text: 'টাকা পাঠিয়ে ফেললে এখনই ব্যাংক বা মোবাইল ব্যাংকিংয়ে জানান, আর বার্তা ও রসিদ নিয়ে থানায় যান।',
        textEn:
          'If you have paid, tell your bank or mobile wallet at once, and take the messages and receipts to the police.',
      },
    ],
  },
];
