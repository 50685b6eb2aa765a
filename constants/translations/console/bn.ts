import type * as en from './en';

export const shell: typeof en.shell = {
  title: 'পথমিল কনসোল',
  titleWithSos: '({{open}}) SOS · পথমিল কনসোল',
  notUpdating: 'আপডেট হচ্ছে না',
  pages: 'পেজগুলো',
  waiting: 'অপেক্ষায়',
  signOut: 'সাইন আউট',
  refresh: 'রিফ্রেশ',
  cancel: 'এখন না',
  stale: 'আগের তথ্য দেখাচ্ছি, এর মধ্যে বদলে গিয়ে থাকতে পারে।',
  turnedAwayTitle: 'এই কনসোল অপারেটরদের জন্য',
  turnedAwayHint:
    'আপনার অ্যাকাউন্ট দিয়ে এখানে ঢোকার অনুমতি নেই। রাইডের জন্য পথমিল অ্যাপ ব্যবহার করুন। পথমিলে কাজ করলে অপারেটরের অনুমতি চেয়ে নিন।',
  unnamed: 'এখনো নাম দেননি',
  call: '{{phone}} নম্বরে কল করুন',
};

export const signIn: typeof en.signIn = {
  title: 'অপারেটর সাইন ইন',
  hint: 'এসএমএসে ৬ সংখ্যার একটি কোড পাঠাব।',
  phone: 'মোবাইল নম্বর',
  send: 'কোড পাঠান',
  codeTitle: 'কোডটি লিখুন',
  sentTo: '{{phone}} নম্বরে পাঠিয়েছি।',
  code: '৬ সংখ্যার কোড',
  submit: 'সাইন ইন করুন',
  resend: 'নতুন কোড পাঠান',
  resent: 'নতুন কোড পাঠানো হয়েছে।',
  changeNumber: 'নম্বর বদলান',
};

export const status: typeof en.status = {
  open: 'খোলা',
  acknowledged: 'দেখা হচ্ছে',
  closed: 'বন্ধ',
};

export const sos: typeof en.sos = {
  tab: 'SOS',
  title: 'SOS লগ',
  hint: 'খোলা কেসগুলো আগে। প্রতি {{seconds}} সেকেন্ডে নিজে থেকেই আপডেট হয়।',
  noneTitle: 'কোনো SOS আসেনি',
  noneHint: 'কনসোল খোলা রাখুন। নতুন SOS এলে এখানে আর ট্যাবের নামে দেখা যাবে।',
  safe: '“আমি নিরাপদ আছি” জানিয়েছেন: {{at, date}}, {{at, clock}}',
  notSafe: '“আমি নিরাপদ আছি” জানাননি',
  late: 'দেরিতে পৌঁছেছে: {{at, date}}, {{at, clock}}',
  position: 'SOS পাঠানোর সময়ের লোকেশন',
  oldPosition: 'পুরোনো লোকেশন: {{at, date}}, {{at, clock}}',
  atPlace: '{{place}}',
  metresFrom: '{{place}} থেকে {{metres}} মিটার',
  kilometresFrom: '{{place}} থেকে {{kilometres}} কিমি',
  noPosition: 'ফোনে লোকেশন পাওয়া যায়নি।',
  map: 'ম্যাপে দেখুন',
  vehicle: 'যানবাহন',
  contacts: 'জরুরি কন্টাক্ট',
  noContacts: 'কোনো কন্টাক্ট সেভ করা ছিল না।',
  sms: { sent: 'এসএমএস গেছে', failed: 'এসএমএস যায়নি', unknown: 'এসএমএস নিশ্চিত নয়' },
  coRiders: 'একই রাইডে',
  noCoRiders: 'আর কেউ নেই।',
  host: 'হোস্ট',
  notes: 'নোট',
  formerOperator: 'সাবেক অপারেটর',
  note: 'কী করলেন বা জানলেন',
  addNote: 'নোট যোগ করুন',
  acknowledge: 'দায়িত্ব নিন',
  close: 'কেস বন্ধ করুন',
  closeQuestion: 'এই SOS বন্ধ করবেন?',
  closeWarning:
    'যাত্রী নিরাপদ আছেন জেনে তবেই বন্ধ করুন। এটা আর খোলা যাবে না। কোনো নোট লিখে থাকলে সেটা আগে সেভ হবে।',
};

