import { z } from 'zod';

import { fareSchema } from '../fare';
import { meetingNoteSchema } from '../meeting';
import { rideOfferSchema } from '../ride-offer';
import { defineCall, onRideSchema } from './call';

/** The phone makes the id, so that a retry finds the ride and does not post it again. */
export const POST_RIDE = defineCall()(
  'postRide',
  'rider',
  onRideSchema.extend({ offer: rideOfferSchema, waitedMs: z.int().min(0) }),
);

export const EDIT_FARE = defineCall()(
  'editFare',
  'rider',
  onRideSchema.extend({ fareTotal: fareSchema }),
);

export const EDIT_MEETING = defineCall()(
  'editMeeting',
  'rider',
  onRideSchema.extend(meetingNoteSchema.shape),
);

export const CANCEL_RIDE = defineCall()('cancelRide', 'rider', onRideSchema);

export const START_RIDE = defineCall()('startRide', 'rider', onRideSchema);

export const END_RIDE = defineCall()('endRide', 'account', onRideSchema);

/** Copies the caller's name and wallet number to the rides that still show them. */
export const REFRESH_RIDES = defineCall()('refreshRides', 'rider', z.object({}));
