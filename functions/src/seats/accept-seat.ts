import { ACCEPT_SEAT } from '@/domain/calls/seats';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import { hasBlockedMember, holdsSeat, mayStillJoin } from '@/domain/ride-rules/allowed';
import * as joining from '@/domain/ride-rules/joining';

import { defineAction } from '../action';
import { loadClashes } from './clashes';
import { applyRule, commitRides, requireHost } from '../rides/change-ride';
import { loadBlockedIds } from '../users/blocks';
import { liveUser } from '../users/load-users';

/** The joiner's clashing requests are withdrawn in the same transaction, so two hosts cannot both win. */
export const acceptSeat = defineAction(ACCEPT_SEAT, async ({ request, ...context }) => {
  const { server, user, now } = context;
  const { rideId, riderId } = request;
  const blockedIds = await loadBlockedIds(server, [riderId]);

  await commitRides(context, async (tx) => {
    const accepted = await applyRule(server, tx, rideId, (state) => {
      requireHost(state, user);
      return joining.acceptSeat(state, riderId, now);
    });
    const isRepeat = accepted.before?.ride.memberIds.includes(riderId);
    if (isRepeat) return [];

    // The host is never told which of these stands in the way, as that is the joiner's own business.
    const { ride } = accepted.after;
    const joiner = liveUser(await tx.get(server.db.doc(paths.user(riderId))));
    if (!joiner || !mayStillJoin(ride, joiner)) throw new Refusal('request_gone');
    if (hasBlockedMember(ride, blockedIds)) throw new Refusal('request_gone');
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
