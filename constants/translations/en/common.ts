export const common = {
  appName: 'Pothmil',
  tabs: {
    home: 'Home',
    history: 'History',
    help: 'Help',
    settings: 'Settings',
  },
  back: 'Back',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  save: 'Save',
  edit: 'Edit',
  remove: 'Remove',
  notNow: 'Not now',
  retry: 'Retry',
  copy: 'Copy',
  copied: 'Copied',
  showMore: 'Show more',
  openSettings: 'Open settings',
  you: 'You',
  formerRider: 'Former rider',
  stepOf: 'Step {{step}} of {{total}}',
  loading: 'Loading',
  updating: 'Updating…',
  lastKnown: 'No internet. This is the last we saw.',
  loadFailed: 'This didn’t load',
  offline: 'Offline',
  offlineTitle: 'No internet',
  offlineHint: 'This will load as soon as you are back online.',
};

export const units = {
  taka: '৳{{amount}}',
  metres: '{{metres}} m',
  kilometres: '{{kilometres}} km',
  seats_one: '{{count}} seat',
  seats_other: '{{count}} seats',
  clock: '{{at, clock}}',
  yesterday: 'Yesterday, {{at, clock}}',
  today: 'Today, {{at, clock}}',
  tomorrow: 'Tomorrow, {{at, clock}}',
  dateAndTime: '{{at, date}}, {{at, clock}}',
};

export const vehicles = {
  cng: 'CNG',
  car: 'Car',
  taxi: 'Taxi',
  rickshaw: 'Rickshaw',
};

export const refusals = {
  bad_request: 'Something in that isn’t right. Check it and try again.',
  signed_out: 'You are signed out. Please sign in again.',
  suspended: 'Your account is suspended, so you can’t do this.',
  not_operator: 'Only Pothmil’s operators can do this.',
  not_allowed: 'You don’t have access to this.',
  too_many_requests: 'Too many tries today. Please try again tomorrow.',
  unreachable: 'We couldn’t reach Pothmil. Check your internet and try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
};
