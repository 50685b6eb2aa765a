import { REQUEST_SEAT } from '@/domain/calls/seats';
import { Refusal } from '@/domain/refusal';
import { hasBlockedMember, holdsSeat } from '@/domain/ride-rules/allowed';
import * as joining from '@/domain/ride-rules/joining';
import { findSeat } from '@/domain/ride-rules/seats';

import { defineAction } from '../action';
import { loadClashes } from './clashes';
import { changeRide } from '../rides/change-ride';
import { requireReadyToRide } from '../rides/require-ready';
import { loadBlockedIds } from '../users/blocks';

export const requestSeat = defineAction(REQUEST_SEAT, async ({ request, ...context }) => {
  const { server, user, now } = context;
  const blockedIds = await loadBlockedIds(server, [user.id]);

  await changeRide(context, request.rideId, async (state, tx) => {
    // A retry must succeed even if one of these checks has stopped holding since.
    if (!joining.isStanding(findSeat(state, user.id))) {
      await requireReadyToRide(server, tx, user.id);
      // A block is never given as the reason, or the blocked person would learn of it.
      if (hasBlockedMember(state.ride, blockedIds)) throw new Refusal('ride_unavailable');
      const clashes = await loadClashes(server, tx, user.id, state.ride);
      if (clashes.some((other) => holdsSeat(other.seatStatus))) throw new Refusal('already_booked');
    }
    return joining.requestSeat(state, user, request, now);
  });
});
