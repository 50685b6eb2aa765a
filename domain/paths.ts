/** Where every document lives. docs/data.md says who may read and write each. */
export const paths = {
  users: 'users',
  user: (userId: string): string => `users/${userId}`,
  contacts: (userId: string): string => `users/${userId}/contacts`,
  savedPlaces: (userId: string): string => `users/${userId}/savedPlaces`,
  blocks: (userId: string): string => `users/${userId}/blocks`,
  notices: (userId: string): string => `users/${userId}/notices`,
  rideSummaries: (userId: string): string => `users/${userId}/rideSummaries`,
  rideSummary: (userId: string, rideId: string): string =>
    `users/${userId}/rideSummaries/${rideId}`,
  selfies: 'selfies',
  selfie: (userId: string): string => `selfies/${userId}`,

  rides: 'rides',
  ride: (rideId: string): string => `rides/${rideId}`,
  seats: (rideId: string): string => `rides/${rideId}/seats`,
  seat: (rideId: string, riderId: string): string => `rides/${rideId}/seats/${riderId}`,
  meeting: (rideId: string): string => `rides/${rideId}/meeting/details`,
  messages: 'messages',
  pings: 'pings',
  ping: (rideId: string, userId: string): string => `pings/${rideId}_${userId}`,
  ratings: 'ratings',
  alerts: 'alerts',
  sosEvents: 'sosEvents',
  helpArticles: 'helpArticles',

  // No client reads or writes these.
  listings: 'listings',
  tripShares: 'tripShares',
  sosCases: 'sosCases',
  reports: 'reports',
  roles: 'roles',
  signInCodes: 'signInCodes',
  rateLimits: 'rateLimits',
  suspendedNumbers: 'suspendedNumbers',
  purchases: 'purchases',
  transfers: 'transfers',
} as const;
