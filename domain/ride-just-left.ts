import type { RideSummary } from './ride';
import { earliestStart } from './ride-rules/allowed';
import type { Instant } from './time';
import { isTripOver } from './trip-share';

/** A host can cancel with the joiner already in the vehicle, but only around the time of departure. */
function wasCalledOffSafely({ rideStatus, role, departAt, endedAt }: RideSummary): boolean {
  if (rideStatus !== 'cancelled' || endedAt === null) return false;
  return role === 'host' || endedAt < earliestStart({ departAt });
}

/** The latest of these rides that the rider is no longer on, and on which she may still need SOS. */
export function rideJustLeft(summaries: RideSummary[], now: Instant): RideSummary | undefined {
  return summaries
    .filter((ride) => ride.phase === 'past' && ride.tookPart)
    .sort((a, b) => (b.endedAt ?? now) - (a.endedAt ?? now))
    .find((ride) => !isTripOver(ride, now) && !wasCalledOffSafely(ride));
}
