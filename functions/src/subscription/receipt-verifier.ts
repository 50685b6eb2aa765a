import type { Instant } from '@/domain/time';

/** What the store says of a receipt. `purchaseId` stays the same across renewals. */
export type ReceiptVerdict =
  | { status: 'active'; purchaseId: string; endsAt: Instant }
  | { status: 'pending' }
  | { status: 'invalid' };

export type ReceiptVerifier = { verify: (receipt: string) => Promise<ReceiptVerdict> };

/** With no store to ask, no receipt can be trusted. */
export const refuseEveryReceipt: ReceiptVerifier = { verify: async () => ({ status: 'invalid' }) };
