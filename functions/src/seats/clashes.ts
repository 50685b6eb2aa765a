import { paths } from '@/domain/paths';
import type { Ride, RideSummary } from '@/domain/ride';
import { CLASH_WINDOW_MS } from '@/domain/schedule';
import type { Transaction } from 'firebase-admin/firestore';

import type { Server } from '../server';
import { listOf } from '../snapshots';

/** A joiner's other rides that leave too close to this one for them to take both. */
export async function loadClashes(
  { db }: Server,
  tx: Transaction,
  riderId: string,
  ride: Ride,
): Promise<RideSummary[]> {
  const nearby = await tx.get(
    db
      .collection(paths.rideSummaries(riderId))
      .where('phase', 'in', ['upcoming', 'travelling'])
      .where('departAt', '>=', ride.departAt - CLASH_WINDOW_MS)
      .where('departAt', '<=', ride.departAt + CLASH_WINDOW_MS),
  );
  return listOf<RideSummary>(nearby).filter(({ rideId }) => rideId !== ride.id);
}
