export const settings = {
  rating_one: '{{average}} from {{count}} rating',
  rating_other: '{{average}} from {{count}} ratings',
  noRating: 'No ratings yet',
  groups: {
    profile: 'Profile',
    safety: 'Safety',
    rides: 'Rides and money',
    app: 'App',
    account: 'Account',
  },
  name: 'Name',
  language: 'Language',
  contactCount_one: '{{count}} person',
  contactCount_other: '{{count}} people',
  contactNeeded: 'Needed before you ride',
  blocked: 'Blocked riders',
  savedPlaces: 'Saved places',
  alerts: 'Ride alerts',
  wallet: 'Wallet number',
  noWallet: 'To be paid by bKash, Nagad or Rocket',
  subscription: 'Subscription',
  subscribedUntil: 'Active until {{at, date}}',
  notifications: 'Notifications',
  callSupport: 'Call Pothmil support',
  notificationsHint: 'Your phone must also allow Pothmil to notify you.',
  choices: {
    rides: { title: 'Ride news', detail: 'Requests, answers, payments and alerts' },
    reminders: { title: 'Reminders', detail: '30 minutes before you leave' },
    account: { title: 'Account news', detail: 'The result of your selfie' },
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutConfirm: 'Yes, sign out',
  signOutMessage:
    'SOS, reminders and your live location stop here. You will need an SMS code to sign in again.',
};

export const gender = {
  title: 'Gender',
  notGiven: 'Optional, for women-only rides',
  selfDeclared: '{{gender}} (self-declared)',
  about:
    'This is optional. Only riders who tell us that they are women can offer, find or join women-only rides.',
  unchecked: 'Gender is self-declared. Pothmil doesn’t check it against any ID.',
  once: 'You can set it once. After that, only a Pothmil operator can change it.',
  fixed: 'Only a Pothmil operator can change it.',
  names: { woman: 'Woman', man: 'Man', other: 'Another gender' },
};

export const deleteAccount = {
  title: 'Delete account',
  goesTitle: 'What goes',
  goes: 'Your name, number, selfie, contacts, saved places, alerts, messages and ratings.',
  ridesTitle: 'Your upcoming rides',
  rides: 'Rides you host are cancelled and your seats are given up. The other riders are told.',
  staysTitle: 'What stays',
  stays:
    'Finished rides keep their amounts, without your name. An open SOS or report is kept for operators until it is closed, and a suspension stays with your number.',
  owes: 'You still owe ৳{{amount}}. Please pay it first.',
  owed: 'Riders still owe you ৳{{amount}}. You won’t be able to collect it here.',
  seeShares: 'See open shares',
  subscribed:
    'You will lose your subscription. Cancel it in your app store too, or the store will keep charging you.',
  start: 'Delete my account',
  confirmTitle: 'Delete it for good?',
  confirmMessage: 'This can’t be undone.',
  confirm: 'Yes, delete it',
};
