import dayjs, { type Dayjs } from 'dayjs';
import bangla from 'dayjs/locale/bn-bd';
import utc from 'dayjs/plugin/utc';

import { type Locale, localDigits } from './locale';
import { HOUR_MS, type Instant } from './time';

dayjs.extend(utc);

export const DHAKA_TIME_ZONE = 'Asia/Dhaka';

/** Bangladesh keeps one offset all year, so no time-zone data is needed, which Hermes may lack. */
const DHAKA_OFFSET_MS = 6 * HOUR_MS;

const CLOCK_PATTERN: Record<Locale, string> = { en: 'h:mm A', bn: 'A h:mm' };
const DATE_PATTERN: Record<Locale, string> = { en: 'ddd D MMM', bn: 'ddd, D MMMM' };

function wallClock(at: Instant): Dayjs {
  return dayjs.utc(at + DHAKA_OFFSET_MS);
}

function format(at: Instant, pattern: string, locale: Locale): string {
  const text = wallClock(at)
    .locale(locale === 'bn' ? bangla : 'en')
    .format(pattern);
  return localDigits(text, locale);
}

export function startOfDhakaDay(at: Instant): Instant {
  return wallClock(at).startOf('day').valueOf() - DHAKA_OFFSET_MS;
}

/** The moment on `day` that has the same time on the clock as `time`. */
export function atTimeOf(day: Instant, time: Instant): Instant {
  return startOfDhakaDay(day) + (time - startOfDhakaDay(time));
}

/** 0 is Sunday. */
export function dhakaWeekday(at: Instant): number {
  return wallClock(at).day();
}

export function formatClock(at: Instant, locale: Locale): string {
  return format(at, CLOCK_PATTERN[locale], locale);
}

export function formatDate(at: Instant, locale: Locale): string {
  return format(at, DATE_PATTERN[locale], locale);
}
