import { z } from 'zod';

import { fareSchema } from '../fare';
import { verdictSchema } from '../rating';
import { transactionIdSchema } from '../wallet';
import { defineCall, onRideSchema, onSeatSchema } from './call';

export const PAY_SHARE = defineCall()(
  'payShare',
  'account',
  onRideSchema.extend({ amount: fareSchema, transactionId: transactionIdSchema.nullable() }),
);

export const ANSWER_PAYMENT = defineCall()(
  'answerPayment',
  'account',
  onSeatSchema.extend({ received: z.boolean() }),
);

export const RATE_RIDER = defineCall()(
  'rateRider',
  'rider',
  onSeatSchema.extend(verdictSchema.shape),
);
