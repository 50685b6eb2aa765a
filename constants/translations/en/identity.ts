export * from './legal';
export * from './settings';

export const welcome = {
  promise: 'Share the ride. Pay only for your stretch.',
  carryOn: 'Continue in English',
};

export const signIn = {
  sms: '{{code}} is your Pothmil code. Never share it.',
  phoneQuestion: 'What is your mobile number?',
  phoneReason: 'We will text you a code. Other riders never see your number.',
  phoneLabel: 'Mobile number',
  phoneExample: '01XXXXXXXXX',
  sendCode: 'Send code',
  agreement: 'By continuing you accept these:',
  codeQuestion: 'What is the code?',
  codeReason: 'Enter the 6 digits from the SMS to {{phone}}.',
  codeLabel: '6-digit code',
  resend: 'Send a new code',
  resendIn: 'New code in {{countdown}}',
  resent: 'A new code is on its way.',
  lockedTitle: 'Please wait a little',
  otherNumber: 'Use another number',
  lockedFor: 'Try again in {{countdown}}',
  unlocked: 'The lock has ended. Ask for a new code.',
};

export const signUp = {
  nameQuestion: 'What is your name?',
  nameReason: 'The people you ride with will see it.',
  nameLabel: 'Your name',
  contactQuestion: 'Who should we alert in an emergency?',
  contactReason: 'They get an SMS if you use SOS. You need one before your first ride.',
  contactLater: 'Add later',
};

export const selfie = {
  question: 'Take a selfie',
  newQuestion: 'Your selfie',
  reason: 'It earns your verified badge. Other riders never see it.',
  advice: 'Face the light, with only you in the picture.',
  preview: 'The selfie you took',
  take: 'Open camera',
  retake: 'Take another',
  send: 'Use this selfie',
  sendToOperator: 'Send anyway',
  operatorHint: 'Poor light, or a face covering? A person at Pothmil can look at it instead.',
  cameraDenied: 'The camera is off',
  faults: {
    no_face: 'We can’t see a face. Move to better light and try again.',
    several_faces: 'There is more than one face. Take one of you alone.',
  },
};

export const verification = {
  verifiedTitle: 'You are verified',
  meaning: 'Verified means that a phone number and a selfie were checked. It is not an ID check.',
  pendingTitle: 'Verification pending',
  pendingMessage: 'We are checking your selfie. You can offer or join a ride once it is approved.',
  rejectedTitle: 'Your selfie wasn’t accepted',
  newSelfie: 'Take a new selfie',
  suspendedTitle: 'Your account is suspended',
  suspendedMessage:
    'You can’t offer or join rides. You can still finish a ride under way and use SOS.',
  reasons: {
    no_face: 'We couldn’t see your face.',
    several_faces: 'It shows more than one person.',
    unclear: 'It is too dark or blurred.',
    not_a_selfie: 'It doesn’t look like a photo that you took of yourself.',
  },
  states: {
    verified: 'Verified',
    pending: 'Being checked',
    rejected: 'New selfie needed',
    suspended: 'Suspended',
  },
};

export const contacts = {
  title: 'Emergency contacts',
  about: 'SOS sends an SMS to everyone here. You can have up to five.',
  noneTitle: 'No contacts yet',
  noneHint: 'Add someone who would pick up the phone. You need one before your first ride.',
  add: 'Add a contact',
  edit: 'Edit contact',
  editNamed: 'Edit {{name}}',
  removeNamed: 'Remove {{name}}',
  nameLabel: 'Their name',
  phoneLabel: 'Their mobile number',
  trusted: 'Trusted contact',
  trustedHint: 'The one person you can send a live trip to in one tap.',
  removeTitle: 'Remove {{name}}?',
  removeMessage: 'They will no longer get your SOS.',
  removeLastMessage:
    'This is your only contact. Until you add another, SOS has nobody to text and you can’t offer or join a ride.',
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
  name_length: 'Enter a name of 2 to 40 letters.',
  camera_denied:
    'Pothmil needs the camera for the selfie that verifies you. Allow it in your phone’s settings. An older Android needs storage too.',
  camera_failed: 'The camera didn’t take a photo. Please try again.',
  selfie_not_jpeg: 'We couldn’t read that as a JPEG photo. Please take another.',
  selfie_too_large: 'That photo is over 640 pixels or 200 KB. Please take another.',
  contact_name_length: 'Enter their name, in up to 40 letters.',
  contact_own_number: 'That is your own number. Enter someone else’s.',
  contact_duplicate: 'That number is already one of your contacts.',
  contacts_full: 'You have five contacts. Remove one to add another.',
  gender_already_declared: 'You have already told us your gender. Only an operator can change it.',
};
