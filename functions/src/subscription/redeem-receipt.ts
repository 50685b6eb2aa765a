import { createHash } from 'node:crypto';

import { REDEEM_RECEIPT } from '@/domain/calls/subscription';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';

import { defineAction } from '../action';
import { spendDailyAllowance } from '../rate-limit';
import type { Server } from '../server';
import type { Purchase } from './receipt-verifier';
import { liveUser } from '../users/load-users';

/** More than a phone that retried all day would send. */
const RECEIPTS_A_DAY = 1000;

/** Binds the purchase to its first account. Receipts can arrive in any order, so the end date only moves later. */
async function grantPlan({ db }: Server, userId: string, purchase: Purchase): Promise<void> {
  // A store's id may be too long for a path, or hold a slash.
  const id = createHash('sha256').update(purchase.purchaseId).digest('hex');
  const bindingRef = db.collection(paths.purchases).doc(id);
  const userRef = db.doc(paths.user(userId));

  await db.runTransaction(async (tx) => {
    const [binding, profile] = await tx.getAll(bindingRef, userRef);
    const user = liveUser(profile);
    if (!user) throw new Refusal('signed_out');
    if (binding.exists && binding.get('userId') !== userId) throw new Refusal('receipt_taken');

    const subscribedUntil = Math.max(user.subscribedUntil ?? 0, purchase.endsAt);
    tx.set(bindingRef, { id, userId });
    tx.update(userRef, { isSubscriber: true, subscribedUntil });
  });
}

export const redeemReceipt = defineAction(
  REDEEM_RECEIPT,
  async ({ server, user, request, now }) => {
    await spendDailyAllowance(server, `receipts/${user.id}`, RECEIPTS_A_DAY, now);
    const verdict = await server.receipts.verify(request.receipt);
    if (verdict.status === 'invalid') throw new Refusal('receipt_invalid');
    if (verdict.status === 'active') {
      if (verdict.endsAt <= now) throw new Refusal('receipt_expired');
      await grantPlan(server, user.id, verdict);
    }
    return { status: verdict.status };
  },
);
