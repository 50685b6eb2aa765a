import * as Location from 'expo-location';

import type { Point } from '@/domain/point';
import { Refusal } from '@/domain/refusal';

export function toPoint({ coords }: Location.LocationObject): Point {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for permission if it has not been refused for good. */
export async function findCurrentPoint(): Promise<Point> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Refusal('location_denied');
  try {
    return toPoint(await Location.getCurrentPositionAsync());
  } catch {
    throw new Refusal('location_unknown');
  }
}

/** True once the user has said no, so that a screen need not ask again by itself. */
export async function hasDeniedLocation(): Promise<boolean> {
  const { status } = await Location.getForegroundPermissionsAsync();
  return status === Location.PermissionStatus.DENIED;
}
