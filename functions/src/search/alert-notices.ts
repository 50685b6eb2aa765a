import { boundsAround } from '@/domain/geo';
import { rideNotice } from '@/domain/notice';
import { paths } from '@/domain/paths';
import type { Ride, RideState } from '@/domain/ride';
import { findSeat } from '@/domain/ride-rules/seats';
import { MATCH_RADIUS_M } from '@/domain/route-match';
import type { Alert } from '@/domain/search/alert';
import { isOpenTo, matchJourney } from '@/domain/search/results';
import { slotsOf } from '@/domain/search/slots';
import type { Instant } from '@/domain/time';
import type { Query } from 'firebase-admin/firestore';

import { sendNoticesTo } from '../notices/send-notices';
import type { Server } from '../server';
import { listOf } from '../snapshots';
import { loadBlockedIds } from '../users/blocks';
import { loadUsers } from '../users/load-users';

/** Alerts for the ride's time whose two ends both lie in the box around its route. */
function alertsNear({ db }: Server, ride: Ride): Query {
  const box = boundsAround(ride.stops, MATCH_RADIUS_M);
  let query = db
    .collection(paths.alerts)
    .where('slots', 'array-contains', slotsOf(ride.departAt).shortSlot);
  for (const end of ['journey.pickup', 'journey.drop']) {
    query = query
      .where(`${end}.lat`, '>=', box.south)
      .where(`${end}.lat`, '<=', box.north)
      .where(`${end}.lng`, '>=', box.west)
      .where(`${end}.lng`, '<=', box.east);
  }
  return query;
}

/** One notice for each person who is waiting for a ride like this one and has not already asked to join it. */
export async function sendAlertNotices(
  server: Server,
  state: RideState,
  now: Instant,
): Promise<void> {
  const { ride } = state;
  const matching = listOf<Alert>(await alertsNear(server, ride).get()).filter(
    ({ journey, userId, expiresAt }) =>
      expiresAt > now && !findSeat(state, userId) && matchJourney(ride, journey, now),
  );
  if (matching.length === 0) return;

  const alertOf = new Map(matching.map((alert) => [alert.userId, alert]));
  const [users, blockedIds] = await Promise.all([
    loadUsers(server, [...alertOf.keys()]),
    loadBlockedIds(server, ride.memberIds),
  ]);

  const notices = [...alertOf].flatMap(([userId, { journey }]) => {
    const user = users.get(userId);
    if (user?.standing !== 'active' || blockedIds.includes(userId) || !isOpenTo(ride, user)) {
      return [];
    }
    const stretch = { pickup: journey.pickup, drop: journey.drop };
    return rideNotice(ride, { userId, kind: 'ride_appeared', stretch, dueAt: now });
  });
  await sendNoticesTo(server, users, notices);
}
