import { EDIT_FARE } from '@/domain/calls/rides';
import * as hosting from '@/domain/ride-rules/hosting';

import { defineAction } from '../action';
import { changeOwnRide } from './change-ride';

export const editFare = defineAction(EDIT_FARE, ({ request, ...context }) =>
  changeOwnRide(context, request.rideId, (state) => hosting.editFare(state, request.fareTotal)),
);
