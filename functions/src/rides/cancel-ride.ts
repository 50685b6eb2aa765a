import { CANCEL_RIDE } from '@/domain/calls/rides';
import * as hosting from '@/domain/ride-rules/hosting';

import { defineAction } from '../action';
import { changeOwnRide } from './change-ride';

export const cancelRide = defineAction(CANCEL_RIDE, ({ request, ...context }) =>
  changeOwnRide(context, request.rideId, (state) => hosting.cancelRide(state, context.now)),
);
