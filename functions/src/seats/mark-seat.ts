import { MARK_SEAT } from '@/domain/calls/seats';
import * as travelling from '@/domain/ride-rules/travelling';

import { defineAction } from '../action';
import { changeRide, requireHost } from '../rides/change-ride';

export const markSeat = defineAction(MARK_SEAT, ({ request, ...context }) =>
  changeRide(context, request.rideId, (state) => {
    const saysNotPickedUp = request.riderId === context.user.id && request.status === 'no_show';
    if (!saysNotPickedUp) requireHost(state, context.user);
    return travelling.markSeat(state, request.riderId, request.status);
  }),
);
