import type * as en from '../en/crash';

export const crash: typeof en.crash = {
  title: 'এই পেজে একটা সমস্যা হয়েছে',
  hint: 'ভুলটা আমাদের। আপনার রাইড আর টাকার হিসাব যেমন ছিল তেমনই আছে।',
  goHome: 'হোমে ফিরুন',
};
