import { PAY_SHARE } from '@/domain/calls/settling';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import * as paying from '@/domain/ride-rules/paying';
import type { Transaction } from 'firebase-admin/firestore';

import { defineAction } from '../action';
import { keyedHash } from '../keyed-hash';
import { changeRide } from '../rides/change-ride';
import type { Server } from '../server';

/** A transaction id pays for one seat. That seat may give it again, after a mistaken "not received". */
async function claimTransfer(
  server: Server,
  tx: Transaction,
  transactionId: string,
  seatPath: string,
): Promise<void> {
  const id = keyedHash(server, 'transfer', transactionId);
  const claim = await tx.get(server.db.collection(paths.transfers).doc(id));
  if (!claim.exists) tx.create(claim.ref, { seatPath });
  else if (claim.get('seatPath') !== seatPath) throw new Refusal('transaction_id_used');
}

export const payShare = defineAction(PAY_SHARE, ({ request, ...context }) =>
  changeRide(context, request.rideId, async (state, tx) => {
    const { server, user } = context;
    const paid = paying.payShare(state, user.id, request);
    if (request.transactionId !== null) {
      await claimTransfer(server, tx, request.transactionId, paths.seat(request.rideId, user.id));
    }
    return paid;
  }),
);
