import { paths } from '@/domain/paths';
import type { Query } from 'firebase-admin/firestore';

import type { Server } from '../server';

/** The latest ping of each rider on a ride. */
export function pingsOf({ db }: Server, rideId: string): Query {
  return db.collection(paths.pings).where('rideId', '==', rideId);
}
