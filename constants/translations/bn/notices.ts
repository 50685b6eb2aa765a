import type * as en from '../en/notices';

export const notices: typeof en.notices = {
  title: 'নোটিফিকেশন',
  unread: 'নোটিফিকেশন, নতুন আছে',
  new: 'নতুন',
  channel: 'রাইড',
  noneTitle: 'নতুন কিছু নেই',
  noneHint: 'আপনার রাইডের অনুরোধ, উত্তর আর রিমাইন্ডার এখানে আসবে।',
  cancelledSms: 'পথমিল: আপনার রাইড বাতিল ({{at, date}}, {{at, clock}})।',
  aboutRide: 'রাইড: {{at, date}}, {{at, clock}}',
  aboutAccount: 'আপনার পথমিল অ্যাকাউন্ট',
  kinds: {
    seat_requested: 'একজন আপনার রাইডে উঠতে চান',
    seat_accepted: 'আপনি আসন পেয়েছেন। আপনার ভাগ প্রায় {{amount}} টাকা',
    seat_declined: 'হোস্ট এবার আপনাকে নিতে পারছেন না',
    seat_withdrawn: 'একজন যাত্রী আপনার রাইডে আর যাচ্ছেন না',
    fare_raised: 'ভাড়া বেড়ে {{amount}} টাকা হওয়ায় আপনার অনুরোধ বাতিল হয়েছে',
    share_changed: 'আপনার ভাগ এখন {{amount}} টাকা',
    ride_started: 'আপনার রাইড শুরু হয়েছে',
    ride_cancelled: 'আপনার রাইড বাতিল হয়েছে',
    share_paid: 'একজন যাত্রী বলছেন তিনি {{amount}} টাকা দিয়েছেন। পেয়েছেন কি না জানান',
    payment_not_received: 'হোস্ট আপনার {{amount}} টাকা পাননি',
    ride_appeared: 'আপনার পথে একটি রাইড এসেছে',
    reminder: 'আপনার রাইড ৩০ মিনিট পরে ছাড়বে',
    selfie_verified: 'সেলফি যাচাই হয়েছে। এখন রাইডে যেতে পারবেন',
    selfie_rejected: 'সেলফি বাতিল হয়েছে। নতুন একটি তুলুন',
  },
};
