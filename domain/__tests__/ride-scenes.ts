// Builds a ride through the real rules, recalculating after each as the server does.
import { km } from '@/dev/seed/places';

import { createRide } from '../ride-rules/hosting';
import { acceptSeat, requestSeat } from '../ride-rules/joining';
import { recalculate } from '../ride-rules/recalculate';
import { markSeat, startRide } from '../ride-rules/travelling';
import { newUser } from '../user';

/** Sunday 10 January 2027, 08:00 in Dhaka. */
export const NOW = Date.parse('2027-01-10T02:00Z');

export function person(id, profile = {}) {
  const user = newUser(id, '+8801812345678', 'en', NOW);
  return { ...user, name: id, verification: 'verified', ...profile };
}

export const HOST = person('host', { wallet: { provider: 'bkash', number: '01912345678' } });

export function apply(state, rule, ...details) {
  return recalculate(rule(state, ...details), HOST);
}

/** Ten kilometres for ৳300 with four seats, leaving at `NOW`. */
export function posted(details = {}, host = HOST) {
  const offer = {
    pins: [km(0), km(10)],
    departAt: NOW,
    vehicleType: 'car',
    seatsTotal: 4,
    fareTotal: 300,
    womenOnly: false,
    ...details,
  };
  return createRide({ rideId: 'ride', offer, waitedMs: 0 }, host, NOW);
}

export function ask(state, id, [fromKm, toKm] = [0, 10]) {
  const request = { pickup: km(fromKm), drop: km(toKm), fareSeen: state.ride.fareTotal };
  return apply(state, requestSeat, person(id), request, NOW);
}

/** `legs` gives each joiner's kilometres, as in `{ joya: [0, 5] }`. */
export function booked(legs, details) {
  return Object.entries(legs).reduce(
    (state, [id, leg]) => apply(ask(state, id, leg), acceptSeat, id, NOW),
    posted(details),
  );
}

/** In progress, with nobody marked yet. */
export function started(legs, details) {
  return apply(booked(legs, details), startRide, [], NOW);
}

export function allAboard(legs, details) {
  return Object.keys(legs).reduce(
    (state, id) => apply(state, markSeat, id, 'aboard'),
    started(legs, details),
  );
}

export function pingAt({ lat, lng }, userId = HOST.id, at = NOW) {
  return { rideId: 'ride', userId, lat, lng, at };
}

export function sharesOf({ ride }) {
  const joiners = ride.joiners.map(({ riderId, share }) => [riderId, share]);
  return { ...Object.fromEntries(joiners), host: ride.hostShare };
}
