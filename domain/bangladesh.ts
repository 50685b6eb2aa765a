import type { Point } from './point';

/**
 * A model-written outline, clockwise from the northern tip. It is no map of the border: it runs a
 * little outside it, because refusing a rider in a border town is worse than accepting a pin just across.
 */
// prettier-ignore
const OUTLINE: [lat: number, lng: number][] = [
  // Banglabandha to Kurigram
  [26.66, 88.33], [26.66, 88.48], [26.55, 88.62], [26.46, 88.8], [26.5, 88.98], [26.42, 89.15],
  [26.15, 89.25], [26.09, 89.5], [26.29, 89.58], [26.28, 89.75], [25.98, 89.93], [25.36, 89.94],
  // Below the Meghalaya hills, and round Sylhet
  [25.25, 90.4], [25.26, 91.2], [25.23, 91.7], [25.25, 92.1], [25.08, 92.5], [24.85, 92.57],
  [24.76, 92.36], [24.48, 92.28], [24.3, 92.05], [24.08, 91.95], [24.02, 91.5],
  // Round Tripura
  [23.9, 91.3], [23.6, 91.27], [23.33, 91.39], [23.32, 91.55], [23.05, 91.65], [23.3, 91.72],
  [23.5, 91.85], [23.79, 91.9],
  // The Hill Tracts, Teknaf and Saint Martin's
  [23.78, 92.33], [23.3, 92.47], [22.7, 92.6], [22.1, 92.73], [21.23, 92.73], [21.3, 92.33],
  [21.05, 92.31], [20.72, 92.41], [20.52, 92.39], [20.52, 92.25],
  // The bay
  [21.4, 91.8], [21.55, 89.1],
  // The Sundarbans to Rajshahi
  [22.2, 88.98], [22.7, 88.86], [23.15, 88.78], [23.22, 88.66], [23.6, 88.5], [23.9, 88.52],
  [24.2, 88.62],
  // Chapainawabganj to Tetulia
  [24.45, 88.05], [24.68, 87.95], [24.98, 88.08], [25, 88.3], [25.25, 88.38], [25.26, 88.85],
  [25.42, 88.8], [25.5, 88.48], [25.8, 88.03], [26.15, 88.1], [26.45, 88.28],
];

/** A line due east from a point inside an outline crosses it an odd number of times. */
export function isInBangladesh({ lat, lng }: Point): boolean {
  const crossings = OUTLINE.filter(([fromLat, fromLng], index) => {
    const [toLat, toLng] = OUTLINE[(index + 1) % OUTLINE.length];
    const spansLat = Math.min(fromLat, toLat) <= lat && lat < Math.max(fromLat, toLat);
    return spansLat && lng < fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng);
  });
  return crossings.length % 2 === 1;
}
