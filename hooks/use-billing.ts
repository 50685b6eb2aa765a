import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import type { ReceiptStatus } from '@/domain/calls/subscription';
import type { Billing, Offer } from '@/services/billing';
import { reportFailure } from '@/services/failures';
import { parts } from '@/services/parts';

import type { Mutation } from './use-call';
import { type Loadable, toLoadable } from './use-live';
import { useReceipts } from './use-receipts';

export const CHECKOUT_KEY = ['checkout'];

type CheckoutOutcome = ReceiptStatus | 'cancel' | 'failure' | 'nothingToRestore';

type Checkout = Mutation<'buy' | 'restore', CheckoutOutcome>;

/** The store's price, or null while the plan is not on sale. */
export function usePlanOffer(): Loadable<Offer> | null {
  const { billing } = parts();
  const offer = useQuery({
    queryKey: ['plan-offer'],
    queryFn: billing ? () => billing.getOffer() : skipToken,
  });
  return billing && toLoadable(offer);
}

function requireBilling(): Billing {
  const { billing } = parts();
  if (!billing) throw new Error('The plan is not on sale.');
  return billing;
}

/** Buying and restoring share one state, so that a screen shows only the latest outcome. */
export function useCheckout(): Checkout {
  const { keep, send } = useReceipts();

  async function buy(): Promise<CheckoutOutcome> {
    const outcome = await requireBilling().purchase();
    if (outcome.status !== 'success') return outcome.status;
    // She has paid, so a phone too full to keep the receipt must still send it.
    await keep(outcome.receipt).catch(reportFailure);
    return send(outcome.receipt);
  }

  async function restore(): Promise<CheckoutOutcome> {
    const receipt = await requireBilling().restore();
    return receipt === null ? 'nothingToRestore' : send(receipt);
  }

  return useMutation({
    mutationKey: CHECKOUT_KEY,
    mutationFn: (step) => (step === 'buy' ? buy() : restore()),
    // An automatic retry would open the store's payment sheet a second time.
    retry: false,
  });
}
