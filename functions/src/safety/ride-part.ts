import { paths } from '@/domain/paths';
import type { Ping } from '@/domain/ping';
import { Refusal } from '@/domain/refusal';
import type { Meeting, Ride, Seat } from '@/domain/ride';

import type { Server } from '../server';
import { dataOf } from '../snapshots';

/** One person's part in a ride. The host has no seat. */
export type RidePart = { ride: Ride; seat: Seat | null; ping: Ping | null; plate: string };

export async function readRidePart(
  { db }: Server,
  rideId: string,
  userId: string,
): Promise<RidePart> {
  const [ride, seat, ping, meeting] = await db.getAll(
    db.doc(paths.ride(rideId)),
    db.doc(paths.seat(rideId, userId)),
    db.doc(paths.ping(rideId, userId)),
    db.doc(paths.meeting(rideId)),
  );
  if (!ride.exists) throw new Refusal('ride_unavailable');
  return {
    ride: ride.data() as Ride,
    seat: dataOf(seat),
    ping: dataOf(ping),
    plate: dataOf<Meeting>(meeting)?.plate ?? '',
  };
}
