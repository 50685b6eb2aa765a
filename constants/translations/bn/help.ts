import type * as en from '../en/help';

export const help: typeof en.help = {
  intro: 'সব উত্তর ইন্টারনেট ছাড়াও পড়া যায়।',
  topics: {
    rides: { title: 'রাইড ও পথের মিল', detail: 'রাইড খোঁজা, দেওয়া, প্রতিদিনের যাতায়াত' },
    fares: { title: 'ভাড়া ও ওয়ালেট', detail: 'আপনার ভাগ, ক্যাশ, অনলাইন পেমেন্ট' },
    safety: { title: 'নিরাপত্তা ও সাপোর্ট', detail: 'SOS, ট্রিপ শেয়ার, আপনার অ্যাকাউন্ট' },
    guides: { title: 'গাইড', detail: 'কোন কাজ কীভাবে করবেন, ধাপে ধাপে' },
  },
  questions: 'যা অনেকেই জানতে চান',
  steps: 'ধাপে ধাপে',
  videos: 'ভিডিও দেখে শিখুন',
  comingSoon: 'শিগগিরই আসছে',
  subscriptionDetail: 'বিজ্ঞাপন নেই, আরও আগে রাইড দেওয়া যায়',
};
