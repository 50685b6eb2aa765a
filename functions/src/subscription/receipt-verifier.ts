import type { Instant } from '@/domain/time';

/** `purchaseId` stays the same across renewals. */
export type Purchase = { purchaseId: string; endsAt: Instant };

/** What the store says of a receipt. */
type ReceiptVerdict =
  ({ status: 'active' } & Purchase) | { status: 'pending' } | { status: 'invalid' };

/** A store that cannot be reached must throw. `invalid` tells the phone to discard the receipt. */
export type ReceiptVerifier = { verify: (receipt: string) => Promise<ReceiptVerdict> };

/** With no store to ask, no receipt can be trusted. */
export const refuseEveryReceipt: ReceiptVerifier = { verify: async () => ({ status: 'invalid' }) };
