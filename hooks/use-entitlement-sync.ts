import { useIsMutating, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { MINUTE_MS } from '@/domain/time';
import { reportFailure } from '@/services/failures';
import { parts } from '@/services/parts';

import { CHECKOUT_KEY } from './use-billing';
import { useReceipts } from './use-receipts';

const RESEND_EVERY_MS = 2 * MINUTE_MS;

/**
 * Keeps each receipt that the store announces, and sends those that wait: at once, on a beat,
 * on reconnecting and on returning to the app.
 */
export function useEntitlementSync(): void {
  const { waiting, keep, send } = useReceipts();

  // On a phone too full to keep it, a receipt would never join those that wait.
  const onReceipt = useEffectEvent((receipt: string) =>
    keep(receipt)
      .catch(() => send(receipt))
      .catch(reportFailure),
  );
  useEffect(() => parts().billing?.onEntitlementChange((receipt) => void onReceipt(receipt)), []);

  // A checkout sends its own receipt, so that the screen can show the answer.
  const isCheckingOut = useIsMutating({ mutationKey: CHECKOUT_KEY }) > 0;
  useQuery({
    queryKey: ['send-receipts', waiting],
    queryFn: () => Promise.all(waiting.map(send)),
    enabled: waiting.length > 0 && !isCheckingOut,
    refetchInterval: RESEND_EVERY_MS,
  });
}
