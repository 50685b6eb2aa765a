import { FIND_RIDER } from '@/domain/calls/console';
import type { RiderAccount } from '@/domain/console';
import type { User } from '@/domain/user';

import { defineAction } from '../action';
import { accountOn } from '../users/account-on';
import { suspendedNumberRef } from '../users/suspended-number';

function toAccount({ id, name, verification, gender, ratingAvg, ratingCount }: User): RiderAccount {
  return { id, name, verification, gender, ratingAvg, ratingCount };
}

export const findRider = defineAction(FIND_RIDER, async ({ server, request: { phone } }) => {
  const [rider, suspension] = await Promise.all([
    accountOn(server.db, phone),
    suspendedNumberRef(server, phone).get(),
  ]);
  return { phone, isSuspended: suspension.exists, account: rider && toAccount(rider) };
});
