import { START_RIDE } from '@/domain/calls/rides';
import { paths } from '@/domain/paths';
import type { Ride } from '@/domain/ride';
import * as travelling from '@/domain/ride-rules/travelling';

import { defineAction } from '../action';
import { listOf } from '../snapshots';
import { changeOwnRide } from './change-ride';

export const startRide = defineAction(START_RIDE, ({ request, ...context }) =>
  changeOwnRide(context, request.rideId, async (state, tx) => {
    const underWay = await tx.get(
      context.server.db
        .collection(paths.rides)
        .where('travellerIds', 'array-contains-any', state.ride.memberIds),
    );
    const busyIds = listOf<Ride>(underWay).flatMap((ride) => ride.travellerIds);
    return travelling.startRide(state, busyIds, context.now);
  }),
);
