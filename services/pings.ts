import { doc, getDocFromServer, where } from 'firebase/firestore';

import { paths } from '@/domain/paths';
import type { Ping } from '@/domain/ping';
import { isRefusal } from '@/domain/refusal';

import { parts } from './parts';
import { querySource, type Source } from './sources';
import { save } from './writes';

/** Only those still travelling may listen to this. */
export function pingsSource(rideId: string): Source<Ping[]> {
  return querySource(paths.pings, rideId, [where('rideId', '==', rideId)]);
}

const ownPingWatchers = new Set<(ping: Ping) => void>();

/** Hears each of this phone's pings as it is taken, whether or not it then reaches the server. */
export function watchOwnPings(onPing: (ping: Ping) => void): () => void {
  ownPingWatchers.add(onPing);
  return () => ownPingWatchers.delete(onPing);
}

/** A ping that cannot be sent is not queued, as the next one replaces it. */
export function sendPing(ping: Ping): Promise<void> {
  ownPingWatchers.forEach((onPing) => onPing(ping));
  return save({ path: paths.ping(ping.rideId, ping.userId), set: ping });
}

export async function sendFreshPing(rideId: string, userId: string): Promise<void> {
  const fix = await parts().tracker.locate();
  if (fix) await sendPing({ ...fix, rideId, userId });
}

export async function isStillTravelling(rideId: string, userId: string): Promise<boolean> {
  const summary = doc(parts().firebase.db, paths.rideSummary(userId, rideId));
  try {
    return (await getDocFromServer(summary)).get('phase') === 'travelling';
  } catch (error) {
    // Only a deleted account is refused its own summary.
    if (isRefusal(error, 'not_allowed')) return false;
    throw error;
  }
}
