import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {
  reason: {
    details: 'নিজের ভাষায় লিখুন',
    required: 'একটি কারণ বেছে নিন বা লিখে দিন।',
  },
  editor: {
    empty: 'এখানে এখনো কিছু নেই',
    emptyHint: 'যা যোগ করবেন, কয়েক সেকেন্ডেই সবার ফোনে দেখা যাবে।',
    offline: 'সেভ করতে ইন্টারনেট লাগবে।',
    deleteTitle: 'সবার জন্য মুছে ফেলবেন?',
    deleteMessage: 'এটি সবার ফোন থেকে চলে যাবে। আর ফেরানো যাবে না।',
    confirmDelete: 'হ্যাঁ, মুছুন',
  },
  errors: {},
};
