import { paths } from '@/domain/paths';
import { isBeforeStart } from '@/domain/ride-rules/allowed';
import { cancelRide } from '@/domain/ride-rules/hosting';
import { endRide } from '@/domain/ride-rules/travelling';
import { FORGOTTEN_RIDE_MS, STALE_RIDE_MS } from '@/domain/schedule';
import type { Instant } from '@/domain/time';
import type { Query } from 'firebase-admin/firestore';

import { finishAll } from '../finish-all';
import { changeRide, type RideContext, type RideRule } from '../rides/change-ride';
import { expirePings, pingsOf } from '../rides/ride-pings';
import type { Server } from '../server';

const RIDES_A_SWEEP = 200;

async function changeEach(context: RideContext, rides: Query, rule: RideRule): Promise<void> {
  const batch = await rides.limit(RIDES_A_SWEEP).select().get();
  await finishAll(batch.docs.map(({ id }) => changeRide(context, id, rule)));
}

export function cancelStaleRides(server: Server, now: Instant): Promise<void> {
  const stale = server.db
    .collection(paths.rides)
    .where('status', 'in', ['open', 'full'])
    .where('departAt', '<=', now - STALE_RIDE_MS);

  // The host may start the ride between the query and the transaction.
  return changeEach({ server, user: null, now }, stale, (state) =>
    isBeforeStart(state.ride) ? cancelRide(state, now) : state,
  );
}

export function completeForgottenRides(server: Server, now: Instant): Promise<void> {
  const forgotten = server.db
    .collection(paths.rides)
    .where('status', '==', 'in_progress')
    .where('startedAt', '<=', now - FORGOTTEN_RIDE_MS);

  return changeEach({ server, user: null, now }, forgotten, async (state, tx) => {
    // A phone that is still pinging is on some later journey, so no ping may shorten a leg.
    const ended = endRide(state, [], now);
    if (ended !== state) expirePings(tx, await tx.get(pingsOf(server, state.ride.id)), now);
    return ended;
  });
}
