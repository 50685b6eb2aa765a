import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import { DAY_MS, type Instant } from '@/domain/time';
import { FieldValue } from 'firebase-admin/firestore';

import { keyedHash } from './keyed-hash';
import type { Server } from './server';

/**
 * Counts one use of `key` today, and refuses past the ceiling. It takes no lock, so a burst may
 * pass by a few: these ceilings bound cost, and a lock would queue every caller on one document.
 */
export async function spendDailyAllowance(
  server: Server,
  key: string,
  ceiling: number,
  now: Instant,
): Promise<void> {
  const day = Math.floor(now / DAY_MS);
  const counter = server.db.collection(paths.rateLimits).doc(keyedHash(server, key, String(day)));
  const used: number = (await counter.get()).get('used') ?? 0;
  if (used >= ceiling) throw new Refusal('too_many_requests');
  await counter.set(
    { used: FieldValue.increment(1), expiresAt: (day + 1) * DAY_MS },
    { merge: true },
  );
}
