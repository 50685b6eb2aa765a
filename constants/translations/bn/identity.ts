import type * as en from '../en/identity';

export * from './legal';
export * from './settings';

export const welcome: typeof en.welcome = {
  promise: 'একই পথে একসাথে। যতটুকু যাবেন, ততটুকুরই ভাড়া।',
  carryOn: 'বাংলায় ব্যবহার করুন',
};

export const signIn: typeof en.signIn = {
  sms: '{{code}} আপনার পথমিল কোড। কাউকে বলবেন না।',
  phoneQuestion: 'আপনার মোবাইল নম্বর কত?',
  phoneReason: 'এসএমএসে একটি কোড পাঠাব। অন্য যাত্রীরা আপনার নম্বর দেখবেন না।',
  phoneLabel: 'মোবাইল নম্বর',
  phoneExample: '০১XXXXXXXXX',
  sendCode: 'কোড পাঠান',
  agreement: 'এগিয়ে গেলে আপনি এগুলো মেনে নিচ্ছেন:',
  codeQuestion: 'কোডটি কত?',
  codeReason: '{{phone}} নম্বরে এসএমএসে পাঠানো ৬ সংখ্যার কোডটি লিখুন।',
  codeLabel: '৬ সংখ্যার কোড',
  resend: 'নতুন কোড পাঠান',
  resendIn: '{{countdown}} পরে নতুন কোড নিতে পারবেন',
  resent: 'নতুন কোড পাঠানো হয়েছে।',
  lockedTitle: 'একটু অপেক্ষা করুন',
  otherNumber: 'অন্য নম্বর দিন',
  lockedFor: '{{countdown}} পরে চেষ্টা করুন',
  unlocked: 'লক খুলে গেছে। এবার নতুন কোড নিন।',
};

export const signUp: typeof en.signUp = {
  nameQuestion: 'আপনার নাম কী?',
  nameReason: 'যাঁদের সাথে যাবেন, তাঁরা এই নাম দেখবেন।',
  nameLabel: 'আপনার নাম',
  contactQuestion: 'বিপদে কাকে জানাব?',
  contactReason: 'আপনি SOS চাপলে তিনি এসএমএস পাবেন। প্রথম রাইডের আগে একজন লাগবে।',
  contactLater: 'পরে যোগ করব',
};

export const selfie: typeof en.selfie = {
  question: 'একটি সেলফি তুলুন',
  newQuestion: 'আপনার সেলফি',
  reason: 'এটা দিয়েই আপনাকে যাচাই করা হয়। অন্য যাত্রীরা ছবিটি দেখবেন না।',
  advice: 'আলোর দিকে মুখ করুন। ছবিতে শুধু আপনি থাকবেন।',
  preview: 'আপনার তোলা সেলফি',
  take: 'ক্যামেরা খুলুন',
  retake: 'আবার তুলুন',
  send: 'এটাই পাঠান',
  sendToOperator: 'তবুও পাঠান',
  operatorHint: 'আলো কম, বা মুখ ঢাকা? পথমিলের একজন অপারেটর ছবিটি দেখে দিতে পারেন।',
  cameraDenied: 'ক্যামেরার অনুমতি নেই',
  faults: {
    no_face: 'মুখ দেখা যাচ্ছে না। ভালো আলোতে গিয়ে আবার তুলুন।',
    several_faces: 'ছবিতে একজনের বেশি মানুষ আছেন। শুধু নিজের ছবি তুলুন।',
  },
};

