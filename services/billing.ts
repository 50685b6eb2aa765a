export type Offer = { priceTaka: number; periodDays: number };

export type PurchaseOutcome =
  { status: 'success'; receipt: string } | { status: 'cancel' | 'failure' | 'pending' };

/** The app stores' own billing. A receipt grants nothing until the server has verified it. */
export type Billing = {
  getOffer: () => Promise<Offer>;
  purchase: () => Promise<PurchaseOutcome>;
  /** The store account's receipt, or null if it has bought nothing. */
  restore: () => Promise<string | null>;
  /**
   * Calls back with every receipt that `purchase` did not return: a pending purchase that completed,
   * or a renewal. One that came while the app was closed is given to the next listener.
   */
  onEntitlementChange: (listener: (receipt: string) => void) => () => void;
};
