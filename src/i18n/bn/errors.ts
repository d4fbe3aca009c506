import type * as english from '../en/errors';

export const commonErrors: typeof english.commonErrors = {
  network: 'ইন্টারনেট সংযোগ দেখে আবার চেষ্টা করুন।',
  unexpected: 'একটি সমস্যা হয়েছে। আবার চেষ্টা করুন।',
  invalidRequest: 'কিছু তথ্য ঠিক নেই। দেখে নিয়ে আবার চেষ্টা করুন।',
  signInRequired: 'এটি করতে সাইন ইন করুন।',
  phoneRequired: 'এটি করতে আপনার মোবাইল নম্বর যাচাই করুন।',
  permissionDenied: 'এটি করার অনুমতি আপনার নেই।',
  accountSuspended: 'আপনার অ্যাকাউন্ট স্থগিত আছে, তাই এটি করা যাবে না।',
  notFound: 'এটি আর পাওয়া যাচ্ছে না।',
  alreadySubmitted:
    'আগের বার অন্য তথ্যসহ এটি জমা হয়ে গেছে। নতুন করে পাঠানোর আগে সেটি দেখে নিন।',
  dailyLimit: 'দিনে সর্বোচ্চ {{limit}} বার করা যায়। আগামীকাল আবার চেষ্টা করুন।',
  hourlyLimit: 'ঘণ্টায় সর্বোচ্চ {{limit}} বার করা যায়। কিছুক্ষণ পরে চেষ্টা করুন।',
  smsUnavailable: 'এসএমএস পাঠানো যায়নি। কিছুক্ষণ পরে আবার চেষ্টা করুন।',
  notAnImage: 'এই ফাইলটি ছবি নয়। JPEG, PNG বা WebP ছবি বেছে নিন।',
  photoTooLarge: 'ছবিটি ৫ এমবির চেয়ে বড়। ছোট একটি ছবি বেছে নিন।',
};

export const validation: typeof english.validation = {
  required: 'এই ঘরটি পূরণ করুন।',
  choose: 'একটি বেছে নিন।',
  invalid: 'তথ্যটি আবার দেখুন।',
  tooShort: 'অন্তত {{min}}টি অক্ষর লিখুন।',
  tooLong: 'সর্বোচ্চ {{max}}টি অক্ষর লেখা যাবে। এখানে আছে {{length}}টি।',
  notNumber: 'শুধু সংখ্যা লিখুন।',
  notInteger: 'পূর্ণ সংখ্যা লিখুন।',
  tooSmall: '{{min}} বা তার বেশি লিখুন।',
  notAbove: '{{min}}-এর বেশি লিখুন।',
  tooLarge: '{{max}} বা তার কম লিখুন।',
  tooFew: 'অন্তত {{min}}টি বেছে নিন।',
  tooMany: 'সর্বোচ্চ {{max}}টি বেছে নেওয়া যাবে।',
  email: 'সঠিক ইমেইল লিখুন, যেমন name@example.com।',
  mobilePhone: '০১ দিয়ে শুরু ১১ সংখ্যার নম্বর লিখুন। এখানে আছে {{length}}টি।',
  contactPhone: 'মোবাইল নম্বর, কোডসহ টেলিফোন নম্বর বা হটলাইন নম্বর লিখুন।',
};
