export const find = {
  title: 'Find a ride',
  nowHint: 'Rides that leave within 30 minutes of now.',
  from: 'Leaving after',
  to: 'Leaving before',
  womenOnlyHint: 'Leave out rides that are open to everyone.',
  search: 'Search',
  resultsTitle: 'Going your way',
  refresh: 'Search again',
  change: 'Change search',
  overlap: '{{percent}}% overlap',
  walk: '{{distance}} walk',
  noneTitle: 'No rides on your route',
  noneHint: 'Nobody has posted one yet. Offer it yourself, or we can watch for you.',
  noneSuits: 'None of these suits you?',
  offerRoute: 'Offer this route',
  tellMe: 'Tell me when one appears',
};

export const alerts = {
  title: 'Ride alerts',
  set: 'We’ll tell you when a ride appears on this route in this time. If Pothmil is closed, the notice waits behind the bell on Home.',
  see: 'See my alerts',
  intro: 'Each alert ends with its time window. You can have up to 10.',
  remove: 'Remove alert',
  noneTitle: 'No alerts',
  noneHint: 'When a search finds nothing, we can tell you as soon as a ride appears.',
};

export const refusals = {
  window_backwards: 'The end time must be after the start time.',
  window_too_long: 'Search up to 24 hours at a time.',
  window_passed: 'That time has passed. Choose a later one.',
  window_too_far: 'Rides are posted at most 30 days ahead.',
  too_many_alerts: 'You already have 10 alerts. Remove one first.',
};
