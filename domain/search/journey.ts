import { z } from 'zod';

import { metresBetween } from '../geo';
import { pinSchema } from '../pin';
import { because } from '../refusal';
import { MIN_ROUTE_M } from '../ride-offer';
import { DEPARTURE_GRACE_MS } from '../schedule';
import { HOUR_MS, type Instant, MINUTE_MS } from '../time';

/** A search for "now" looks this far either side of it. */
const NOW_WINDOW_MS = 30 * MINUTE_MS;
export const MAX_WINDOW_MS = 24 * HOUR_MS;

const windowSchema = z
  .object({ from: z.int(), to: z.int() })
  .refine(({ from, to }) => from <= to, because('window_backwards'))
  .refine(({ from, to }) => to - from <= MAX_WINDOW_MS, because('window_too_long'));

export const journeySchema = z
  .object({
    pickup: pinSchema,
    drop: pinSchema,
    /** Null means now. */
    window: windowSchema.nullable(),
    /** Leaves out the rides that are open to everyone. */
    womenOnly: z.boolean(),
  })
  .refine(({ pickup, drop }) => metresBetween(pickup, drop) >= MIN_ROUTE_M, {
    ...because('route_too_short'),
    path: ['drop'],
  });

/** Where and when a searcher wants to go. */
export type Journey = z.output<typeof journeySchema>;

/** Both ends are included. */
export type TimeWindow = z.output<typeof windowSchema>;

export function windowAround(at: Instant): TimeWindow {
  return { from: at - NOW_WINDOW_MS, to: at + NOW_WINDOW_MS };
}

/** The departure times that a journey can still catch. It is empty (`from` after `to`) once all have passed. */
export function catchableWindow(journey: Journey, now: Instant): TimeWindow {
  const { from, to } = journey.window ?? windowAround(now);
  return { from: Math.max(from, now - DEPARTURE_GRACE_MS), to };
}
