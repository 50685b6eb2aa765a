import type { ReceiptVerifier } from '@/functions/src/subscription/receipt-verifier';

import { readReceipt } from '../stand-ins/receipt';

export const fakeReceiptVerifier: ReceiptVerifier = {
  verify: async (receipt) => readReceipt(receipt) ?? { status: 'invalid' },
};
