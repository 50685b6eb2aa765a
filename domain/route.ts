import polyline from '@mapbox/polyline';

import { displacement, metresBetween } from './geo';
import type { Pin, Point } from './point';
import type { Stop } from './ride';

/** One straight stretch between two neighbouring stops. */
export type RouteLine = { from: Point; to: Point; startM: number; lengthM: number };

/** How far along the route its nearest point is, and how far from the route the point itself is. */
export type RoutePosition = { offsetM: number; awayM: number };

export function routeLines(route: Point[]): RouteLine[] {
  const lines: RouteLine[] = [];
  let startM = 0;
  for (let i = 1; i < route.length; i++) {
    const lengthM = metresBetween(route[i - 1], route[i]);
    lines.push({ from: route[i - 1], to: route[i], startM, lengthM });
    startM += lengthM;
  }
  return lines;
}

export function routeLengthM(route: Point[]): number {
  return Math.round(routeLines(route).reduce((sum, line) => sum + line.lengthM, 0));
}

export function routeStops(pins: Pin[]): Stop[] {
  return pins.map((pin, index) => ({ ...pin, offsetM: routeLengthM(pins.slice(0, index + 1)) }));
}

export function pointOnLine({ from, to }: RouteLine, fraction: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

export function positionOnLine(line: RouteLine, point: Point): RoutePosition {
  const start = displacement(point, line.from);
  const end = displacement(point, line.to);
  const east = end.east - start.east;
  const north = end.north - start.north;
  const projected =
    line.lengthM === 0 ? 0 : -(start.east * east + start.north * north) / (east ** 2 + north ** 2);
  const fraction = Math.min(1, Math.max(0, projected));
  return {
    offsetM: Math.round(line.startM + line.lengthM * fraction),
    awayM: Math.hypot(start.east + east * fraction, start.north + north * fraction),
  };
}

export function positionOnRoute(route: Point[], point: Point): RoutePosition {
  return routeLines(route)
    .map((line) => positionOnLine(line, point))
    .reduce((nearest, position) => (position.awayM < nearest.awayM ? position : nearest));
}

export function pointAtOffset(route: Point[], offsetM: number): Point {
  const line = routeLines(route).find(({ startM, lengthM }) => offsetM < startM + lengthM);
  if (line) return pointOnLine(line, (offsetM - line.startM) / line.lengthM);
  const { lat, lng } = route[route.length - 1];
  return { lat, lng };
}

export function encodeRoute(route: Point[]): string {
  return polyline.encode(route.map(({ lat, lng }) => [lat, lng]));
}

/** For drawing. Encoding rounds to about a metre, so rules work from the ride's stops instead. */
export function decodeRoute(routePolyline: string): Point[] {
  return polyline.decode(routePolyline).map(([lat, lng]) => ({ lat, lng }));
}
