// What a host does to a ride before it moves. Each rule returns the state unchanged when repeated.
import type { MeetingNote } from '../meeting';
import { Refusal } from '../refusal';
import type { Ride, RideState } from '../ride';
import type { RideOffer } from '../ride-offer';
import { encodeRoute, routeLengthM, routeStops } from '../route';
import { whyNotDepartAt } from '../schedule';
import type { Instant } from '../time';
import { riderCard, type User } from '../user';
import {
  canEditFare,
  canEditMeeting,
  canReleaseSeat,
  isBeforeStart,
  mayRideWomenOnly,
} from './allowed';
import { isWaiting, withSeats } from './seats';

/** `waitedMs` is how long the post sat on the phone. "Now" is counted back from the server's clock, as a phone's may be wrong. */
export type RidePost = { rideId: string; offer: RideOffer; waitedMs: number };

export function createRide(post: RidePost, host: User, now: Instant): RideState {
  const { pins, ...offer } = post.offer;
  const departAt = offer.departAt ?? now - post.waitedMs;
  const reason = whyNotDepartAt(departAt, host, now);
  if (reason) throw new Refusal(reason);
  if (offer.womenOnly && !mayRideWomenOnly(host)) throw new Refusal('women_only');

  const ride: Ride = {
    ...offer,
    id: post.rideId,
    hostId: host.id,
    host: riderCard(host),
    departAt,
    isNow: offer.departAt === null,
    stops: routeStops(pins),
    routePolyline: encodeRoute(pins),
    distanceM: routeLengthM(pins),
    currency: 'BDT',
    fareLocked: false,
    cashOnly: host.wallet === null,
    status: 'open',
    joiners: [],
    hostShare: offer.fareTotal,
    memberIds: [host.id],
    travellerIds: [],
    createdAt: now,
    startedAt: null,
    endedAt: null,
  };
  return { ride, seats: [], meeting: { note: '', plate: '', joinerStops: [] } };
}

/** A raise withdraws the waiting requests, so that nobody is accepted at a price they never saw. */
export function editFare(state: RideState, fareTotal: number): RideState {
  if (fareTotal === state.ride.fareTotal) return state;
  if (!canEditFare(state.ride)) throw new Refusal('fare_locked');

  const edited = { ...state, ride: { ...state.ride, fareTotal } };
  if (fareTotal < state.ride.fareTotal) return edited;
  return withSeats(edited, isWaiting, { status: 'withdrawn' });
}

export function editMeeting(state: RideState, { note, plate }: MeetingNote): RideState {
  if (!canEditMeeting(state.ride)) throw new Refusal('ride_over');
  return { ...state, meeting: { ...state.meeting, note, plate } };
}

export function cancelRide(state: RideState, now: Instant): RideState {
  const { ride } = state;
  if (ride.status === 'cancelled') return state;
  if (!isBeforeStart(ride)) throw new Refusal('ride_started');

  const released = withSeats(state, (seat) => canReleaseSeat(ride, seat), { status: 'withdrawn' });
  return { ...released, ride: { ...ride, status: 'cancelled', endedAt: now } };
}