export const selfies: typeof en.selfies = {
  tab: 'সেলফি',
  title: 'সেলফি যাচাই',
  hint: 'এগুলো অটোমেটিক যাচাইয়ে পাস করেনি। যিনি সবচেয়ে বেশি অপেক্ষা করছেন, তিনি আগে।',
  noneTitle: 'কোনো সেলফি অপেক্ষায় নেই',
  noneHint: 'অটোমেটিক যাচাইয়ে একটি স্পষ্ট মুখ না পেলে সেলফিটি এখানে আসে।',
  photo: 'সেলফি: {{name}}',
  checks: {
    one_face: 'যাচাই: একটি মুখ',
    no_face: 'যাচাই: মুখ পাওয়া যায়নি',
    several_faces: 'যাচাই: একাধিক মুখ',
    unclear: 'যাচাই: মুখ অস্পষ্ট',
    not_checked: 'যাচাই: ফল আসেনি',
  },
  approve: 'অনুমোদন দিন',
  reject: 'বাতিল করুন',
  reason: 'কেন বাতিল করছেন?',
  reasons: {
    no_face: 'মুখ দেখা যাচ্ছে না',
    several_faces: 'একজনের বেশি মানুষ',
    unclear: 'খুব অন্ধকার বা ঝাপসা',
    not_a_selfie: 'আসল সেলফি নয়',
  },
  note: 'যাত্রীর জন্য নোট (না দিলেও চলবে)',
  noteHint: 'যেভাবে লিখবেন, যাত্রী সেভাবেই দেখবেন।',
  confirmReject: 'সেলফি বাতিল করুন',
};

export const reports: typeof en.reports = {
  tab: 'রিপোর্ট',
  title: 'রিপোর্ট',
  hint: 'যাত্রীরা একে অন্যের সম্পর্কে যা জানিয়েছেন। খোলা রিপোর্টগুলো আগে।',
  noneTitle: 'কোনো রিপোর্ট নেই',
  noneHint: 'কোনো যাত্রী রাইড থেকে রিপোর্ট করলে এখানে আসবে।',
  reported: 'যাঁর নামে রিপোর্ট',
  reporter: 'রিপোর্ট করেছেন',
  details: 'তাঁর নিজের কথায়',
  message: 'রিপোর্ট করা মেসেজ',
  close: 'রিপোর্ট বন্ধ করুন',
  closeQuestion: 'এই রিপোর্ট বন্ধ করবেন?',
  closeWarning:
    'এটা আর খোলা যাবে না। এতে থাকা কেউ অ্যাকাউন্ট মুছে থাকলে তাঁর তথ্যও মুছে যাবে, তাই স্থগিত করতে চাইলে আগে করুন।',
};

export const suspension: typeof en.suspension = {
  suspended: 'স্থগিত',
  suspend: 'স্থগিত করুন',
  suspendQuestion: '{{who}}: স্থগিত করবেন?',
  suspendWarning:
    'তাঁর সামনের সব রাইড আর আসন বাতিল হবে। অ্যাকাউন্ট মুছে আবার খুললেও নম্বরটি স্থগিত থাকবে।',
  restore: 'আবার চালু করুন',
  restoreQuestion: '{{who}}: আবার চালু করবেন?',
  restoreWarning: 'তিনি আবার রাইড দিতে ও রাইডে উঠতে পারবেন। বাতিল হওয়া রাইড ফিরে আসবে না।',
};

export const riders: typeof en.riders = {
  tab: 'যাত্রী',
  title: 'যাত্রী খুঁজুন',
  hint: 'নম্বর দিয়ে খুঁজে স্থগিত করুন, আবার চালু করুন, বা জেন্ডার ঠিক করুন।',
  phone: 'যাত্রীর মোবাইল নম্বর',
  find: 'খুঁজুন',
  noAccount: 'এই নম্বরে কোনো অ্যাকাউন্ট নেই',
  verification: {
    pending: 'এখনো যাচাই হয়নি',
    verified: 'যাচাই করা',
    rejected: 'সেলফি বাতিল',
  },
  rating_one: '★ {{average}}, {{count}}টি রেটিং',
  rating_other: '★ {{average}}, {{count}}টি রেটিং',
  noRatings: 'এখনো রেটিং নেই',
  gender: 'জেন্ডার (নিজে জানানো)',
  genders: { woman: 'নারী', man: 'পুরুষ', other: 'অন্য জেন্ডার', none: 'জানাননি' },
  changeGender: 'জেন্ডার বদলান',
  genderQuestion: 'জেন্ডার বদলে “{{gender}}” করবেন?',
  gainsWomenOnly: 'এই যাত্রী নারীদের রাইড খুঁজতে, দিতে ও তাতে উঠতে পারবেন।',
  losesWomenOnly:
    'এই যাত্রী সামনের সব নারীদের রাইড থেকে বাদ পড়বেন। তিনি হোস্ট হলে সেই রাইড বাতিল হবে।',
  mayDeclareAgain:
    'এই যাত্রী সামনের সব নারীদের রাইড থেকে বাদ পড়বেন, আর অ্যাপে আরেকবার নিজের জেন্ডার জানাতে পারবেন।',
  genderChanged: 'জেন্ডার বদলানো হয়েছে।',
};
