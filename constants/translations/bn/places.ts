import type * as en from '../en/places';

export const places: typeof en.places = {
  placeholder: 'জায়গা বেছে নিন',
  searchLabel: 'জায়গা খুঁজুন',
  searchPlaceholder: 'জায়গার নাম বা কো-অর্ডিনেট',
  current: 'আমি এখন যেখানে আছি',
  onMap: 'ম্যাপে দেখিয়ে দিন',
  adjust: 'পিন সরান বা নাম বদলান',
  coordinates: 'এই কো-অর্ডিনেট নিন',
  recent: 'আগের জায়গাগুলো',
  near: '{{place}} এলাকার কাছে',
  noneTitle: 'এই নামে কোনো জায়গা পাইনি',
  noneHint:
    'কাছের কোনো মোড়ের নাম লিখুন, অথবা ম্যাপে পিন বসান। ম্যাপের ছোট লিংকে কো-অর্ডিনেট থাকে না, তাই সংখ্যাগুলো পেস্ট করুন।',
  pinHint: 'পিন সরাতে ম্যাপে চাপুন।',
  label: 'জায়গার নাম',
  labelHint: 'অন্য যাত্রীরা এই নামটি দেখবেন।',
  use: 'এই জায়গা নিন',
};

export const savedPlaces: typeof en.savedPlaces = {
  title: 'সেভ করা জায়গা',
  intro: 'জায়গা বেছে নেওয়ার সময় এগুলো সবার আগে থাকে, ইন্টারনেট না থাকলেও।',
  home: 'বাসা',
  work: 'অফিস',
  notSet: 'এখনো ঠিক করা হয়নি',
  add: 'আরেকটি জায়গা যোগ করুন',
  full: 'আর জায়গা সেভ করা যাবে না। নতুন যোগ করতে একটি মুছে ফেলুন।',
  name: 'আপনার দেওয়া নাম',
  nameHint: 'এটা শুধু আপনি দেখবেন, যেমন “খালার বাসা”।',
  place: 'জায়গা',
};

export const refusals: typeof en.refusals = {
  outside_bangladesh: 'জায়গাটি বাংলাদেশের বাইরে।',
  label_missing: 'জায়গাটির একটা নাম দিন।',
  label_too_long: 'নাম ৮০ অক্ষরের মধ্যে রাখুন।',
  place_missing: 'একটি জায়গা বেছে নিন।',
  location_denied:
    'পথমিলকে লোকেশনের অনুমতি দেওয়া নেই। জায়গার নাম লিখুন, অথবা ফোনের সেটিংস থেকে অনুমতি দিন।',
  location_unknown: 'ফোন আপনার লোকেশন পাচ্ছে না। জায়গার নাম লিখুন।',
};
