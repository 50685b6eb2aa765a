import { metresBetween } from '@/domain/geo';
import { PLACES } from '@/domain/place-list';
import type { Point } from '@/domain/point';

const LONGEST_ROAD_M = 3000;

function roadsFrom(place: Point): Point[][] {
  const near = PLACES.filter(
    (other) => other !== place && metresBetween(place, other) < LONGEST_ROAD_M,
  );
  const hasPlaceBetween = (end: Point): boolean =>
    near.some(
      (middle) =>
        Math.hypot(metresBetween(place, middle), metresBetween(middle, end)) <
        metresBetween(place, end),
    );
  return near
    .filter((end) => end.lat > place.lat && !hasPlaceBetween(end))
    .map((end) => [place, end]);
}

/** Lines between neighbouring places. They only suggest a city, and are not its real roads. */
export const SKETCH_ROADS = PLACES.flatMap(roadsFrom);
