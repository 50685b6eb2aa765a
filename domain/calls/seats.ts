import { z } from 'zod';

import { fareSchema } from '../fare';
import { pinSchema } from '../pin';
import { defineCall, onRideSchema, onSeatSchema } from './call';

export const REQUEST_SEAT = defineCall()(
  'requestSeat',
  'rider',
  onRideSchema.extend({ pickup: pinSchema, drop: pinSchema, fareSeen: fareSchema }),
);

export const ACCEPT_SEAT = defineCall()('acceptSeat', 'rider', onSeatSchema);

export const DECLINE_SEAT = defineCall()('declineSeat', 'rider', onSeatSchema);

export const WITHDRAW_SEAT = defineCall()('withdrawSeat', 'rider', onRideSchema);

/** The host marks anyone. A joiner may only mark their own seat no_show: "I wasn't picked up". */
export const MARK_SEAT = defineCall()(
  'markSeat',
  'account',
  onSeatSchema.extend({ status: z.enum(['aboard', 'no_show']) }),
);

/** "I've been dropped". */
export const DROP_SEAT = defineCall()('dropSeat', 'account', onRideSchema);
