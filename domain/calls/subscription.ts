import { z } from 'zod';

import { defineCall } from './call';

/** Room for a signed transaction with its certificates. */
const MAX_RECEIPT_LENGTH = 20_000;

export type ReceiptStatus = 'active' | 'pending';

/** Open to a suspended account too, as the store goes on charging it. */
export const REDEEM_RECEIPT = defineCall<{ status: ReceiptStatus }>()(
  'redeemReceipt',
  'account',
  z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
);
