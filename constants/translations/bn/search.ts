import type * as en from '../en/search';

export const find: typeof en.find = {
  title: 'রাইড খুঁজুন',
  nowHint: 'এখন থেকে ৩০ মিনিটের মধ্যে যেসব রাইড ছাড়ছে।',
  from: 'এই সময়ের পরে',
  to: 'এই সময়ের আগে',
  womenOnlyHint: 'সবার জন্য খোলা রাইডগুলো দেখাবে না।',
  search: 'খুঁজুন',
  resultsTitle: 'আপনার পথে যাচ্ছেন',
  refresh: 'আবার খুঁজুন',
  change: 'খোঁজ বদলান',
  overlap: 'পথ মেলে {{percent}}%',
  walk: 'হাঁটা {{distance}}',
  noneTitle: 'আপনার পথে কোনো রাইড নেই',
  noneHint: 'এখনো কেউ রাইড দেননি। আপনি নিজেই দিতে পারেন, অথবা আমরা খেয়াল রাখতে পারি।',
  offerRoute: 'এই পথে রাইড দিন',
  tellMe: 'রাইড এলে আমাকে জানান',
};

export const alerts: typeof en.alerts = {
  title: 'রাইড অ্যালার্ট',
  set: 'এই সময়ের মধ্যে এই পথে রাইড এলে আপনাকে জানাব।',
  see: 'আমার অ্যালার্ট দেখুন',
  intro: 'সময় পার হলে অ্যালার্ট নিজেই বন্ধ হয়ে যায়। সর্বোচ্চ ১০টি রাখা যায়।',
  remove: 'অ্যালার্ট মুছুন',
  noneTitle: 'কোনো অ্যালার্ট নেই',
  noneHint: 'খুঁজে রাইড না পেলে, নতুন রাইড আসামাত্র আমরা আপনাকে জানাতে পারি।',
};

export const refusals: typeof en.refusals = {
  window_backwards: 'শেষের সময় শুরুর সময়ের পরে হতে হবে।',
  window_too_long: 'একবারে সর্বোচ্চ ২৪ ঘণ্টার রাইড খোঁজা যায়।',
  window_passed: 'সেই সময় পার হয়ে গেছে। পরের কোনো সময় বাছুন।',
  window_too_far: 'রাইড সর্বোচ্চ ৩০ দিন আগে দেওয়া হয়।',
  too_many_alerts: 'আপনার ১০টি অ্যালার্ট হয়ে গেছে। আগে একটি মুছুন।',
};
