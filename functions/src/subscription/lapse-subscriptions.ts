import { paths } from '@/domain/paths';
import type { Instant } from '@/domain/time';

import type { Server } from '../server';

const USERS_A_SWEEP = 200;

/** A transaction, so that a renewal at the same moment is not undone. Rides already scheduled stay. */
export async function lapseSubscriptions({ db }: Server, now: Instant): Promise<void> {
  const ended = db
    .collection(paths.users)
    .where('isSubscriber', '==', true)
    .where('subscribedUntil', '<=', now)
    .limit(USERS_A_SWEEP);

  await db.runTransaction(async (tx) => {
    for (const user of (await tx.get(ended)).docs) tx.update(user.ref, { isSubscriber: false });
  });
}
