import { paths } from '@/domain/paths';
import type { RideSummary } from '@/domain/ride';
import { isBeforeStart } from '@/domain/ride-rules/allowed';
import { cancelRide } from '@/domain/ride-rules/hosting';
import { releaseSeat } from '@/domain/ride-rules/joining';
import type { Instant } from '@/domain/time';

import type { Server } from '../server';
import { listOf } from '../snapshots';
import { changeRide } from './change-ride';

/** Cancels the rides that a person hosts and withdraws their seats: all of them, or those that `mustLeave` picks. */
export async function leaveUpcomingRides(
  server: Server,
  userId: string,
  now: Instant,
  mustLeave: (ride: RideSummary) => boolean = () => true,
): Promise<void> {
  const upcoming = listOf<RideSummary>(
    await server.db.collection(paths.rideSummaries(userId)).where('phase', '==', 'upcoming').get(),
  );

  const rideIds = upcoming.filter(mustLeave).map(({ rideId }) => rideId);
  // One at a time: together, the listings of a few long rides would pass a transaction's 10 MiB.
  for (const rideId of rideIds) {
    await changeRide({ server, user: null, now }, rideId, (state) => {
      if (!isBeforeStart(state.ride)) return state;
      if (state.ride.hostId === userId) return cancelRide(state, now);
      return releaseSeat(state, userId, 'withdrawn');
    });
  }
}
