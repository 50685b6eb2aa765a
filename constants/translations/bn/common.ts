import type * as en from '../en/common';

export const common: typeof en.common = {
  appName: 'পথমিল',
  tabs: {
    home: 'হোম',
    history: 'হিস্ট্রি',
    help: 'সাহায্য',
    settings: 'সেটিংস',
  },
  back: 'পেছনে যান',
  close: 'বন্ধ করুন',
  continue: 'এগিয়ে যান',
  done: 'ঠিক আছে',
  save: 'সেভ করুন',
  remove: 'মুছে ফেলুন',
  discardTitle: 'যা লিখেছেন বাদ দেবেন?',
  discardMessage: 'এটা এখনো সেভ হয়নি।',
  discard: 'বাদ দিন',
  keepEditing: 'লিখতে থাকুন',
  notNow: 'এখন না',
  retry: 'আবার চেষ্টা করুন',
  copy: 'কপি করুন',
  copied: 'কপি হয়েছে',
  showMore: 'আরও দেখুন',
  openSettings: 'ফোনের সেটিংস খুলুন',
  you: 'আপনি',
  formerRider: 'সাবেক যাত্রী',
  stepOf: '{{total}} ধাপের মধ্যে {{step}} নম্বর',
  loading: 'লোড হচ্ছে',
  updating: 'আপডেট হচ্ছে…',
  lastKnown: 'ইন্টারনেট নেই। আগের তথ্য দেখাচ্ছি।',
  loadFailed: 'লোড করা যায়নি',
  offline: 'অফলাইন',
  offlineTitle: 'ইন্টারনেট নেই',
  offlineHint: 'ইন্টারনেট ফিরলেই এটা লোড হবে।',
};

export const units: typeof en.units = {
  // Beside Bangla digits the taka sign is easily read as the digit ৮, so Bangla uses the word.
  taka: '{{amount}} টাকা',
  metres: '{{metres}} মিটার',
  kilometres: '{{kilometres}} কিমি',
  seats_one: '{{count}}টি আসন',
  seats_other: '{{count}}টি আসন',
  clock: '{{at, clock}}',
  yesterday: 'গতকাল {{at, clock}}',
  today: 'আজ {{at, clock}}',
  tomorrow: 'আগামীকাল {{at, clock}}',
  dateAndTime: '{{at, date}}, {{at, clock}}',
};

export const vehicles: typeof en.vehicles = {
  cng: 'সিএনজি',
  car: 'গাড়ি',
  taxi: 'ট্যাক্সি',
  rickshaw: 'রিকশা',
};

export const refusals: typeof en.refusals = {
  bad_request: 'কোথাও একটা ভুল আছে। দেখে নিয়ে আবার চেষ্টা করুন।',
  signed_out: 'আপনি সাইন আউট হয়ে গেছেন। আবার সাইন ইন করুন।',
  suspended: 'আপনার অ্যাকাউন্ট স্থগিত আছে, তাই এটা করা যাবে না।',
  not_operator: 'এটা শুধু পথমিলের অপারেটররা করতে পারেন।',
  not_allowed: 'আপনার এটা দেখার বা করার অনুমতি নেই।',
  too_many_requests: 'আজ অনেকবার চেষ্টা হয়ে গেছে। কাল আবার চেষ্টা করুন।',
  unreachable: 'পথমিলে কানেক্ট করা যাচ্ছে না। ইন্টারনেট চেক করে আবার চেষ্টা করুন।',
  unexpected: 'আমাদের সিস্টেমে একটা সমস্যা হয়েছে। আবার চেষ্টা করুন।',
};
