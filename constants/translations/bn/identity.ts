import type * as en from '../en/identity';

export const welcome: typeof en.welcome = {
  promise: 'একই পথে একসাথে। যতটুকু যাবেন, ততটুকুরই ভাড়া।',
  carryOn: 'বাংলায় শুরু করুন',
};

export const signIn: typeof en.signIn = {
  sms: '{{code}} আপনার পথমিল কোড। কাউকে বলবেন না।',
};

export const refusals: typeof en.refusals = {
  phone_invalid: '১১ সংখ্যার মোবাইল নম্বর দিন, যেমন ০১৮১২৩৪৫৬৭৮। ল্যান্ডফোনে এসএমএস যায় না।',
  code_malformed: 'কোডটি ৬ সংখ্যার।',
  code_wrong: 'কোড মেলেনি। আর {{attemptsLeft}} বার চেষ্টা করা যাবে।',
  code_expired: 'এই কোড আর চলবে না। নতুন কোড নিন।',
  code_locked: 'তিনবার ভুল কোড দেওয়ায় নম্বরটি ১০ মিনিটের জন্য লক হয়েছে।',
  code_too_soon: 'এইমাত্র কোড পাঠানো হয়েছে। এক মিনিট পরে আবার চাইতে পারবেন।',
  code_daily_limit: 'এই নম্বরে আজ ১০টি কোড গেছে। কাল আবার চেষ্টা করুন।',
  sms_failed: 'এসএমএস পাঠানো যায়নি। আবার চেষ্টা করুন।',
};
