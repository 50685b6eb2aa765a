import type { Point } from './point';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export type Bounds = { south: number; north: number; west: number; east: number };

/** In metres. */
type Displacement = { east: number; north: number };

export function metresPerDegreeLng(lat: number): number {
  return METRES_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Where `to` lies on a flat map centred on `from`. */
export function displacement(from: Point, to: Point): Displacement {
  return {
    east: (to.lng - from.lng) * metresPerDegreeLng(from.lat),
    north: (to.lat - from.lat) * METRES_PER_DEGREE_LAT,
  };
}

export function moved(from: Point, { east, north }: Displacement): Point {
  return {
    lat: from.lat + north / METRES_PER_DEGREE_LAT,
    lng: from.lng + east / metresPerDegreeLng(from.lat),
  };
}

/** Flat-map distance at the points' middle latitude. Across Bangladesh it is within 0.1% of the great circle. */
export function metresBetween(a: Point, b: Point): number {
  const east = (b.lng - a.lng) * metresPerDegreeLng((a.lat + b.lat) / 2);
  return Math.hypot(east, (b.lat - a.lat) * METRES_PER_DEGREE_LAT);
}

/** Degrees clockwise from north: at least 0, and under 360. */
export function bearing(from: Point, to: Point): number {
  const { east, north } = displacement(from, to);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** A box that holds everything within `marginM` of the points. */
export function boundsAround(points: Point[], marginM: number): Bounds {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const latMargin = marginM / METRES_PER_DEGREE_LAT;
  const north = Math.max(...lats) + latMargin;
  // A degree of longitude is shortest at the northern edge, so a margin measured there is enough everywhere.
  const lngMargin = marginM / metresPerDegreeLng(north);
  return {
    south: Math.min(...lats) - latMargin,
    north,
    west: Math.min(...lngs) - lngMargin,
    east: Math.max(...lngs) + lngMargin,
  };
}
