import { z } from 'zod';

import { type Leg, type SharedRide, splitFare } from './fare-split';
import { because } from './refusal';
import type { Ride } from './ride';
import { toAsciiDigits, toOneLine } from './typed-text';

const BASE_FARE = 40;
const FARE_PER_KM = 25;
export const MAX_FARE = 5000;

/** What a joiner would pay as things stand, and the most it could become: alone with the host. */
export type ShareQuote = { share: number; atMost: number };

export function estimateFare(distanceM: number): number {
  return Math.min(MAX_FARE, BASE_FARE + Math.round((FARE_PER_KM * distanceM) / 1000));
}

export function toSharedRide({ fareTotal, distanceM, joiners }: Ride): SharedRide {
  const legs = joiners.map(({ riderId, fromM, toM }) => ({ seatId: riderId, fromM, toM }));
  return { fareTotal, distanceM, legs };
}

export function quoteShare(ride: SharedRide, leg: Leg): ShareQuote {
  const others = ride.legs.filter(({ seatId }) => seatId !== leg.seatId);
  return {
    share: splitFare({ ...ride, legs: [...others, leg] }).shares[leg.seatId],
    atMost: splitFare({ ...ride, legs: [leg] }).shares[leg.seatId],
  };
}

export const fareSchema = z
  .number()
  .min(0, because('fare_range'))
  .max(MAX_FARE, because('fare_range'))
  .int(because('fare_not_whole'));

const CURRENCY_BEFORE = /^(৳|tk\.?|bdt)/i;
const CURRENCY_AFTER = /(৳|টাকা|taka|tk\.?|bdt|\/[-=])$/i;
/** Commas only between thousands, and only zeros after a point: "12,5" and "1.000" could each mean two things. */
const WHOLE_AMOUNT = /^-?(\d+|\d{1,3}(,\d{3})+)(\.0{0,2})?$/;

/** A fare as people type it: either script's digits, spaces, thousands commas and any way of writing "taka". */
export const typedFareSchema = z
  .string()
  .transform((typed) =>
    toAsciiDigits(toOneLine(typed))
      .replaceAll(' ', '')
      .replace(CURRENCY_BEFORE, '')
      .replace(CURRENCY_AFTER, ''),
  )
  .pipe(z.string().min(1, because('fare_missing')).regex(WHOLE_AMOUNT, because('fare_not_whole')))
  .transform((amount) => Number(amount.replaceAll(',', '')))
  .pipe(fareSchema);
