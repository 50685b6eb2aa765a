export const fakeBilling = null;
