import { ACCEPT_SEAT } from '@/domain/calls/seats';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import { holdsSeat, mayStillJoin } from '@/domain/ride-rules/allowed';
import * as joining from '@/domain/ride-rules/joining';

import { defineAction } from '../action';
import { loadClashes } from './clashes';
import { applyRule, commitRides, requireHost } from '../rides/change-ride';
import { isBlockedFrom } from '../users/blocks';
import { liveUser } from '../users/load-users';

/** The joiner's clashing requests are withdrawn in the same transaction, so two hosts cannot both win. */
export const acceptSeat = defineAction(ACCEPT_SEAT, async ({ request, ...context }) => {
  const { server, user, now } = context;
  const { rideId, riderId } = request;

  await commitRides(context, async (tx) => {
    const accepted = await applyRule(server, tx, rideId, (state) => {
      requireHost(state, user);
      return joining.acceptSeat(state, riderId, now);
    });
    const { ride } = accepted.before;
    const isRepeat = ride.memberIds.includes(riderId);
    if (isRepeat) return [];

    // The host is never told which of these stands in the way, as that is the joiner's own business.
    const joiner = liveUser(await tx.get(server.db.doc(paths.user(riderId))));
    if (!joiner || !mayStillJoin(ride, joiner)) throw new Refusal('request_gone');
    if (await isBlockedFrom(server, tx, ride, riderId)) throw new Refusal('request_gone');
    const clashes = await loadClashes(server, tx, riderId, ride);
    if (clashes.some((other) => holdsSeat(other.seatStatus))) throw new Refusal('request_gone');

    const withdrawals = clashes
      .filter((other) => other.seatStatus === 'requested')
      .map((other) =>
        applyRule(server, tx, other.rideId, (state) =>
          joining.releaseSeat(state, riderId, 'withdrawn'),
        ),
      );
    return [accepted, ...(await Promise.all(withdrawals))];
  });
});
