import { DECLINE_SEAT } from '@/domain/calls/seats';
import { releaseSeat } from '@/domain/ride-rules/joining';

import { defineAction } from '../action';
import { changeOwnRide } from '../rides/change-ride';

export const declineSeat = defineAction(DECLINE_SEAT, ({ request, ...context }) =>
  changeOwnRide(context, request.rideId, (state) =>
    releaseSeat(state, request.riderId, 'declined'),
  ),
);
