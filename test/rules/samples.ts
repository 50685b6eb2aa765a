// A valid document of each kind, as it would be for a given owner.
// `filter` is how the app lists them, `edit` a change to try, and `stamp` what a client adds to a write.
import { serverTimestamp } from 'firebase/firestore';

import { paths } from '@/domain/paths';

import { RIDE, RIDE_UNDER_WAY, userOf } from './world';

export const user = (id) => ({ path: paths.user(id), data: userOf(id), edit: { locale: 'bn' } });

export const contact = (userId) => ({
  path: `${paths.contacts(userId)}/1`,
  data: { id: '1', userId, name: 'Ammu', phone: '+8801712345678', isTrusted: true },
});

export const savedPlace = (userId) => ({
  path: `${paths.savedPlaces(userId)}/home`,
  data: { id: 'home', name: '', label: 'Mirpur 10', lat: 23.8074, lng: 90.3682 },
});

export const block = (userId) => ({
  path: `${paths.blocks(userId)}/pest`,
  data: { riderIds: [userId, 'pest'], name: 'Pest', createdAt: 1 },
});

export const notice = (userId) => ({
  path: `${paths.notices(userId)}/notice`,
  data: { userId, kind: 'share_changed', amount: 75, isRead: false },
  edit: { isRead: true },
});

export const rideSummary = (userId) => ({
  path: paths.rideSummary(userId, RIDE),
  data: { owes: 75 },
});

export const selfie = (userId) => ({
  path: paths.selfie(userId),
  data: { userId },
  filter: { userId },
});

export const ride = () => ({
  path: paths.ride(RIDE),
  data: RIDE_UNDER_WAY,
  filter: { hostId: 'host' },
});

export const seat = (riderId) => ({ path: paths.seat(RIDE, riderId), data: { riderId } });

export const meeting = () => ({ path: paths.meeting(RIDE), data: { plate: 'DHAKA 11' } });

export const message = (senderId) => ({
  path: `${paths.messages}/from-${senderId}`,
  data: { id: `from-${senderId}`, rideId: RIDE, senderId, body: 'On my way' },
  stamp: { sentAt: serverTimestamp() },
  filter: { rideId: RIDE },
});

export const ping = (userId) => ({
  path: paths.ping(RIDE, userId),
  data: { rideId: RIDE, userId, lat: 23.78, lng: 90.41, at: 1 },
  filter: { rideId: RIDE },
});

/** A document that only the server writes, and that names its owner in `ownerField`. */
export const serverMade =
  (collection, ownerField = 'userId') =>
  (id) => ({
    path: `${collection}/${id}`,
    data: { [ownerField]: id },
    filter: { [ownerField]: id },
  });

export const sosEvent = serverMade(paths.sosEvents, 'riderId');
export const rating = serverMade(paths.ratings, 'fromId');
export const alert = serverMade(paths.alerts);
export const helpArticle = serverMade(paths.helpArticles);
