import { boundsAround, displacement, METRES_PER_DEGREE_LAT, metresPerDegreeLng } from './geo';
import type { Point } from './point';

export type Frame = {
  toXy: (point: Point) => { x: number; y: number };
  toPoint: (x: number, y: number) => Point;
};

/** Centres the points, and `marginM` around them, in a box on a drawing with north up. */
export function fitToFrame(
  points: Point[],
  marginM: number,
  box: { top: number; width: number; height: number },
): Frame {
  const { south, north, west, east } = boundsAround(points, marginM);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const corner = displacement(centre, { lat: north, lng: east });
  const unitsPerMetre = Math.min(box.width / corner.east, box.height / corner.north) / 2;
  const middle = { x: box.width / 2, y: box.top + box.height / 2 };

  return {
    toXy(point) {
      const offset = displacement(centre, point);
      return {
        x: middle.x + offset.east * unitsPerMetre,
        y: middle.y - offset.north * unitsPerMetre,
      };
    },
    toPoint: (x, y) => ({
      lat: centre.lat + (middle.y - y) / unitsPerMetre / METRES_PER_DEGREE_LAT,
      lng: centre.lng + (x - middle.x) / unitsPerMetre / metresPerDegreeLng(centre.lat),
    }),
  };
}
