import { metresBetween } from './geo';
import type { Point } from './point';
import { positionOnRoute } from './route';

/** How far from the route a joiner's pickup or drop may be. */
export const MATCH_RADIUS_M = 1000;

export type RouteMatch = {
  pickupOffsetM: number;
  dropOffsetM: number;
  /** 0 to 1: how well the stretch aboard fits the joiner's own direct line. */
  overlap: number;
  /** To the route at the pickup, plus from it at the drop. */
  walkM: number;
};

export function matchRoute(route: Point[], pickup: Point, drop: Point): RouteMatch | null {
  const on = positionOnRoute(route, pickup);
  const off = positionOnRoute(route, drop);
  if (on.awayM > MATCH_RADIUS_M || off.awayM > MATCH_RADIUS_M) return null;
  if (off.offsetM <= on.offsetM) return null;

  const ratio = (off.offsetM - on.offsetM) / metresBetween(pickup, drop);
  return {
    pickupOffsetM: on.offsetM,
    dropOffsetM: off.offsetM,
    // A ratio over 1 is a detour through via stops, and the longest way round must not rank first.
    overlap: Math.min(ratio, 1 / ratio),
    walkM: Math.round(on.awayM + off.awayM),
  };
}
