import type { Point } from '@/domain/point';

/** Two corners of the middle of Dhaka, which a map shows when it has nothing better. */
export const DHAKA_VIEW: Point[] = [
  { lat: 23.73, lng: 90.36 },
  { lat: 23.81, lng: 90.43 },
];
