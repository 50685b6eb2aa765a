import { DROP_SEAT } from '@/domain/calls/seats';
import type { Ping } from '@/domain/ping';
import * as travelling from '@/domain/ride-rules/travelling';

import { defineAction } from '../action';
import { changeRide } from '../rides/change-ride';
import { pingsOf } from '../rides/ride-pings';
import { listOf } from '../snapshots';

export const dropSeat = defineAction(DROP_SEAT, ({ request, ...context }) =>
  changeRide(context, request.rideId, async (state, tx) => {
    const pings = listOf<Ping>(await tx.get(pingsOf(context.server, request.rideId)));
    return travelling.dropSeat(state, context.user.id, pings, context.now);
  }),
);
