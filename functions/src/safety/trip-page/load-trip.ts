import type { Locale } from '@/domain/locale';
import type { Fix } from '@/domain/ping';
import type { Stop, VehicleType } from '@/domain/ride';
import type { Instant } from '@/domain/time';
import { pendingJoinerStops } from '@/domain/trip-progress';
import { isTripOver, type TripPhase, tripPhase, type TripShare } from '@/domain/trip-share';

import type { Server } from '../../server';
import { dataOf } from '../../snapshots';
import { loadUser } from '../../users/load-users';
import { readRidePart } from '../ride-part';
import { loadSosEvents } from '../sos-events';
import { tripShareRef } from '../trip-links';

/** All that a link's holder may see. It has no phone number, and nothing of any other joiner. */
export type Trip = {
  name: string;
  locale: Locale;
  phase: TripPhase;
  fix: Fix | null;
  route: Stop[];
  ownStops: Stop[];
  hostName: string | null;
  vehicleType: VehicleType;
  plate: string;
  sos: { at: Instant; safeAt: Instant | null } | null;
};

/** Null alike for an unknown, a revoked and an expired link. */
export async function loadTrip(server: Server, token: string, now: Instant): Promise<Trip | null> {
  const share = dataOf<TripShare>(await tripShareRef(server, token).get());
  if (!share) return null;
  const [rider, { ride, seat, ping, plate }, [sos]] = await Promise.all([
    loadUser(server, share.riderId),
    readRidePart(server, share.rideId, share.riderId),
    loadSosEvents(server, share.rideId, share.riderId),
  ]);
  if (!rider || isTripOver(ride, now)) return null;

  const phase = tripPhase(ride, seat, rider.id);
  return {
    name: rider.name,
    locale: rider.locale,
    phase,
    fix: phase.name === 'travelling' ? ping : null,
    route: ride.stops,
    ownStops: pendingJoinerStops(ride, seat ? [seat] : []),
    hostName: ride.host.name,
    vehicleType: ride.vehicleType,
    plate,
    sos: sos ? { at: sos.createdAt, safeAt: sos.safeAt } : null,
  };
}
