import type { Point } from './point';
import { type Instant, SECOND_MS } from './time';

export const PING_INTERVAL_MS = 15 * SECOND_MS;

/** A rider's latest position on a ride. `at` is when the fix was taken, not when it arrived. */
export type Ping = Point & { rideId: string; userId: string; at: Instant };
