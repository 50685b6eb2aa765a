import { startOfDhakaDay } from '@/domain/dhaka-time';
import { DAY_MS, HOUR_MS } from '@/domain/time';

/** An hour on Dhaka's clock, this many days from today. */
export function dhakaMoment(daysAhead, hour) {
  return startOfDhakaDay(Date.now()) + daysAhead * DAY_MS + hour * HOUR_MS;
}
