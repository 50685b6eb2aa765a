export const sos = {
  title: 'SOS',
  send: 'Send SOS',
  hold: 'Hold 2 seconds for SOS',
  keepHolding: 'Keep holding until the ring fills',
  open: 'Your SOS is on. Tap to open it',
  call: 'Call 999',
  textFromPhone: 'Text them from my phone',
  stage: {
    ready: {
      title: 'In danger?',
      hint: 'Hold the SOS button for 2 seconds to text your location to your emergency contacts. Nobody on the ride is told.',
    },
    sending: {
      title: 'Sending your SOS…',
      hint: 'Nobody on the ride is told. For police or an ambulance, call 999.',
    },
    sent: {
      title: 'SOS sent',
      hint: 'An SMS can be slow or go unread. For police or an ambulance, call 999.',
    },
    failed: {
      title: 'The SMS didn’t reach everyone',
      hint: 'Send it from your own phone. The message is already written.',
    },
    unconfirmed: {
      title: 'Send the SMS yourself',
      hint: 'We couldn’t confirm that your SOS went out. An SMS from your phone needs no internet.',
    },
    sendingSafe: {
      title: 'Telling them you are safe…',
      hint: 'We are texting the same contacts to say that you no longer need help.',
    },
    safe: {
      title: 'Glad you are safe',
      hint: 'We texted the same contacts to say so.',
    },
    safeUntold: {
      title: 'Tell them you are safe',
      hint: 'We couldn’t confirm that our SMS went out. Send it from your own phone.',
    },
  },
  contacts: 'Emergency contacts',
  noContacts: 'You have no emergency contact, so we can’t text anyone.',
  addContact: 'Add a contact',
  result: {
    sent: 'Sent',
    failed: 'Not sent',
  },
  tell999: 'What to tell 999',
  noPosition: 'Your phone couldn’t find your location.',
  safe: 'I’m safe',
  safeQuestion: 'Text your contacts that you no longer need help?',
  safeConfirm: 'Yes, tell them',
};

export const safetySms = {
  sos: 'SOS! {{where}} {{name}} needs help. {{at, clock}}, {{at, date}}. Call {{phone}} or 999. Pothmil',
  lateSos:
    'Delayed SOS: {{where}} {{name}} asked for help at {{at, clock}}, {{at, date}}. It has only now reached us. Call {{phone}}. Pothmil',
  oldPosition: '{{link}} (last known, {{at, clock}}, {{at, date}})',
  noPosition: 'Location unknown.',
  safe: '{{name}} says: I am safe now. Pothmil',
  tripLink: '{{url}} {{name}} is sharing a Pothmil trip with you.',
};

export const trip = {
  nextStop: 'Next stop',
  near: 'Near {{place}}',
  farFrom: '{{distance}} from {{place}}',
  justNow: 'Updated just now',
  minutesAgo_one: 'Updated {{count}} minute ago',
  minutesAgo_other: 'Updated {{count}} minutes ago',
  hoursAgo_one: 'Updated over {{count}} hour ago',
  hoursAgo_other: 'Updated over {{count}} hours ago',
  noPosition: 'No location yet',
  host: 'Host',
  vehicle: 'Vehicle',
};

export const liveTrip = {
  title: 'Live trip',
  details: 'Ride details',
  dropped: 'I’ve been dropped',
  dropTitle: 'Have you got off?',
  dropMessage: 'Your location stops being shared. If you got off early, your share goes down.',
  dropConfirm: 'Yes, I’ve got off',
  ownPositionStale:
    'Your location isn’t getting through. Check that location and mobile data are on.',
  disclosureTitle: 'Your location on a ride',
  disclosure:
    'While you ride, Pothmil sends your location every 15 seconds, even when the app is closed or not in use. It is shown to the people riding with you and to anyone you send your trip link, and it sets the share of anyone who gets off early. It stops when you get off.',
  agree: 'Allow location',
  deniedTitle: 'Live trip needs your precise location',
  deniedReason:
    'Without it, your family can’t follow the trip and an SOS can’t say where you are. SOS still works.',
  offTitle: 'Your phone’s location is off',
  switchOn: 'Turn on location',
  serviceTitle: 'Pothmil live trip',
  serviceBody: 'Sharing your location until you get off.',
};

export const tripLink = {
  title: 'Share trip',
  intro: 'Anyone with the link sees where you are until you get off. They need no app.',
  text: 'Text it to {{names}}',
  texted: 'The link was sent by SMS.',
  notTexted: 'We couldn’t send the SMS. Send it from your own phone.',
  chooseTrusted: 'Choose a trusted contact',
  share: 'Send with another app',
  copy: 'Copy link',
  copied: 'The link is copied.',
  revoke: 'Turn off my links',
  revoked: 'Your links to this trip no longer work.',
};

export const tripPage = {
  title: 'Pothmil live trip',
  heading: '{{name}}’s trip',
  ended: 'Trip ended',
  endedHint: 'This link no longer shows anything. If you are worried, call the person who sent it.',
  phase: {
    waiting: 'The ride leaves at {{at, clock}}, {{at, date}}.',
    dropped: 'Got off at {{at, clock}}.',
    ended: 'The ride was ended at {{at, clock}}.',
    absent: 'No longer listed on this ride.',
  },
  sos: '{{name}} sent an SOS at {{at, clock}}',
  sosHint: 'Call them now. If there is no answer, call 999.',
  safe: 'After an SOS, {{name}} said “I’m safe” at {{at, clock}}.',
  openMap: 'Open in a map',
  route: 'Route',
  map: 'The route, drawn as straight lines between its stops',
  offline: 'This page can’t refresh. Check your internet.',
};

export const blocking = {
  menu: 'Block or report {{name}}',
  block: 'Block',
  blockHint: 'You won’t be matched again.',
  confirmTitle: 'Block {{name}}?',
  confirmMessage:
    'You won’t see each other’s rides, and they won’t be told. A seat that is already booked stays until one of you gives it up.',
  unblock: 'Unblock',
  unblockName: 'Unblock {{name}}',
  blockedHint: 'You have blocked this rider.',
  title: 'Blocked riders',
  noneTitle: 'You haven’t blocked anyone',
  noneHint: 'To block someone, open the ride and tap the three dots beside their name.',
};

export const reporting = {
  report: 'Report',
  reportHint: 'Tell Pothmil what happened.',
  title: 'Report {{name}}',
  intro: 'Only Pothmil’s operators see this. In danger right now? Call 999.',
  withMessage: 'The message goes with your report.',
  reason: 'What happened?',
  reasons: {
    harassment: 'Harassment',
    unsafe: 'Unsafe behaviour',
    payment: 'Payment',
    false_profile: 'False profile',
    other: 'Something else',
  },
  details: 'Details (optional)',
  send: 'Send report',
  sent: 'Thank you. An operator will read your report.',
};

export const refusals = {
  sos_closed: 'SOS is closed for this ride. Call 999.',
  not_on_ride: 'This is only for people on the ride.',
  link_revoked: 'That link was turned off. Try again for a new one.',
  no_trusted_contact: 'Choose a trusted contact first.',
  location_still_off: 'Location is still off. You can also turn it on in the phone’s settings.',
  no_sms_app: 'This phone’s SMS app didn’t open.',
  no_dialler: 'The dialler didn’t open. Dial the number yourself.',
  report_reason_missing: 'Choose what happened.',
  report_too_long: 'Use at most 1,000 characters.',
};
