import { paths } from '@/domain/paths';
import { anonymise } from '@/domain/ride-rules/anonymise';
import type { Instant } from '@/domain/time';
import type { User } from '@/domain/user';

import { deleteAll } from '../delete-batch';
import { finishAll } from '../finish-all';
import { changeRide } from '../rides/change-ride';
import { leaveUpcomingRides } from '../rides/leave-upcoming-rides';
import type { Server } from '../server';
import { listOf } from '../snapshots';
import { forgetInClosedCases } from './forget-in-cases';
import { blocksInvolving } from '../users/blocks';

const RIDES_A_PASS = 50;
const ACCOUNTS_A_SWEEP = 5;

/** Returns false while there may be more rides to do. */
async function anonymiseRides(server: Server, user: User, now: Instant): Promise<boolean> {
  const rides = await server.db.collection(paths.rideSummaries(user.id)).limit(RIDES_A_PASS).get();
  for (const summary of rides.docs) {
    await changeRide({ server, user: null, now }, summary.id, (state, tx) => {
      // Ride summaries are the list of what is left to do, so each goes only with its ride's change.
      tx.delete(summary.ref);
      return anonymise(state, user);
    });
  }
  return rides.size < RIDES_A_PASS;
}

async function deleteOwnDocuments(server: Server, userId: string): Promise<void> {
  const { db } = server;
  const owned = [
    db.collection(paths.contacts(userId)),
    db.collection(paths.savedPlaces(userId)),
    db.collection(paths.notices(userId)),
    blocksInvolving(server, [userId]),
    db.collection(paths.messages).where('senderId', '==', userId),
    db.collection(paths.pings).where('userId', '==', userId),
    db.collection(paths.alerts).where('userId', '==', userId),
    db.collection(paths.purchases).where('userId', '==', userId),
    db.collection(paths.tripShares).where('riderId', '==', userId),
    db.collection(paths.ratings).where('fromId', '==', userId),
    db.collection(paths.ratings).where('toId', '==', userId),
  ];
  await finishAll([
    ...owned.map(deleteAll),
    db.doc(paths.selfie(userId)).delete(),
    db.collection(paths.roles).doc(userId).delete(),
  ]);
}

/** `deleteUsers` would ignore a missing user by itself, but Firebase allows it only once a second. */
async function deleteSignIn({ auth }: Server, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** One bounded pass over an account marked `deleting`. Every step can be repeated. */
export async function eraseAccount(server: Server, user: User, now: Instant): Promise<void> {
  await leaveUpcomingRides(server, user.id, now);
  await deleteOwnDocuments(server, user.id);
  await forgetInClosedCases(server, user.id);
  if (!(await anonymiseRides(server, user, now))) return;

  // The user's document is what tells the sweep to come back, so it outlasts even the Auth user.
  await deleteSignIn(server, user.id);
  await server.db.doc(paths.user(user.id)).delete();
}

export async function finishDeletions(server: Server, now: Instant): Promise<void> {
  const unfinished = await server.db
    .collection(paths.users)
    .where('standing', '==', 'deleting')
    .limit(ACCOUNTS_A_SWEEP)
    .get();
  await finishAll(listOf<User>(unfinished).map((user) => eraseAccount(server, user, now)));
}
