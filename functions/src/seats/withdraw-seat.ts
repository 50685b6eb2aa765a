import { WITHDRAW_SEAT } from '@/domain/calls/seats';
import { releaseSeat } from '@/domain/ride-rules/joining';

import { defineAction } from '../action';
import { changeRide } from '../rides/change-ride';

export const withdrawSeat = defineAction(WITHDRAW_SEAT, ({ request, ...context }) =>
  changeRide(context, request.rideId, (state) => releaseSeat(state, context.user.id, 'withdrawn')),
);
