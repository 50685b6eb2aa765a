// The system may start the app just to run this task, so nothing here relies on React or on memory.
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { COLOR } from '@/constants/palette';
import { type Fix, type Ping, PING_INTERVAL_MS } from '@/domain/ping';
import { isRefusal } from '@/domain/refusal';
import type { Ride } from '@/domain/ride';
import { FORGOTTEN_RIDE_MS } from '@/domain/schedule';
import { type Instant, SECOND_MS } from '@/domain/time';
import { translator } from '@/utils/translator';

import { reportFailure } from './failures';
import { parts } from './parts';
import { isStillTravelling, sendPing } from './pings';
import { readStored, type Stored, stored, updateStored } from './storage';
import type { Tracker } from './tracker';
import { findFix, toFix } from './trip-location';

const TASK = 'trip-pings';
/** iOS reports about once a second, so fixes are thinned. The slack lets through Android's, which can come a little early. */
const MIN_GAP_MS = PING_INTERVAL_MS - SECOND_MS;

/** `until` ends the tracking on a phone that never gets back online to hear that the ride is over. */
type TrackedRide = { rideId: string; until: Instant };

let lastFixAt: Instant = 0;

function trackedRide(userId: string): Stored<TrackedRide | null> {
  return stored('account', userId, 'tracked-ride', null);
}

async function start(ride: Ride, userId: string): Promise<void> {
  const until = (ride.startedAt ?? Date.now()) + FORGOTTEN_RIDE_MS;
  await updateStored(trackedRide(userId), () => ({ rideId: ride.id, until }));
  lastFixAt = 0;
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: PING_INTERVAL_MS,
    // Without these two, pings stop in a traffic jam.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: translator.t('liveTrip.serviceTitle'),
      notificationBody: translator.t('liveTrip.serviceBody'),
      notificationColor: COLOR.accent,
    },
  });
}

async function stop(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

/** With the app closed, a refused ping is the only sign that the ride is over. A late ping is refused too, so it asks. */
async function sendOrStop(ping: Ping): Promise<void> {
  try {
    await sendPing(ping);
  } catch (error) {
    if (!isRefusal(error, 'not_allowed')) throw error;
    if (!(await isStillTravelling(ping.rideId, ping.userId))) await stop();
  }
}

async function handleFix(fix: Fix): Promise<void> {
  if (Math.abs(fix.at - lastFixAt) < MIN_GAP_MS) return;
  lastFixAt = fix.at;

  const { auth } = parts().firebase;
  await auth.authStateReady();
  const userId = auth.currentUser?.uid;
  if (!userId) return stop();
  const tracked = await readStored(trackedRide(userId));
  if (!tracked || fix.at > tracked.until) return stop();
  await sendOrStop({ ...fix, rideId: tracked.rideId, userId });
}

TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  // An error here means that the phone has no fix for now, which the age of the last ping already shows.
  const latest = error ? undefined : data.locations.at(-1);
  if (latest) await handleFix(toFix(latest)).catch(reportFailure);
});

export const locationTracker: Tracker = { start, stop, locate: findFix };
