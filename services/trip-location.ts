import * as Location from 'expo-location';

import type { Fix } from '@/domain/ping';
import { FIX_WAIT_MS } from '@/domain/raised-sos';
import { within } from '@/utils/within';

import { toPoint } from './location';

export function toFix(location: Location.LocationObject): Fix {
  // iOS gives fractions of a millisecond.
  return { ...toPoint(location), at: Math.round(location.timestamp) };
}

/** A fresh fix if one comes in time, else the last known one. */
export async function findFix(): Promise<Fix | null> {
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
  const [fresh, lastKnown] = await Promise.all([
    within(FIX_WAIT_MS, Location.getCurrentPositionAsync(options)),
    within(FIX_WAIT_MS, Location.getLastKnownPositionAsync()),
  ]);
  const location = fresh ?? lastKnown;
  return location && toFix(location);
}

export type LocationPermission = `${Location.PermissionStatus}`;

export async function readLocationPermission(): Promise<LocationPermission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

/** "While using the app" is enough on both systems, as tracking always starts with the app in front. */
export async function askLocationPermission(): Promise<LocationPermission> {
  return (await Location.requestForegroundPermissionsAsync()).status;
}
