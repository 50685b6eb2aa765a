import { CHATTOGRAM } from './chattogram';
import { DHAKA_BELT } from './dhaka-belt';
import { DHAKA_NORTH } from './dhaka-north';
import { DHAKA_SOUTH } from './dhaka-south';
import { METRO } from './metro';
import type { Place, PlaceEntry } from './place';
import { TOWNS } from './towns';

/** Apart from the district towns, the list is model-written and approximate. See docs/places.md. */
export const PLACE_ENTRIES: PlaceEntry[] = [
  ...DHAKA_NORTH,
  ...DHAKA_SOUTH,
  ...DHAKA_BELT,
  ...METRO,
  ...CHATTOGRAM,
  ...TOWNS,
];

export const PLACES: Place[] = PLACE_ENTRIES.map(({ place }) => place);
