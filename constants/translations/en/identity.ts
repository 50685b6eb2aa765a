export const welcome = {
  promise: 'Share the ride. Pay only for your stretch.',
  carryOn: 'Continue in English',
};

export const signIn = {
  sms: '{{code}} is your Pothmil code. Never share it.',
};

export const refusals = {
  phone_invalid:
    'Enter a mobile number with 11 digits, like 01812345678. A landline can’t get SMS.',
  code_malformed: 'The code has 6 digits.',
  code_wrong: 'That code is wrong. Tries left: {{attemptsLeft}}.',
  code_expired: 'That code no longer works. Ask for a new one.',
  code_locked: 'Three wrong codes. This number is locked for 10 minutes.',
  code_too_soon: 'We have just sent a code. Wait a minute before asking again.',
  code_daily_limit: 'This number has had 10 codes today. Try again tomorrow.',
  sms_failed: 'We couldn’t send the SMS. Please try again.',
};
