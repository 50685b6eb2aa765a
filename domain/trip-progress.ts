import { metresBetween } from './geo';
import { type Fix, type Ping, PING_INTERVAL_MS } from './ping';
import type { Point } from './point';
import type { Meeting, Ride, Stop } from './ride';
import { positionOnRoute } from './route';

/** Nearer than this, a stop counts as reached. */
const REACHED_M = 50;
/** One missed ping is usual on a weak signal. */
const HOST_LAG_MS = 2 * PING_INTERVAL_MS;

export type NextStop = { stop: Stop; awayM: number };

/** The pickups and drops that have yet to happen. */
export function pendingJoinerStops(ride: Ride, joinerStops: Meeting['joinerStops']): Stop[] {
  return joinerStops.flatMap(({ riderId, pickup, drop }) => {
    const status = ride.joiners.find((joiner) => joiner.riderId === riderId)?.status;
    if (status === 'accepted') return [pickup, drop];
    return status === 'aboard' ? [drop] : [];
  });
}

/** At the end of the route, the last stop stays next. */
export function nextStop(route: Stop[], joinerStops: Stop[], position: Point): NextStop {
  const { offsetM } = positionOnRoute(route, position);
  const stops = [...route, ...joinerStops].sort((a, b) => a.offsetM - b.offsetM);
  const stop =
    stops.find((ahead) => ahead.offsetM > offsetM + REACHED_M) ?? route[route.length - 1];
  // A vehicle that has left the route is further away than its place along it says.
  return { stop, awayM: Math.max(stop.offsetM - offsetM, metresBetween(position, stop)) };
}

/** The host's ping, unless it has fallen behind that of someone aboard. A joiner still at the kerb is not in the vehicle. */
export function vehicleFix(ride: Ride, pings: Ping[]): Fix | null {
  const aboardIds = ride.joiners
    .filter(({ status }) => status === 'aboard')
    .map(({ riderId }) => riderId);
  const hostPing = pings.find(({ userId }) => userId === ride.hostId) ?? null;
  const newestAboard = pings
    .filter(({ userId }) => aboardIds.includes(userId))
    .sort((a, b) => b.at - a.at)
    .at(0);
  if (!newestAboard) return hostPing;
  return hostPing && newestAboard.at - hostPing.at <= HOST_LAG_MS ? hostPing : newestAboard;
}

export function hasFinishedRiding(ride: Ride, userId: string): boolean {
  if (ride.hostId === userId) return ride.status === 'completed';
  return ride.joiners.some(({ riderId, status }) => riderId === userId && status === 'dropped');
}
