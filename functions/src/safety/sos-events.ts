import { paths } from '@/domain/paths';
import type { SosEvent } from '@/domain/sos';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { Server } from '../server';
import { listOf } from '../snapshots';

export function sosEventRef({ db }: Server, id: string): DocumentReference {
  return db.collection(paths.sosEvents).doc(id);
}

/** One rider's events on one ride, newest first. */
export async function loadSosEvents(
  { db }: Server,
  rideId: string,
  riderId: string,
): Promise<SosEvent[]> {
  const found = await db
    .collection(paths.sosEvents)
    .where('rideId', '==', rideId)
    .where('riderId', '==', riderId)
    .get();
  return listOf<SosEvent>(found).sort((a, b) => b.createdAt - a.createdAt);
}
