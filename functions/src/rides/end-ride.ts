import { END_RIDE } from '@/domain/calls/rides';
import type { Ping } from '@/domain/ping';
import * as travelling from '@/domain/ride-rules/travelling';

import { defineAction } from '../action';
import { listOf } from '../snapshots';
import { changeOwnRide } from './change-ride';
import { expirePings, pingsOf } from './ride-pings';

export const endRide = defineAction(END_RIDE, ({ request, ...context }) =>
  changeOwnRide(context, request.rideId, async (state, tx) => {
    const pings = await tx.get(pingsOf(context.server, request.rideId));
    const ended = travelling.endRide(state, listOf<Ping>(pings), context.now);
    if (ended !== state) expirePings(tx, pings, context.now);
    return ended;
  }),
);
