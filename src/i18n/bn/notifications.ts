import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'নোটিফিকেশন',
  bellLabel: 'নোটিফিকেশন, নতুন {{count}}',
  channelName: 'খবর ও রিমাইন্ডার',
  unseen: 'নতুন',
  markAllSeen: 'সব দেখেছি',
  empty: 'এখনো কোনো নোটিফিকেশন নেই',
  emptyHint: 'আপনার বুকিং, পোস্ট ও বার্তার খবর এখানে পাবেন।',
  smsFooter: 'মোহনা অ্যাপে দেখুন।',
  titles: {
    bookingRequested: 'নতুন বুকিংয়ের অনুরোধ',
    bookingAccepted: 'আপনার বুকিং নিশ্চিত হয়েছে',
    bookingDeclined: 'আপনার বুকিং নেওয়া হয়নি',
    bookingCancelled: 'একটি বুকিং বাতিল হয়েছে',
    bookingExpired: 'বুকিংয়ের অনুরোধের উত্তর আসেনি',
    listingApproved: 'আপনার পোস্ট প্রকাশিত হয়েছে',
    listingRejected: 'আপনার পোস্ট অনুমোদন পায়নি',
    listingPaused: 'আপনার পোস্ট স্থগিত হয়েছে',
    listingRestored: 'আপনার পোস্ট আবার চালু হয়েছে',
    messageReceived: 'নতুন বার্তা',
    interestReceived: 'একজন আপনার প্রোফাইলে আগ্রহী',
    interestAccepted: 'আপনার আগ্রহে সম্মতি এসেছে',
    bloodRequested: 'রক্ত প্রয়োজন',
    bloodOffered: 'একজন রক্ত দিতে চান',
  },
  permission: {
    denied: 'এই ফোনে মোহনার নোটিফিকেশন বন্ধ আছে।',
    allow: 'চালু করুন',
  },
  settings: {
    title: 'নোটিফিকেশন সেটিংস',
    introduction:
      'কোন খবর পেতে চান বেছে নিন। বন্ধ করলে অ্যালার্ট বা এসএমএস আসবে না, তবে হোমের ঘণ্টায় চাপ দিলে খবরটি দেখতে পাবেন।',
    delivery:
      'মোহনা খোলা থাকলে অ্যালার্ট আসে। বুকিংয়ের খবর ১৫ মিনিটের মধ্যে না দেখলে এসএমএস পাবেন, জরুরি খবর পাবেন সঙ্গে সঙ্গে।',
    offline: 'সেটিংস বদলাতে ইন্টারনেট চালু করুন।',
    signedOut: 'তারপর কোন খবর পেতে চান বেছে নিন।',
  },
  topics: {
    bookings: { label: 'বুকিং', hint: 'অনুরোধ, উত্তর ও বাতিলের খবর' },
    listings: { label: 'আমার পোস্ট', hint: 'অনুমোদন, বাতিল বা স্থগিতের খবর' },
    messages: { label: 'বার্তা', hint: 'নতুন বার্তা ও সহায়তা দলের উত্তর' },
    matrimony: { label: 'পাত্র-পাত্রী', hint: 'নতুন আগ্রহ ও সম্মতির খবর' },
    blood: { label: 'রক্ত', hint: 'আপনার গ্রুপের অনুরোধ ও দাতার সাড়া' },
  },
};
