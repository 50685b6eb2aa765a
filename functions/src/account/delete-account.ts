import { DELETE_ACCOUNT } from '@/domain/calls/account';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';

import { defineAction } from '../action';
import { eraseAccount } from './erase-account';

export const deleteAccount = defineAction(DELETE_ACCOUNT, async ({ server, user, now }) => {
  const { db } = server;

  // From this write on, the account can do nothing, and the sweep finishes whatever this call does not.
  await db.runTransaction(async (tx) => {
    const travelling = await tx.get(
      db.collection(paths.rideSummaries(user.id)).where('phase', '==', 'travelling'),
    );
    if (!travelling.empty) throw new Refusal('still_travelling');
    tx.update(db.doc(paths.user(user.id)), { standing: 'deleting' });
  });

  await eraseAccount(server, user, now);
});
