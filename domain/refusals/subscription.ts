/** The server's last word on a receipt: sending it again would get the same answer. */
export const RECEIPT_REFUSALS = ['receipt_invalid', 'receipt_expired', 'receipt_taken'] as const;

export type SubscriptionRefusal = (typeof RECEIPT_REFUSALS)[number];
