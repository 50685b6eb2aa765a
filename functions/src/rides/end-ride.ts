import { END_RIDE } from '@/domain/calls/rides';
import type { Ping } from '@/domain/ping';
import * as travelling from '@/domain/ride-rules/travelling';
import { AFTER_RIDE_MS } from '@/domain/schedule';

import { defineAction } from '../action';
import { listOf } from '../snapshots';
import { changeOwnRide, type RideContext, type RideRule } from './change-ride';
import { pingsOf } from './ride-pings';

/** Completes a ride and dates its pings for the sweep to delete. */
export function completion({ server, now }: RideContext): RideRule {
  return async (state, tx) => {
    const pings = await tx.get(pingsOf(server, state.ride.id));
    const ended = travelling.endRide(state, listOf<Ping>(pings), now);
    if (ended !== state) {
      for (const ping of pings.docs) tx.update(ping.ref, { expiresAt: now + AFTER_RIDE_MS });
    }
    return ended;
  };
}

export const endRide = defineAction(END_RIDE, ({ request, ...context }) =>
  changeOwnRide(context, request.rideId, completion(context)),
);