export const verification: typeof en.verification = {
  verifiedTitle: 'আপনার যাচাই হয়ে গেছে',
  meaning: 'যাচাই মানে মোবাইল নম্বর আর সেলফি দেখা হয়েছে। পরিচয়পত্র দেখা হয় না।',
  pendingTitle: 'যাচাই চলছে',
  pendingMessage: 'আপনার সেলফি দেখা হচ্ছে। যাচাই হলেই রাইড দিতে বা রাইডে উঠতে পারবেন।',
  rejectedTitle: 'সেলফি বাতিল হয়েছে',
  newSelfie: 'নতুন সেলফি তুলুন',
  suspendedTitle: 'আপনার অ্যাকাউন্ট স্থগিত',
  suspendedMessage: 'রাইড দিতে বা রাইডে উঠতে পারবেন না। চলতি রাইড শেষ করা আর SOS ব্যবহার করা যাবে।',
  reasons: {
    no_face: 'ছবিতে আপনার মুখ দেখা যায়নি।',
    several_faces: 'ছবিতে একজনের বেশি মানুষ আছেন।',
    unclear: 'ছবিটি অন্ধকার বা ঝাপসা।',
    not_a_selfie: 'এটা আপনার নিজের তোলা সেলফি বলে মনে হয়নি।',
  },
  states: {
    verified: 'যাচাই করা',
    pending: 'যাচাই চলছে',
    rejected: 'নতুন সেলফি লাগবে',
    suspended: 'স্থগিত',
  },
};

export const contacts: typeof en.contacts = {
  title: 'জরুরি কন্টাক্ট',
  about: 'SOS চাপলে এখানকার সবাই এসএমএস পাবেন। পাঁচজন পর্যন্ত রাখা যায়।',
  noneTitle: 'এখনো কেউ নেই',
  noneHint: 'এমন কারও নম্বর দিন, যিনি ফোন ধরবেন। প্রথম রাইডের আগে একজন লাগবে।',
  add: 'কন্টাক্ট যোগ করুন',
  edit: 'কন্টাক্ট বদলান',
  editNamed: 'কন্টাক্ট বদলান: {{name}}',
  removeNamed: 'কন্টাক্ট মুছুন: {{name}}',
  nameLabel: 'তাঁর নাম',
  phoneLabel: 'তাঁর মোবাইল নম্বর',
  trusted: 'বিশ্বস্ত কন্টাক্ট',
  trustedHint: 'এই একজনকে এক চাপেই ট্রিপের লিংক পাঠাতে পারবেন।',
  removeTitle: '{{name}}-কে বাদ দেবেন?',
  removeMessage: 'তিনি আর আপনার SOS পাবেন না।',
  removeLastMessage:
    'ইনিই আপনার একমাত্র কন্টাক্ট। আরেকজনকে যোগ না করা পর্যন্ত SOS-এর এসএমএস কেউ পাবেন না, আর আপনি রাইড দিতে বা রাইডে উঠতে পারবেন না।',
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
  name_length: '২ থেকে ৪০ অক্ষরের মধ্যে নাম লিখুন।',
  camera_denied:
    'যাচাইয়ের সেলফি তুলতে ক্যামেরা লাগবে। ফোনের সেটিংস থেকে পথমিলকে অনুমতি দিন। পুরোনো অ্যান্ড্রয়েডে স্টোরেজের অনুমতিও লাগে।',
  camera_failed: 'ক্যামেরা থেকে ছবি পাওয়া যায়নি। আবার চেষ্টা করুন।',
  selfie_not_jpeg: 'এটা JPEG ছবি হিসেবে খোলা যায়নি। আরেকটি তুলুন।',
  selfie_too_large: 'ছবিটি ৬৪০ পিক্সেল বা ২০০ কেবির চেয়ে বড়। আরেকটি তুলুন।',
  contact_name_length: '৪০ অক্ষরের মধ্যে তাঁর নাম লিখুন।',
  contact_own_number: 'এটা আপনার নিজের নম্বর। অন্য কারও নম্বর দিন।',
  contact_duplicate: 'এই নম্বরটি আপনার কন্টাক্টে আগে থেকেই আছে।',
  contacts_full: 'পাঁচজন হয়ে গেছে। নতুন কাউকে যোগ করতে একজনকে বাদ দিন।',
  gender_already_declared: 'আপনি আগেই জেন্ডার জানিয়েছেন। এটা শুধু অপারেটর বদলাতে পারেন।',
};
