import { EDIT_MEETING } from '@/domain/calls/rides';
import * as hosting from '@/domain/ride-rules/hosting';

import { defineAction } from '../action';
import { changeOwnRide } from './change-ride';

export const editMeeting = defineAction(EDIT_MEETING, ({ request, ...context }) =>
  changeOwnRide(context, request.rideId, (state) => hosting.editMeeting(state, request)),
);
