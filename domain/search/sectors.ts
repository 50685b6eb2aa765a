import { bearing } from '../geo';
import type { Point } from '../point';
import { routeLines } from '../route';

const SECTOR_COUNT = 24;
const SECTOR_DEGREES = 360 / SECTOR_COUNT;

/** Bearings taken on flat maps centred at opposite ends of the country differ by under 1.5°. */
const FLAT_MAP_ERROR_DEGREES = 2;
const REACH_DEGREES = 90 + SECTOR_DEGREES / 2 + FLAT_MAP_ERROR_DEGREES;

const sectorName = (index: number): string => `s${index}`;

function degreesBetween(a: number, b: number): number {
  const difference = Math.abs(a - b);
  return Math.min(difference, 360 - difference);
}

export function sectorOf(pickup: Point, drop: Point): string {
  return sectorName(Math.floor(bearing(pickup, drop) / SECTOR_DEGREES));
}

/**
 * Every sector that holds a direction within 90° of some line of the route.
 * A drop can be further along than its pickup only in such a direction: docs/search.md shows why.
 */
export function sectorsAlong(route: Point[]): string[] {
  const bearings = routeLines(route).map((line) => bearing(line.from, line.to));
  return Array.from({ length: SECTOR_COUNT }, (_, index) => index)
    .filter((index) => {
      const middle = (index + 0.5) * SECTOR_DEGREES;
      return bearings.some((heading) => degreesBetween(middle, heading) <= REACH_DEGREES);
    })
    .map(sectorName);
}
