import { paths } from '@/domain/paths';
import { AFTER_RIDE_MS } from '@/domain/schedule';
import type { Instant } from '@/domain/time';
import type { Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

import type { Server } from '../server';

/** The latest ping of each rider on a ride. */
export function pingsOf({ db }: Server, rideId: string): Query {
  return db.collection(paths.pings).where('rideId', '==', rideId);
}

/** Dates a finished ride's pings for the sweep to delete. */
export function expirePings(tx: Transaction, pings: QuerySnapshot, endedAt: Instant): void {
  for (const ping of pings.docs) tx.update(ping.ref, { expiresAt: endedAt + AFTER_RIDE_MS });
}
