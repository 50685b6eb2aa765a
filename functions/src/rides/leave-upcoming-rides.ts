import { paths } from '@/domain/paths';
import { isBeforeStart } from '@/domain/ride-rules/allowed';
import { cancelRide } from '@/domain/ride-rules/hosting';
import { releaseSeat } from '@/domain/ride-rules/joining';
import type { Instant } from '@/domain/time';

import type { Server } from '../server';
import { changeRide } from './change-ride';

/** Cancels the rides that a person hosts and withdraws their seats, for a deletion or a suspension. */
export async function leaveUpcomingRides(
  server: Server,
  userId: string,
  now: Instant,
): Promise<void> {
  const upcoming = await server.db
    .collection(paths.rideSummaries(userId))
    .where('phase', '==', 'upcoming')
    .get();

  await Promise.all(
    upcoming.docs.map(({ id }) =>
      changeRide({ server, user: null, now }, id, (state) => {
        if (!isBeforeStart(state.ride)) return state;
        if (state.ride.hostId === userId) return cancelRide(state, now);
        return releaseSeat(state, userId, 'withdrawn');
      }),
    ),
  );
}
