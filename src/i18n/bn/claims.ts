import type { claims as english } from '../en/claims';

export const claims: typeof english = {
  stepsTitle: 'যেভাবে মালিকানা নেবেন',
  steps: {
    receiveCode: {
      title: '{{phone}} নম্বরে কোড যাবে',
      hint: 'পোস্টে দেওয়া নম্বরেই কোড পাঠানো হয়।',
    },
    enterCode: { title: 'কোডটি এখানে লিখুন', hint: 'কোড ৫ মিনিট কাজ করবে।' },
    manageListing: {
      title: 'পোস্টটি আপনার হয়ে যাবে',
      hint: 'তথ্য, খোলার সময় ও ছবি নিজেই বদলাতে পারবেন।',
    },
  },
  wrongPhone: 'নম্বরটি কি ভুল, বা এখন বন্ধ?',
  done: {
    title: 'পোস্টটি এখন আপনার',
    message: '“আমার পোস্ট” থেকে {{title}} দেখতে ও বদলাতে পারবেন।',
  },
  unavailable: {
    title: 'এই পোস্টের মালিকানা নেওয়া যাবে না',
    message:
      'এর মালিক আগে থেকেই আছেন, অথবা এটি সরানো হয়েছে। পোস্টটি আপনার হলে আমাদের জানান।',
  },
  errors: {
    notClaimable: 'এই পোস্টের মালিক আগে থেকেই আছেন, অথবা এটি সরানো হয়েছে।',
  },
};
