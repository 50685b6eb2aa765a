// How a trip is put into words, both in the app and on the trip page.
import type { TFunction } from 'i18next';

import type { Locale } from './locale';
import { nearestPlace } from './nearby-places';
import type { Fix } from './ping';
import type { Point } from './point';
import type { VehicleType } from './ride';
import { HOUR_MS, type Instant, MINUTE_MS } from './time';

/** Any further from a known place, and "near" would send someone to the wrong street. */
const NEAR_M = 700;

/** A position that is seconds old is good to no more than a tenth of a kilometre. */
export function kilometresText(t: TFunction, distanceM: number): string {
  return t('units.kilometres', { kilometres: Math.round(distanceM / 100) / 10 });
}

export function placeText(t: TFunction, locale: Locale, point: Point): string {
  const { place, awayM } = nearestPlace(point);
  const facts = { place: place.name[locale], distance: kilometresText(t, awayM) };
  return t(awayM <= NEAR_M ? 'trip.near' : 'trip.farFrom', facts);
}

export function ageText(t: TFunction, fix: Fix, now: Instant): string {
  const ageMs = now - fix.at;
  if (ageMs < MINUTE_MS) return t('trip.justNow');
  if (ageMs < HOUR_MS) return t('trip.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  return t('trip.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
}

export function vehicleText(t: TFunction, vehicleType: VehicleType, plate = ''): string {
  const vehicle = t(`vehicles.${vehicleType}`);
  return plate === '' ? vehicle : `${vehicle} · ${plate}`;
}
