import { atTimeOf } from './dhaka-time';
import type { RideSummary } from './ride';
import { isSamePlace } from './ride-rules/seats';
import { hasDeparted } from './schedule';
import type { Alert } from './search/alert';
import type { Journey } from './search/journey';
import { DAY_MS, type Instant, MINUTE_MS } from './time';

/** Times that the app suggests fall on these steps. */
const TIME_STEP_MS = 5 * MINUTE_MS;
const SUGGESTED_LEAD_MS = 30 * MINUTE_MS;
/** The way there and the way back. */
const COMMUTES_SHOWN = 2;
export const NEXT_RIDES_SHOWN = 2;

export function toTimeStep(at: Instant): Instant {
  return Math.round(at / TIME_STEP_MS) * TIME_STEP_MS;
}

/** Where a time picker starts. */
export function suggestedDeparture(now: Instant): Instant {
  return toTimeStep(now + SUGGESTED_LEAD_MS);
}

/** The next time that the clock shows an earlier ride's time. Null means now: today's has only just passed. */
export function nextDeparture(earlier: Instant, now: Instant): Instant | null {
  const today = atTimeOf(now, earlier - (earlier % MINUTE_MS));
  if (today > now) return today;
  return hasDeparted(today, now) ? today + DAY_MS : null;
}

export function wasRidden(summary: RideSummary): boolean {
  return summary.role === 'host'
    ? summary.rideStatus === 'completed'
    : summary.seatStatus === 'dropped';
}

/** From past rides, newest first: the latest ride on each of the routes last ridden. */
export function latestCommutes(past: RideSummary[]): RideSummary[] {
  const routeOf = ({ pins }: RideSummary): string => pins.map((pin) => pin.label).join('\n');
  const ridden = past.filter(wasRidden);
  return ridden
    .filter((ride) => ridden.find((other) => routeOf(other) === routeOf(ride)) === ride)
    .slice(0, COMMUTES_SHOWN);
}

/** From the rides ahead, soonest first: the next few, and any later one that involves someone else. */
export function ridesToWatch(ahead: RideSummary[]): RideSummary[] {
  return ahead.filter(
    ({ role, seatsTaken, requestsWaiting }, index) =>
      index < NEXT_RIDES_SHOWN || role === 'joiner' || seatsTaken + requestsWaiting > 0,
  );
}

/** Whether an alert already covers a search: the same places, for all that is left of its time. */
export function watchesFor({ journey: watched }: Alert, journey: Journey, now: Instant): boolean {
  const { from, to } = journey.window ?? { from: now, to: now };
  return (
    isSamePlace(watched.pickup, journey.pickup) &&
    isSamePlace(watched.drop, journey.drop) &&
    watched.womenOnly === journey.womenOnly &&
    watched.window.from <= Math.max(from, now) &&
    watched.window.to >= to
  );
}
