import { paths } from '@/domain/paths';
import { CHAT_KEPT_MS, NOTICES_KEPT_MS, SAFETY_CASES_KEPT_MS } from '@/domain/retention';
import type { Instant } from '@/domain/time';

import { deleteBatch } from '../delete-batch';
import { finishAll } from '../finish-all';
import type { Server } from '../server';

/** Collections whose documents carry their own `expiresAt`. */
const SELF_DATED = [
  paths.pings,
  paths.alerts,
  paths.tripShares,
  paths.signInCodes,
  paths.rateLimits,
];

export async function deleteExpired({ db }: Server, now: Instant): Promise<void> {
  const oldestCase = now - SAFETY_CASES_KEPT_MS;
  const expired = [
    ...SELF_DATED.map((path) => db.collection(path).where('expiresAt', '<=', now)),
    db.collection(paths.messages).where('sentAt', '<=', new Date(now - CHAT_KEPT_MS)),
    db.collectionGroup('notices').where('dueAt', '<=', now - NOTICES_KEPT_MS),
    db.collection(paths.sosEvents).where('createdAt', '<=', oldestCase),
    db.collection(paths.sosCases).where('createdAt', '<=', oldestCase),
    db
      .collection(paths.reports)
      .where('status', '==', 'closed')
      .where('createdAt', '<=', oldestCase),
  ];
  await finishAll(expired.map(deleteBatch));
}
