import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import { MAX_UPCOMING_RIDES } from '@/domain/ride-offer';
import { whyNotRide } from '@/domain/ride-rules/allowed';
import type { User } from '@/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import type { Server } from '../server';
import { liveUser } from '../users/load-users';

/**
 * Checks that a person may post or join, and returns them as the transaction sees them, so that no
 * ride slips past a deletion, a suspension or a corrected gender.
 */
export async function requireReadyToRide(
  { db }: Server,
  tx: Transaction,
  userId: string,
): Promise<User> {
  const [profile, contacts, upcoming] = await Promise.all([
    tx.get(db.doc(paths.user(userId))),
    db.collection(paths.contacts(userId)).limit(1).get(),
    db.collection(paths.rideSummaries(userId)).where('phase', '==', 'upcoming').count().get(),
  ]);
  const user = liveUser(profile);
  if (!user) throw new Refusal('signed_out');
  const reason = whyNotRide(user, !contacts.empty);
  if (reason) throw new Refusal(reason);
  if (upcoming.data().count >= MAX_UPCOMING_RIDES) throw new Refusal('too_many_rides');
  return user;
}
