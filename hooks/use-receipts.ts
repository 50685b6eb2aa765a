import { type ReceiptStatus, REDEEM_RECEIPT } from '@/domain/calls/subscription';
import { isRefusal } from '@/domain/refusal';
import { RECEIPT_REFUSALS } from '@/domain/refusals/subscription';
import { callServer } from '@/services/call-server';
import { stored } from '@/services/storage';

import { useUser } from './use-profile';
import { useStored } from './use-stored';

type Receipts = {
  waiting: string[];
  keep: (receipt: string) => Promise<void>;
  send: (receipt: string) => Promise<ReceiptStatus>;
};

/** A receipt is money already paid, so it stays on the phone until the server has accepted or refused it. */
export function useReceipts(): Receipts {
  const { id } = useUser();
  const [waiting, update] = useStored(stored<string[]>('outbox', id, 'receipts', []));

  const keep = (receipt: string): Promise<void> =>
    update((receipts) => [...new Set([...receipts, receipt])]);
  const discard = (receipt: string): Promise<void> =>
    update((receipts) => receipts.filter((kept) => kept !== receipt));

  async function send(receipt: string): Promise<ReceiptStatus> {
    try {
      const { status } = await callServer(REDEEM_RECEIPT, { receipt });
      if (status === 'active') await discard(receipt);
      return status;
    } catch (error) {
      if (isRefusal(error, ...RECEIPT_REFUSALS)) await discard(receipt);
      throw error;
    }
  }

  return { waiting, keep, send };
}
