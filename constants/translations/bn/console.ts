import type * as en from '../en/console';

export const refusals: typeof en.refusals = {
  own_case: 'এটা আপনাকে নিয়ে, তাই অন্য একজন অপারেটরকে করতে হবে।',
  case_gone: 'এই কেসটি আর রাখা নেই।',
  case_closed: 'কেসটি বন্ধ হয়ে গেছে, আর নোট যোগ করা যাবে না।',
  account_gone: 'এই অ্যাকাউন্টটি মুছে ফেলা হয়েছে।',
  selfie_replaced: 'এই যাত্রী নতুন সেলফি পাঠিয়েছেন। রিফ্রেশ করে সেটা দেখে সিদ্ধান্ত নিন।',
  selfie_decided: 'এই সেলফিতে আগেই উল্টো সিদ্ধান্ত হয়ে গেছে। কিছু বদলানো হয়নি।',
  rejection_reason_missing: 'একটি কারণ বেছে নিন।',
  operator_note_missing: 'আগে নোটটি লিখুন।',
  operator_note_too_long: 'নোট ৫০০ অক্ষরের মধ্যে রাখুন।',
  too_many_notes: 'এই কেসে আর নোট রাখার জায়গা নেই।',
};
