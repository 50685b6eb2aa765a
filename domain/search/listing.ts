import { toSharedRide } from '../fare';
import type { SharedRide } from '../fare-split';
import type { Ride } from '../ride';
import { cellOf, cellsNear } from './cells';
import type { Journey, TimeWindow } from './journey';
import { sectorOf, sectorsAlong } from './sectors';
import { type SlotFilter, slotFilter, type Slots, slotsOf } from './slots';

/** What deciding a match and drawing a result card need to know of an open ride. */
export type ListedRide = SharedRide &
  Pick<
    Ride,
    'id' | 'host' | 'memberIds' | 'stops' | 'departAt' | 'vehicleType' | 'womenOnly' | 'cashOnly'
  > & { seatsLeft: number };

/** The search index's document for one open ride. docs/search.md explains it. */
export type Listing = Slots & {
  ride: ListedRide;
  near: Record<string, true>;
  heading: Record<string, true>;
};

/** The equalities that a listing must meet for a journey to have any chance of matching it. */
export type ListingFilter = SlotFilter & { cells: string[]; sector: string };

/** A loop, because `Object.fromEntries` is several times slower on hundreds of keys that it has not seen before. */
function flags(names: string[]): Record<string, true> {
  const map: Record<string, true> = {};
  for (const name of names) map[name] = true;
  return map;
}

export function seatsLeft(ride: Ride): number {
  return ride.seatsTotal - ride.joiners.length;
}

export function toListedRide(ride: Ride): ListedRide {
  const { id, host, memberIds, stops, departAt, vehicleType, womenOnly, cashOnly } = ride;
  return {
    ...toSharedRide(ride),
    id,
    host,
    memberIds,
    stops,
    departAt,
    vehicleType,
    womenOnly,
    cashOnly,
    seatsLeft: seatsLeft(ride),
  };
}

export function listingOf(ride: Ride): Listing {
  return {
    ...slotsOf(ride.departAt),
    ride: toListedRide(ride),
    near: flags(cellsNear(ride.stops)),
    heading: flags(sectorsAlong(ride.stops)),
  };
}

export function listingFilter({ pickup, drop }: Journey, window: TimeWindow): ListingFilter {
  return {
    ...slotFilter(window),
    cells: [...new Set([cellOf(pickup), cellOf(drop)])],
    sector: sectorOf(pickup, drop),
  };
}
