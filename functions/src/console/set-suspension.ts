import { SET_SUSPENSION } from '@/domain/calls/console';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import type { Standing } from '@/domain/user';

import { defineAction } from '../action';
import { leaveUpcomingRides } from '../rides/leave-upcoming-rides';
import { accountOn } from '../users/account-on';
import { suspendedNumberRef } from '../users/suspended-number';

export const setSuspension = defineAction(SET_SUSPENSION, async (context) => {
  const { server, user, now } = context;
  const { phone, isSuspended } = context.request;
  if (phone === user.phone) throw new Refusal('own_case');
  const numberRef = suspendedNumberRef(server, phone);
  const standing: Standing = isSuspended ? 'suspended' : 'active';

  const rider = await server.db.runTransaction(async (tx) => {
    const account = await accountOn(server.db, phone, tx);
    if (account) tx.update(server.db.doc(paths.user(account.id)), { standing });
    if (isSuspended) tx.set(numberRef, { suspendedAt: now });
    else tx.delete(numberRef);
    return account;
  });

  if (rider && isSuspended) await leaveUpcomingRides(server, rider.id, now);
});
