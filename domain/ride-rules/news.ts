import { type Notice, type NoticeKind, rideNotice } from '../notice';
import type { Ride, RideState, Seat } from '../ride';
import { REMINDER_LEAD_MS } from '../schedule';
import type { Instant } from '../time';
import { sharesFare } from './allowed';
import { findSeat } from './seats';

type News = { userId: string; kind: NoticeKind; amount?: number };

/** `actorId` is null when the server made the change itself. */
type Occasion = { changeId: string; actorId: string | null; now: Instant };

function newsOfStatus(before: Ride, after: Ride, seat: Seat): News[] {
  const { hostId } = after;
  const { riderId } = seat;
  switch (seat.status) {
    case 'requested':
      return [{ userId: hostId, kind: 'seat_requested' }];
    case 'accepted':
      return [{ userId: riderId, kind: 'seat_accepted', amount: seat.shareAmount }];
    case 'declined':
      return [{ userId: riderId, kind: 'seat_declined' }];
    case 'withdrawn':
      if (after.status === 'cancelled') return [{ userId: riderId, kind: 'ride_cancelled' }];
      if (after.fareTotal > before.fareTotal) {
        return [{ userId: riderId, kind: 'fare_raised', amount: after.fareTotal }];
      }
      if (!before.memberIds.includes(riderId)) return [{ userId: hostId, kind: 'seat_withdrawn' }];
      // The server can take a seat away too, and its rider must not be left waiting at the kerb.
      return [
        { userId: hostId, kind: 'seat_withdrawn' },
        { userId: riderId, kind: 'ride_cancelled' },
      ];
    default:
      return [];
  }
}

function newsOfMoney(ride: Ride, before: Seat, after: Seat): News[] {
  const amount = after.shareAmount;
  if (before.paymentStatus === 'unpaid' && after.paymentStatus === 'paid') {
    return [{ userId: ride.hostId, kind: 'share_paid', amount }];
  }
  if (before.paymentStatus === 'paid' && after.paymentStatus === 'unpaid') {
    return [{ userId: after.riderId, kind: 'payment_not_received', amount }];
  }
  if (sharesFare(before.status) && sharesFare(after.status) && before.shareAmount !== amount) {
    return [{ userId: after.riderId, kind: 'share_changed', amount }];
  }
  return [];
}

function newsOfRide(before: Ride, after: Ride): News[] {
  if (before.startedAt === null && after.startedAt !== null) {
    return after.memberIds.map((userId) => ({ userId, kind: 'ride_started' }));
  }
  if (before.status !== 'cancelled' && after.status === 'cancelled') {
    return [{ userId: after.hostId, kind: 'ride_cancelled' }];
  }
  // Before the start, the host hears of the withdrawal that changed the share instead.
  if (before.status === 'in_progress' && before.hostShare !== after.hostShare) {
    return [{ userId: after.hostId, kind: 'share_changed', amount: after.hostShare }];
  }
  return [];
}

/** What a change means to everyone but the person who made it. A repeated action changes nothing, so it tells nobody. */
export function noticesOfChange(
  before: RideState,
  after: RideState,
  { changeId, actorId, now }: Occasion,
): Notice[] {
  const news = newsOfRide(before.ride, after.ride);
  for (const seat of after.seats) {
    const earlier = findSeat(before, seat.riderId);
    if (earlier?.status !== seat.status) news.push(...newsOfStatus(before.ride, after.ride, seat));
    if (earlier) news.push(...newsOfMoney(after.ride, earlier, seat));
  }

  return news
    .filter(({ userId }) => userId !== actorId)
    .map((item) => rideNotice(after.ride, { ...item, dueAt: now }, changeId));
}

/** The reminders that should be waiting for this ride: one for each member, unless it is cancelled. */
export function remindersOf(ride: Ride): Notice[] {
  if (ride.status === 'cancelled') return [];
  const dueAt = ride.departAt - REMINDER_LEAD_MS;
  return ride.memberIds.map((userId) => rideNotice(ride, { userId, kind: 'reminder', dueAt }));
}
