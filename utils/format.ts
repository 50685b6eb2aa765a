import type { TFunction } from 'i18next';

import { startOfDhakaDay } from '@/domain/dhaka-time';
import type { Ride } from '@/domain/ride';
import type { TimeWindow } from '@/domain/search/journey';
import { DAY_MS, type Instant, MINUTE_MS, SECOND_MS } from '@/domain/time';

export function formatTaka(t: TFunction, amount: number): string {
  return t('units.taka', { amount });
}

/** To the nearest 10 m under a kilometre, and to a tenth of one above. */
export function formatDistance(t: TFunction, distanceM: number): string {
  const metres = Math.round(distanceM / 10) * 10;
  if (metres < 1000) return t('units.metres', { metres });
  return t('units.kilometres', { kilometres: Math.round(distanceM / 100) / 10 });
}

/** A day and time in Dhaka, with yesterday, today and tomorrow by name. */
export function formatMoment(t: TFunction, at: Instant, now: Instant): string {
  const daysAhead = (startOfDhakaDay(at) - startOfDhakaDay(now)) / DAY_MS;
  if (daysAhead === -1) return t('units.yesterday', { at });
  if (daysAhead === 0) return t('units.today', { at });
  if (daysAhead === 1) return t('units.tomorrow', { at });
  return t('units.dateAndTime', { at });
}

export function formatWindow(t: TFunction, { from, to }: TimeWindow, now: Instant): string {
  const isOneDay = startOfDhakaDay(from) === startOfDhakaDay(to);
  return t('plan.between', {
    from: formatMoment(t, from, now),
    to: isOneDay ? t('units.clock', { at: to }) : formatMoment(t, to, now),
  });
}

/** Minutes and seconds, as 9:05, in ASCII digits. */
export function formatCountdown(leftMs: number): string {
  const wholeMs = Math.ceil(leftMs / SECOND_MS) * SECOND_MS;
  const seconds = (wholeMs % MINUTE_MS) / SECOND_MS;
  return `${Math.floor(wholeMs / MINUTE_MS)}:${String(seconds).padStart(2, '0')}`;
}

/** A deleted account has no name. */
export function formatName(t: TFunction, name: string | null): string {
  return name ?? t('common.formerRider');
}

export function formatMemberName(t: TFunction, ride: Ride, userId: string): string {
  const joiner = ride.joiners.find(({ riderId }) => riderId === userId);
  return formatName(t, userId === ride.hostId ? ride.host.name : (joiner?.name ?? null));
}
