import type { posting as english } from '../en/posting';

export const posting: typeof english = {
  photos: {
    camera: 'ক্যামেরা',
    gallery: 'গ্যালারি',
    cover: 'কভার ছবি',
    makeCover: 'কভার করুন',
    actionLabel: '{{action}}: ছবি {{position}}',
    remove: '{{position}} নম্বর ছবি সরান',
    uploading: 'আপলোড হচ্ছে',
    queued: 'অপেক্ষায়',
    unfinished: 'কিছু ছবি এখনো আপলোড হয়নি। অপেক্ষা করুন, নয়তো সেগুলো সরিয়ে দিন।',
    tooMany_one: 'শুধু {{count}}টি ছবি দেওয়া যায়। অন্য ছবি দিতে এটি সরান।',
    tooMany_other: 'সর্বোচ্চ {{count}}টি ছবি দেওয়া যায়। নতুন ছবি দিতে একটি সরান।',
    permissionDenied:
      'ফোনের সেটিংসে গিয়ে মোহনাকে ক্যামেরা ও ছবি ব্যবহারের অনুমতি দিন।',
    unavailable: 'এই ফোনে ক্যামেরা বা গ্যালারি খোলা যায়নি।',
  },
  pin: {
    tapMap: 'ম্যাপে জায়গাটির ওপর চাপ দিন।',
    noMap: 'জায়গাটিতে থাকলে নিজের লোকেশন দিন, নয়তো অক্ষাংশ-দ্রাঘিমাংশ লিখুন।',
    isSet: 'পিন বসেছে: {{coordinates}}',
    set: 'পিন বসান',
    remove: 'পিন সরান',
    denied: 'লোকেশনের অনুমতি নেই। অনুমতি দিন, নয়তো অন্যভাবে পিন বসান।',
    unavailable:
      'আপনার লোকেশন পাওয়া যায়নি। লোকেশন চালু করুন, নয়তো অন্যভাবে পিন বসান।',
    enterCoordinates: 'অক্ষাংশ-দ্রাঘিমাংশ লিখুন',
    coordinates: 'অক্ষাংশ ও দ্রাঘিমাংশ',
    coordinatesHint: 'ম্যাপ অ্যাপে জায়গাটি চেপে ধরুন, তারপর সংখ্যা দুটি কপি করুন।',
    invalidCoordinates: 'দুটি সংখ্যা লিখুন, যেমন ২৩.২২৬২, ৯০.৬৫৪৭।',
  },
  weekdays: {
    everyDay: 'প্রতিদিন',
    exceptFriday: 'শুক্রবার বাদে',
    onlyFriday: 'শুধু শুক্রবার',
  },
  errors: {},
};
