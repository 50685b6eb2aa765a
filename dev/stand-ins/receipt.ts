// The fake store's receipts, which the app's stand-in issues and the server's reads.
import type { Purchase } from '@/functions/src/subscription/receipt-verifier';

export type FakePurchase = Purchase & { status: 'active' | 'pending' };

/** Stands in for a store's signature: an edited or made-up receipt no longer matches it. */
function checksum(text: string): number {
  return [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1_000_000_007, 0);
}

export function issueReceipt({ purchaseId, status, endsAt }: FakePurchase): string {
  const facts = `${purchaseId}|${status}|${endsAt}`;
  return `${facts}|${checksum(facts)}`;
}

/** Null for a receipt that the fake store did not issue. */
export function readReceipt(receipt: string): FakePurchase | null {
  const [purchaseId, status, endsAt] = receipt.split('|');
  if (status !== 'active' && status !== 'pending') return null;
  const purchase: FakePurchase = { purchaseId, status, endsAt: Number(endsAt) };
  return issueReceipt(purchase) === receipt ? purchase : null;
}
