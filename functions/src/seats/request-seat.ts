import { REQUEST_SEAT } from '@/domain/calls/seats';
import { Refusal } from '@/domain/refusal';
import { holdsSeat } from '@/domain/ride-rules/allowed';
import * as joining from '@/domain/ride-rules/joining';
import { findSeat } from '@/domain/ride-rules/seats';

import { defineAction } from '../action';
import { loadClashes } from './clashes';
import { changeRide } from '../rides/change-ride';
import { requireReadyToRide } from '../rides/require-ready';
import { isBlockedFrom } from '../users/blocks';

export const requestSeat = defineAction(REQUEST_SEAT, ({ request, ...context }) =>
  changeRide(context, request.rideId, async (state, tx) => {
    const { server, user, now } = context;

    // A retry must succeed even if one of the checks below has stopped holding since.
    if (joining.isStanding(findSeat(state, user.id))) {
      return joining.requestSeat(state, user, request, now);
    }

    const joiner = await requireReadyToRide(server, tx, user.id);
    // A block is never given as the reason, or the blocked person would learn of it.
    if (await isBlockedFrom(server, tx, state.ride, user.id)) throw new Refusal('ride_unavailable');
    const clashes = await loadClashes(server, tx, user.id, state.ride);
    if (clashes.some((other) => holdsSeat(other.seatStatus))) throw new Refusal('already_booked');
    return joining.requestSeat(state, joiner, request, now);
  }),
);
