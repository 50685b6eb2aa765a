// Builders that set a scene through the server's real actions.
import { randomUUID } from 'node:crypto';

import { END_RIDE, POST_RIDE, START_RIDE } from '@/domain/calls/rides';
import { ACCEPT_SEAT, MARK_SEAT, REQUEST_SEAT } from '@/domain/calls/seats';
import { paths } from '@/domain/paths';
import type { Ping } from '@/domain/ping';
import type { Point, Stretch } from '@/domain/point';
import type { Ride, Seat } from '@/domain/ride';
import type { RideOffer } from '@/domain/ride-offer';
import type { Instant } from '@/domain/time';
import type { User } from '@/domain/user';

import { callAs } from './call-as';
import { km } from './places';
import { createRider } from './riders';
import { db } from '../functions/dev-server';

export type SharedScene = { rideId: string; host: User; joiner: User };

/** Ten kilometres north for ৳300, leaving now. */
export function anOffer(details: Partial<RideOffer> = {}): RideOffer {
  return {
    pins: [km(0), km(10)],
    departAt: null,
    vehicleType: 'cng',
    seatsTotal: 2,
    fareTotal: 300,
    womenOnly: false,
    ...details,
  };
}

export async function storedRide(rideId: string): Promise<Ride> {
  return (await db.doc(paths.ride(rideId)).get()).data() as Ride;
}

export async function storedSeat(rideId: string, rider: User): Promise<Seat> {
  return (await db.doc(paths.seat(rideId, rider.id)).get()).data() as Seat;
}

export async function postRide(
  host: User,
  details: Partial<RideOffer> = {},
  now?: Instant,
): Promise<string> {
  const rideId = randomUUID();
  await callAs(host, POST_RIDE, { rideId, offer: anOffer(details), waitedMs: 0 }, now);
  return rideId;
}

/** With no stretch given, the joiner asks to ride all the way. */
export async function askForSeat(
  rideId: string,
  joiner: User,
  stretch?: Stretch,
  now?: Instant,
): Promise<void> {
  const { stops, fareTotal } = await storedRide(rideId);
  const whole = { pickup: stops[0], drop: stops[stops.length - 1] };
  await callAs(joiner, REQUEST_SEAT, { rideId, fareSeen: fareTotal, ...(stretch ?? whole) }, now);
}

export async function takeSeat(
  rideId: string,
  joiner: User,
  stretch?: Stretch,
  now?: Instant,
): Promise<void> {
  await askForSeat(rideId, joiner, stretch, now);
  const { hostId } = await storedRide(rideId);
  await callAs({ id: hostId }, ACCEPT_SEAT, { rideId, riderId: joiner.id }, now);
}

/** Starts the ride and marks every joiner aboard. */
export async function setOff(rideId: string, now?: Instant): Promise<void> {
  const { hostId, joiners } = await storedRide(rideId);
  await callAs({ id: hostId }, START_RIDE, { rideId }, now);
  for (const { riderId } of joiners) {
    await callAs({ id: hostId }, MARK_SEAT, { rideId, riderId, status: 'aboard' }, now);
  }
}

export async function sendPing(
  rideId: string,
  rider: User,
  { lat, lng }: Point,
  at: Instant = Date.now(),
): Promise<void> {
  const ping: Ping = { rideId, userId: rider.id, lat, lng, at };
  await db.doc(paths.ping(rideId, rider.id)).set(ping);
}

/** Hasan's 10 km ride for ৳300, with Joya accepted for the first 5 km. Her share is ৳75. */
export async function bookedRide(details: Partial<RideOffer> = {}): Promise<SharedScene> {
  const host = await createRider({ name: 'Hasan' });
  const joiner = await createRider({ name: 'Joya' });
  const rideId = await postRide(host, details);
  await takeSeat(rideId, joiner, { pickup: km(0), drop: km(5) });
  return { rideId, host, joiner };
}

export async function rideUnderWay(details?: Partial<RideOffer>): Promise<SharedScene> {
  const scene = await bookedRide(details);
  await setOff(scene.rideId);
  return scene;
}

export async function completedRide(details?: Partial<RideOffer>): Promise<SharedScene> {
  const scene = await rideUnderWay(details);
  await callAs(scene.host, END_RIDE, { rideId: scene.rideId });
  return scene;
}
