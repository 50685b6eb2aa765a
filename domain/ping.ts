import type { Point } from './point';
import { type Instant, MINUTE_MS, SECOND_MS } from './time';

export const PING_INTERVAL_MS = 15 * SECOND_MS;
const FRESH_FIX_MS = 2 * MINUTE_MS;

/** Where a phone was. `at` is when the fix was taken, not when it arrived. */
export type Fix = Point & { at: Instant };

/** A rider's latest position on a ride. */
export type Ping = Fix & { rideId: string; userId: string };

/** A stale fix says where someone was, and must not be shown as where they are. */
export function isStale(fix: Pick<Fix, 'at'>, now: Instant): boolean {
  return now - fix.at > FRESH_FIX_MS;
}
