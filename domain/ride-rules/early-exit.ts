import { metresBetween } from '../geo';
import type { Ping } from '../ping';
import type { Ride, Seat } from '../ride';
import { positionOnRoute } from '../route';
import { type Instant, MINUTE_MS } from '../time';

const MAX_PING_AGE_MS = 2 * MINUTE_MS;
const MAX_OFF_ROUTE_M = 1000;
/** A ping this near the start suggests a position that never updated. */
const NEAR_START_M = 100;
const NEAR_DROP_M = 300;

function saysWhere(ride: Ride, ping: Ping, now: Instant): boolean {
  return (
    now - ping.at <= MAX_PING_AGE_MS &&
    positionOnRoute(ride.stops, ping).awayM <= MAX_OFF_ROUTE_M &&
    metresBetween(ride.stops[0], ping) > NEAR_START_M
  );
}

/**
 * How far along the route a joiner who gets off now has really ridden, or null if the booking stands.
 * The host's ping is preferred, as the host has nothing to gain from a shorter leg.
 */
export function earlyExitM(ride: Ride, seat: Seat, pings: Ping[], now: Instant): number | null {
  const usable = pings.filter((ping) => saysWhere(ride, ping, now));
  const ping =
    usable.find(({ userId }) => userId === ride.hostId) ??
    usable.find(({ userId }) => userId === seat.riderId);
  if (!ping) return null;

  const { offsetM } = positionOnRoute(ride.stops, ping);
  const shortOfDropM = Math.min(seat.drop.offsetM - offsetM, metresBetween(ping, seat.drop));
  return shortOfDropM <= NEAR_DROP_M ? null : Math.max(offsetM, seat.pickup.offsetM);
}
