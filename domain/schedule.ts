import { dhakaWeekday } from './dhaka-time';
import type { RefusalReason } from './refusal';
import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from './time';
import { hasSubscription, type User } from './user';

export const DAYS_AHEAD = 7;
export const SUBSCRIBER_DAYS_AHEAD = 30;

/** A ride can still be posted, found and joined this long after its departure time. */
export const DEPARTURE_GRACE_MS = 30 * MINUTE_MS;
/** A ride can be started this long before its departure time. */
export const EARLY_START_MS = 30 * MINUTE_MS;
export const REMINDER_LEAD_MS = 30 * MINUTE_MS;
/** A joiner holds only one seat among rides that leave this close together. */
export const CLASH_WINDOW_MS = 30 * MINUTE_MS;
/** The sweep cancels a ride that has not started this long after its departure time. */
export const STALE_RIDE_MS = 2 * HOUR_MS;
/** The sweep completes a ride that is still in progress this long after its start. */
export const FORGOTTEN_RIDE_MS = 12 * HOUR_MS;
/** SOS, trip links and pings all last this long after a ride's end. */
export const AFTER_RIDE_MS = 2 * HOUR_MS;

/** Sunday to Thursday. */
export const WORKING_WEEKDAYS = [0, 1, 2, 3, 4];

export function latestDeparture(user: User, now: Instant): Instant {
  return now + (hasSubscription(user, now) ? SUBSCRIBER_DAYS_AHEAD : DAYS_AHEAD) * DAY_MS;
}

export function hasDeparted(departAt: Instant, now: Instant): boolean {
  return now - departAt > DEPARTURE_GRACE_MS;
}

export function whyNotDepartAt(departAt: Instant, user: User, now: Instant): RefusalReason | null {
  if (hasDeparted(departAt, now)) return 'departure_passed';
  if (departAt <= latestDeparture(user, now)) return null;
  return hasSubscription(user, now) ? 'beyond_subscriber_limit' : 'beyond_free_limit';
}

/** `first`'s time of day on each of the chosen weekdays, from `first` until `latest`. */
export function repeatDepartures(first: Instant, weekdays: number[], latest: Instant): Instant[] {
  const departures: Instant[] = [];
  for (let at = first; at <= latest; at += DAY_MS) {
    if (weekdays.includes(dhakaWeekday(at))) departures.push(at);
  }
  return departures;
}
