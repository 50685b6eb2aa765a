import type { Action } from '../action';
import { redeemReceipt } from './redeem-receipt';

export const subscriptionActions: Action[] = [redeemReceipt];
