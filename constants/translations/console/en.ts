export const shell = {
  title: 'Pothmil console',
  titleWithSos: '({{open}}) SOS · Pothmil console',
  notUpdating: 'Not updating',
  pages: 'Pages',
  waiting: 'waiting',
  signOut: 'Sign out',
  refresh: 'Refresh',
  cancel: 'Cancel',
  stale: 'This is the last we saw, and may be out of date.',
  turnedAwayTitle: 'This console is for operators',
  turnedAwayHint:
    'Your account has no access. To share a ride, use the Pothmil app. If you work at Pothmil, ask for the operator role.',
  unnamed: 'No name yet',
  call: 'Call {{phone}}',
};

export const signIn = {
  title: 'Operator sign-in',
  hint: 'We’ll send a 6-digit code by SMS.',
  phone: 'Mobile number',
  send: 'Send the code',
  codeTitle: 'Enter the code',
  sentTo: 'We sent it to {{phone}}.',
  code: '6-digit code',
  submit: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  changeNumber: 'Change the number',
};

export const status = { open: 'Open', acknowledged: 'Acknowledged', closed: 'Closed' };

export const sos = {
  tab: 'SOS',
  title: 'SOS log',
  hint: 'Open cases come first. The log refreshes itself every {{seconds}} seconds.',
  noneTitle: 'No SOS has been raised',
  noneHint: 'Keep the console open. A new SOS appears here and in the tab’s title.',
  safe: 'Said “I’m safe” on {{at, date}} at {{at, clock}}',
  notSafe: 'Has not said “I’m safe”',
  late: 'Reached us late, on {{at, date}} at {{at, clock}}',
  position: 'Location when raised',
  oldPosition: 'Old location: {{at, date}}, {{at, clock}}',
  atPlace: 'At {{place}}',
  metresFrom: '{{metres}} m from {{place}}',
  kilometresFrom: '{{kilometres}} km from {{place}}',
  noPosition: 'The phone had no location.',
  map: 'Open the map',
  vehicle: 'Vehicle',
  contacts: 'Emergency contacts',
  noContacts: 'No contact was saved.',
  sms: { sent: 'SMS sent', failed: 'SMS not sent', unknown: 'SMS not confirmed' },
  coRiders: 'On the same ride',
  noCoRiders: 'Nobody else.',
  host: 'Host',
  notes: 'Notes',
  formerOperator: 'Former operator',
  note: 'What you did or learned',
  addNote: 'Add note',
  acknowledge: 'Acknowledge',
  close: 'Close case',
  closeQuestion: 'Close this SOS?',
  closeWarning:
    'Close it only when you know that the rider is safe. It can’t be reopened. A note that you have typed is saved first.',
};

export const selfies = {
  tab: 'Selfies',
  title: 'Selfies to review',
  hint: 'The automatic check couldn’t pass these. Whoever has waited longest comes first.',
  noneTitle: 'No selfie is waiting',
  noneHint: 'A selfie comes here when the automatic check can’t find one clear face.',
  photo: 'Selfie of {{name}}',
  checks: {
    one_face: 'Check: one face',
    no_face: 'Check: no face found',
    several_faces: 'Check: several faces',
    unclear: 'Check: face unclear',
    not_checked: 'Check: no result',
  },
  approve: 'Approve',
  reject: 'Reject',
  reason: 'Why is it rejected?',
  reasons: {
    no_face: 'No face is visible',
    several_faces: 'More than one person',
    unclear: 'Too dark or blurred',
    not_a_selfie: 'Not a real selfie',
  },
  note: 'Note for the rider (optional)',
  noteHint: 'The rider reads these exact words.',
  confirmReject: 'Reject selfie',
};

export const reports = {
  tab: 'Reports',
  title: 'Reports',
  hint: 'What riders have told us about each other. Open reports come first.',
  noneTitle: 'No reports',
  noneHint: 'A report appears here when a rider sends one from a ride.',
  reported: 'About',
  reporter: 'Reported by',
  details: 'In their words',
  message: 'The reported message',
  close: 'Close report',
  closeQuestion: 'Close this report?',
  closeWarning:
    'It can’t be reopened. Anyone in it who has deleted their account is forgotten, so suspend first if you mean to.',
};

export const suspension = {
  suspended: 'Suspended',
  suspend: 'Suspend',
  suspendQuestion: 'Suspend {{who}}?',
  suspendWarning:
    'Their upcoming rides are cancelled and their seats withdrawn. The number stays suspended even if they delete the account and sign up again.',
  restore: 'Restore',
  restoreQuestion: 'Restore {{who}}?',
  restoreWarning: 'They can post and join rides again. Cancelled rides don’t come back.',
};

export const riders = {
  tab: 'Riders',
  title: 'Find a rider',
  hint: 'Look a number up to suspend it, restore it, or correct its rider’s gender.',
  phone: 'Rider’s mobile number',
  find: 'Find',
  noAccount: 'No account uses this number',
  verification: { pending: 'Not verified yet', verified: 'Verified', rejected: 'Selfie rejected' },
  rating_one: '★ {{average}} from {{count}} rating',
  rating_other: '★ {{average}} from {{count}} ratings',
  noRatings: 'No ratings yet',
  gender: 'Gender (self-declared)',
  genders: { woman: 'Woman', man: 'Man', other: 'Other', none: 'Not given' },
  changeGender: 'Change gender',
  genderQuestion: 'Change the gender to “{{gender}}”?',
  gainsWomenOnly: 'This rider will be able to find, post and join women-only rides.',
  losesWomenOnly:
    'This rider leaves every upcoming women-only ride, and any that they host is cancelled.',
  mayDeclareAgain:
    'This rider leaves every upcoming women-only ride, and can declare any gender once more in the app.',
  genderChanged: 'The gender is changed.',
};
