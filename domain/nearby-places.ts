import { metresBetween } from './geo';
import type { Locale } from './locale';
import { PLACES } from './place-list';
import { MAIN_JUNCTION_IDS } from './place-list/main-junctions';
import type { Place } from './place-list/place';
import type { Pin, Point } from './point';
import { positionOnRoute, routeLengthM, routeLines, type RoutePosition } from './route';

const MAX_SUGGESTED_VIAS = 6;
/** From this length on, a route is described by towns rather than by junctions. */
const INTERCITY_ROUTE_M = 50_000;
/** A via may add this share of the route's length. Long routes bend less, for their length, than short ones. */
const DETOUR_SHARE = { short: 0.4, long: 0.25 };
const SHORT_ROUTE_M = 10_000;
/** Metres off the route for each metre in from its nearer end. Any more is beside that end, not on the way. */
const MAX_SIDEWAYS_RATIO = 2;
/** Suggestions keep this share of the route's length from the stops and from each other. */
const GAP_SHARE = 0.1;
const MIN_GAP_M = 600;

type Via = RoutePosition & { place: Place; detourM: number };

export function nearestPlace(point: Point): { place: Place; awayM: number } {
  return PLACES.map((place) => ({ place, awayM: metresBetween(point, place) })).reduce(
    (nearest, other) => (other.awayM < nearest.awayM ? other : nearest),
  );
}

export function placePin(place: Place, locale: Locale): Pin {
  return { lat: place.lat, lng: place.lng, label: place.name[locale] };
}

function toVia(route: Point[], place: Place): Via {
  const detoursM = routeLines(route).map(
    ({ from, to, lengthM }) => metresBetween(from, place) + metresBetween(place, to) - lengthM,
  );
  return { ...positionOnRoute(route, place), place, detourM: Math.min(...detoursM) };
}

function isBetweenEnds({ offsetM, awayM }: Via, lengthM: number): boolean {
  return awayM < MAX_SIDEWAYS_RATIO * Math.min(offsetM, lengthM - offsetM);
}

/** Lowest first: the main junctions in their order, then other junctions, then everything else. */
function fameRank(place: Place): number {
  if (MAIN_JUNCTION_IDS.includes(place.id)) return MAIN_JUNCTION_IDS.indexOf(place.id);
  return MAIN_JUNCTION_IDS.length + (place.kind === 'junction' ? 0 : 1);
}

/** Every place between the ends that is within a modest detour, likeliest first. */
function possibleVias(route: Point[]): Via[] {
  const lengthM = routeLengthM(route);
  const kinds: Place['kind'][] =
    lengthM < INTERCITY_ROUTE_M ? ['junction', 'stop', 'metro'] : ['town'];
  const maxDetourM = lengthM * (lengthM < SHORT_ROUTE_M ? DETOUR_SHARE.short : DETOUR_SHARE.long);
  return PLACES.filter((place) => kinds.includes(place.kind))
    .map((place) => toVia(route, place))
    .filter((via) => isBetweenEnds(via, lengthM) && via.detourM <= maxDetourM)
    .sort((a, b) => fameRank(a.place) - fameRank(b.place) || a.detourM - b.detourM);
}

/** One-tap "Going via" choices, in travel order. `route` is the start, any vias so far, and the end. */
export function suggestVias(route: Point[]): Place[] {
  if (route.length < 2) return [];

  const gapM = Math.max(MIN_GAP_M, routeLengthM(route) * GAP_SHARE);
  const chosen: Via[] = [];
  for (const via of possibleVias(route)) {
    const taken = [...route, ...chosen.map(({ place }) => place)];
    if (taken.every((point) => metresBetween(point, via.place) >= gapM)) chosen.push(via);
    if (chosen.length === MAX_SUGGESTED_VIAS) break;
  }
  return chosen.sort((a, b) => a.offsetM - b.offsetM).map(({ place }) => place);
}
