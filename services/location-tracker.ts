import * as Location from 'expo-location';

import { PING_INTERVAL_MS } from '@/domain/ping';

import type { Tracker } from './tracker';

const TASK = 'trip-pings';

export const locationTracker: Tracker = {
  start: () => Location.startLocationUpdatesAsync(TASK, { timeInterval: PING_INTERVAL_MS }),
  stop: () => Location.stopLocationUpdatesAsync(TASK),
};
