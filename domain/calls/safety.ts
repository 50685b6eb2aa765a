import { z } from 'zod';

import { complaintSchema } from '../report';
import type { ContactResult, SosEvent } from '../sos';
import { defineCall, idSchema, onRideSchema, onSeatSchema } from './call';

/** Anywhere on Earth: a stray fix is no reason to refuse an SOS. */
const fixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  at: z.int(),
});

/** Its times are the phone's. `sentAt` lets the server correct them for a clock that is wrong. */
export const RAISE_SOS = defineCall<SosEvent>()(
  'raiseSos',
  'account',
  onRideSchema.extend({
    id: idSchema,
    fix: fixSchema.nullable(),
    createdAt: z.int(),
    sentAt: z.int(),
    /** True if the rider was safe again before the server could be told. */
    isSafe: z.boolean(),
  }),
);

export const MARK_SAFE = defineCall<SosEvent>()('markSafe', 'account', z.object({ id: idSchema }));

export type TripLink = { token: string; url: string };

export const CREATE_TRIP_LINK = defineCall<TripLink>()('createTripLink', 'account', onRideSchema);

/** Texts one of the caller's links to their trusted contacts. */
export const TEXT_TRIP_LINK = defineCall<ContactResult[]>()(
  'textTripLink',
  'account',
  z.object({ token: z.string().max(64) }),
);

export const REVOKE_TRIP_LINKS = defineCall()('revokeTripLinks', 'account', onRideSchema);

export const REPORT_RIDER = defineCall()(
  'reportRider',
  'rider',
  onSeatSchema.extend({ ...complaintSchema.shape, id: idSchema, messageId: idSchema.nullable() }),
);
