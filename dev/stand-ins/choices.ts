import type { PurchaseOutcome } from '@/services/billing';
import { create } from 'zustand';

import type { FakePurchase } from './receipt';

type Choices = {
  faceCount: number | null;
  purchase: PurchaseOutcome['status'];
  /** What the fake store's account has bought. */
  bought: FakePurchase | null;
  /** A receipt that the fake store issued while the app was not listening. */
  unheardReceipt: string | null;
};

/** What the stand-ins answer. The dev menu and the tests set it. */
export const useStandInChoices = create<Choices>(() => ({
  faceCount: 1,
  purchase: 'success',
  bought: null,
  unheardReceipt: null,
}));
