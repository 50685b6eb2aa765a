import type { Ride, Seat } from './ride';
import { AFTER_RIDE_MS, FORGOTTEN_RIDE_MS, STALE_RIDE_MS } from './schedule';
import type { Instant } from './time';

/** One link to a rider's trip. It is stored under a hash of its token, so the database cannot open it. */
export type TripShare = {
  rideId: string;
  riderId: string;
  /** The numbers that the server has texted this link to. */
  textedTo: string[];
  /** For the sweep. The link stops working sooner, when `isTripOver` says so. */
  expiresAt: Instant;
};

/** Where the sharer stands. `at` is the departure, or the moment that they got off. */
export type TripPhase =
  { name: 'travelling' | 'absent' } | { name: 'waiting' | 'dropped' | 'ended'; at: Instant };

/** The ride may start late, and then run until the sweep ends it. */
export function latestExpiry(ride: Ride): Instant {
  return ride.departAt + STALE_RIDE_MS + FORGOTTEN_RIDE_MS + AFTER_RIDE_MS;
}

export function isTripOver({ endedAt }: Pick<Ride, 'endedAt'>, now: Instant): boolean {
  return endedAt !== null && now - endedAt > AFTER_RIDE_MS;
}

/** Only the rider's own word counts as getting off. The host pressing End says nothing of where they are. */
export function tripPhase(ride: Ride, seat: Seat | null, riderId: string): TripPhase {
  if (ride.travellerIds.includes(riderId)) return { name: 'travelling' };
  if (seat?.droppedAt && seat.droppedAt !== ride.endedAt)
    return { name: 'dropped', at: seat.droppedAt };
  if (ride.endedAt !== null) return { name: 'ended', at: ride.endedAt };
  return ride.memberIds.includes(riderId)
    ? { name: 'waiting', at: ride.departAt }
    : { name: 'absent' };
}
