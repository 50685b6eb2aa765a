import * as Location from 'expo-location';

import type { Fix } from '@/domain/ping';
import { FIX_WAIT_MS } from '@/domain/raised-sos';
import { Refusal } from '@/domain/refusal';
import { within } from '@/utils/within';

import { watchForeground } from './connection';
import { toPoint } from './location';

export function toFix(location: Location.LocationObject): Fix {
  // iOS gives fractions of a millisecond.
  return { ...toPoint(location), at: Math.round(location.timestamp) };
}

/** Android stops timers once the screen is locked, as it may be straight after an SOS, so that ends the wait too. */
function freshLocation(): Promise<Location.LocationObject | null> {
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
  return new Promise((resolve) => {
    const stopWatching = watchForeground(() => resolve(null));
    void within(FIX_WAIT_MS, Location.getCurrentPositionAsync(options))
      .then(resolve)
      .finally(stopWatching);
  });
}

/** A fresh fix if one comes in time, else the last known one. */
export async function findFix(): Promise<Fix | null> {
  const [fresh, lastKnown] = await Promise.all([
    freshLocation(),
    within(FIX_WAIT_MS, Location.getLastKnownPositionAsync()),
  ]);
  const location = fresh ?? lastKnown;
  return location && toFix(location);
}

export type LocationStatus = 'ready' | 'unasked' | 'denied' | 'switchedOff';

export async function readLocationStatus(): Promise<LocationStatus> {
  const { granted, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  // An approximate location can be kilometres out, which would mislead the family and misprice a share.
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'denied';
  return (await Location.hasServicesEnabledAsync()) ? 'ready' : 'switchedOff';
}

/** "While using the app" is enough on both systems, as tracking always starts with the app in front. */
export async function askLocationPermission(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

/** Shows Android's own dialog, which rejects on "No thanks". iOS reports a switched-off location as denied. */
export async function askToSwitchLocationOn(): Promise<void> {
  try {
    await Location.enableNetworkProviderAsync();
  } catch {
    throw new Refusal('location_still_off');
  }
}
