import { DAY_MS } from '@/domain/time';
import type { Billing, Offer } from '@/services/billing';
import { randomUUID } from 'expo-crypto';

import { useStandInChoices } from './choices';
import { type FakePurchase, issueReceipt } from './receipt';

/** A made-up price. The real one will come from the store. */
const OFFER: Offer = { priceTaka: 149, periodDays: 30 };

const listeners = new Set<(receipt: string) => void>();

function chargeForOnePeriod({ purchaseId, endsAt }: FakePurchase): string {
  const bought: FakePurchase = {
    purchaseId,
    status: 'active',
    endsAt: endsAt + OFFER.periodDays * DAY_MS,
  };
  useStandInChoices.setState({ bought });
  return issueReceipt(bought);
}

function announce(receipt: string): void {
  useStandInChoices.setState({ unheardReceipt: listeners.size > 0 ? null : receipt });
  listeners.forEach((listener) => listener(receipt));
}

/** The store taking a payment by itself, which completes a pending purchase or renews an active one. */
export function chargeStoreAccount(): void {
  const { bought } = useStandInChoices.getState();
  if (bought) announce(chargeForOnePeriod(bought));
}

export const fakeBilling: Billing = {
  getOffer: async () => OFFER,
  async purchase() {
    const { purchase: status } = useStandInChoices.getState();
    const unpaid: FakePurchase = {
      purchaseId: randomUUID(),
      status: 'pending',
      endsAt: Date.now(),
    };
    if (status === 'success') return { status, receipt: chargeForOnePeriod(unpaid) };
    if (status === 'pending') useStandInChoices.setState({ bought: unpaid });
    return { status };
  },
  async restore() {
    const { bought } = useStandInChoices.getState();
    return bought && issueReceipt(bought);
  },
  onEntitlementChange(listener) {
    listeners.add(listener);
    const { unheardReceipt } = useStandInChoices.getState();
    if (unheardReceipt) announce(unheardReceipt);
    return () => listeners.delete(listener);
  },
};
