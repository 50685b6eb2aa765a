// Asking for, granting and giving up a seat. Each rule returns the state unchanged when repeated.
import type { Stretch } from '../point';
import { Refusal } from '../refusal';
import type { RideState, Seat } from '../ride';
import { matchRoute } from '../route-match';
import type { Instant } from '../time';
import { riderCard, type User } from '../user';
import { canReleaseSeat, mayRideWomenOnly, sharesFare, whyNotRequest } from './allowed';
import { findSeat, isSamePlace, isWaiting, requireSeat, withSeat } from './seats';

/** Every change to a ride reads all of its seats, so their number is bounded. */
export const MAX_REQUESTS_A_RIDE = 40;

export type SeatRequest = Stretch & { fareSeen: number };

/** A request that is waiting or was granted, so that asking again is a repeat. */
export function isStanding(seat: Seat | null): boolean {
  return seat !== null && (isWaiting(seat) || sharesFare(seat.status));
}

export function requestSeat(
  state: RideState,
  joiner: User,
  { pickup, drop, fareSeen }: SeatRequest,
  now: Instant,
): RideState {
  const { ride } = state;
  const earlier = findSeat(state, joiner.id);
  if (earlier && isStanding(earlier)) {
    if (isSamePlace(earlier.pickup, pickup) && isSamePlace(earlier.drop, drop)) return state;
    throw new Refusal('already_requested');
  }

  if (joiner.id === ride.hostId) throw new Refusal('own_ride');
  if (ride.womenOnly && !mayRideWomenOnly(joiner)) throw new Refusal('women_only');
  const reason = whyNotRequest(ride, earlier, now);
  if (reason) throw new Refusal(reason);
  if (ride.fareTotal > fareSeen) throw new Refusal('fare_raised');
  const match = matchRoute(ride.stops, pickup, drop);
  if (!match) throw new Refusal('off_route');
  const others = state.seats.filter((seat) => seat !== earlier);
  if (others.length >= MAX_REQUESTS_A_RIDE) throw new Refusal('ride_oversubscribed');

  const seat: Seat = {
    rideId: ride.id,
    riderId: joiner.id,
    rider: riderCard(joiner),
    pickup: { ...pickup, offsetM: match.pickupOffsetM },
    drop: { ...drop, offsetM: match.dropOffsetM },
    leftAtM: null,
    status: 'requested',
    shareAmount: 0,
    shareFixed: false,
    paymentMethod: null,
    paymentStatus: 'unpaid',
    transactionId: null,
    hostWallet: null,
    requestedAt: now,
    acceptedAt: earlier?.acceptedAt ?? null,
    droppedAt: null,
  };
  return { ...state, seats: [...others, seat] };
}

export function acceptSeat(state: RideState, riderId: string, now: Instant): RideState {
  const seat = requireSeat(state, riderId);
  if (sharesFare(seat.status)) return state;
  if (!isWaiting(seat)) throw new Refusal('request_gone');
  if (state.ride.status === 'full') throw new Refusal('ride_full');

  const locked = { ...state, ride: { ...state.ride, fareLocked: true } };
  return withSeat(locked, riderId, { status: 'accepted', acceptedAt: now });
}

/** The host declines a seat and the joiner withdraws it. One that is already released stays as it is. */
export function releaseSeat(
  state: RideState,
  riderId: string,
  status: 'declined' | 'withdrawn',
): RideState {
  const seat = requireSeat(state, riderId);
  if (seat.status === 'declined' || seat.status === 'withdrawn') return state;
  if (!canReleaseSeat(state.ride, seat)) throw new Refusal('ride_started');
  return withSeat(state, riderId, { status });
}
