import * as Location from 'expo-location';

import type { Point } from '@/domain/point';
import { Refusal } from '@/domain/refusal';
import { SECOND_MS } from '@/domain/time';
import { within } from '@/utils/within';

export function toPoint({ coords }: Location.LocationObject): Point {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Indoors, a phone can look for a fix without end. */
const SEARCH_MS = 20 * SECOND_MS;

/** Asks for permission if it has not been refused for good. */
export async function findCurrentPoint(options?: Location.LocationOptions): Promise<Point> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Refusal('location_denied');

  const location = await within(SEARCH_MS, Location.getCurrentPositionAsync(options));
  if (!location) throw new Refusal('location_unknown');
  return toPoint(location);
}

/** True once the user has said no, so that a screen need not ask again by itself. */
export async function hasDeniedLocation(): Promise<boolean> {
  const { status } = await Location.getForegroundPermissionsAsync();
  return status === Location.PermissionStatus.DENIED;
}
