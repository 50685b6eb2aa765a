import { REFRESH_RIDES } from '@/domain/calls/rides';
import { paths } from '@/domain/paths';
import { MAX_UPCOMING_RIDES } from '@/domain/ride-offer';
import { withSeat } from '@/domain/ride-rules/seats';
import { riderCard } from '@/domain/user';

import { defineAction } from '../action';
import { changeRides } from './change-ride';
import { liveUser } from '../users/load-users';

export const refreshRides = defineAction(REFRESH_RIDES, async (context) => {
  const { server, user } = context;
  const summaries = server.db.collection(paths.rideSummaries(user.id));
  const [ahead, unsettled] = await Promise.all([
    summaries.where('phase', 'in', ['upcoming', 'travelling']).get(),
    summaries
      .where('role', '==', 'host')
      .where('paymentStatus', '==', 'unpaid')
      .orderBy('departAt', 'desc')
      .limit(MAX_UPCOMING_RIDES)
      .get(),
  ]);

  const rideIds = new Set([...ahead.docs, ...unsettled.docs].map(({ id }) => id));

  // Every change to a ride takes its host's name and wallet afresh, so only a joiner's card needs a rule.
  await changeRides(context, [...rideIds], async (state, tx) => {
    const rider = liveUser(await tx.get(server.db.doc(paths.user(user.id))));
    return rider ? withSeat(state, rider.id, { rider: riderCard(rider) }) : state;
  });
});
