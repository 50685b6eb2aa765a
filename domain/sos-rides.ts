import type { RideSummary } from './ride';
import type { Instant } from './time';
import { isTripOver } from './trip-share';

/** Cancelling a ride withdraws its seats, and a host can cancel with the joiner already in the vehicle. */
function tookPart({ seatStatus, rideStatus }: RideSummary): boolean {
  if (seatStatus === 'withdrawn') return rideStatus === 'cancelled';
  return seatStatus !== 'requested' && seatStatus !== 'declined';
}

/** The first of these rides on which the rider may need SOS. */
export function firstSosRideId(summaries: RideSummary[], now: Instant): string | null {
  return summaries.find((ride) => tookPart(ride) && !isTripOver(ride, now))?.rideId ?? null;
}
