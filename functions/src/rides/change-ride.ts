import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import type { RideState } from '@/domain/ride';
import { recalculate } from '@/domain/ride-rules/recalculate';
import type { Instant } from '@/domain/time';
import type { User } from '@/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { announceChange } from '../notices/announce-change';
import type { Server } from '../server';
import { loadRide, type RideChange, saveRide } from './ride-documents';
import { liveUser } from '../users/load-users';

/** `user` is whoever makes the change, or null when the server does so itself. */
export type RideContext = { server: Server; user: User | null; now: Instant };

/** Transactions rerun, so a rule may read and write through `tx` but must do nothing else. */
export type RideRule = (state: RideState, tx: Transaction) => RideState | Promise<RideState>;

export async function applyRule(
  { db }: Server,
  tx: Transaction,
  rideId: string,
  rule: RideRule,
): Promise<{ before: RideState; after: RideState }> {
  const before = await loadRide(db, tx, rideId);
  const host = liveUser(await tx.get(db.doc(paths.user(before.ride.hostId))));
  return { before, after: recalculate(await rule(before, tx), host) };
}

/** The only way that rides are written: one transaction, and then the people concerned are told. */
export async function commitRides(
  context: RideContext,
  decide: (tx: Transaction) => Promise<RideChange[]>,
): Promise<void> {
  const { db } = context.server;
  const committed = await db.runTransaction(async (tx) => {
    const changes = await decide(tx);
    for (const change of changes) saveRide(db, tx, change);
    return changes;
  });
  await Promise.all(committed.map((change) => announceChange(context, change)));
}

export function changeRide(context: RideContext, rideId: string, rule: RideRule): Promise<void> {
  return commitRides(context, async (tx) => [await applyRule(context.server, tx, rideId, rule)]);
}

/** One transaction, as dozens side by side can time out on each other's locks and leave some rides unchanged. */
export function changeRides(
  context: RideContext,
  rideIds: string[],
  rule: RideRule,
): Promise<void> {
  return commitRides(context, (tx) =>
    Promise.all(rideIds.map((rideId) => applyRule(context.server, tx, rideId, rule))),
  );
}

export function requireHost(state: RideState, user: User | null): void {
  if (state.ride.hostId !== user?.id) throw new Refusal('not_host');
}

export function changeOwnRide(context: RideContext, rideId: string, rule: RideRule): Promise<void> {
  return changeRide(context, rideId, (state, tx) => {
    requireHost(state, context.user);
    return rule(state, tx);
  });
}
