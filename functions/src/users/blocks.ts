import type { Block } from '@/domain/block';
import { paths } from '@/domain/paths';
import type { Ride } from '@/domain/ride';
import type { Query, Transaction } from 'firebase-admin/firestore';

import type { Server } from '../server';
import { listOf } from '../snapshots';

export function blocksInvolving({ db }: Server, userIds: string[]): Query {
  return db.collectionGroup('blocks').where('riderIds', 'array-contains-any', userIds);
}

/** Everyone who has blocked, or is blocked by, any of these people. */
export async function loadBlockedIds(server: Server, userIds: string[]): Promise<string[]> {
  const blocks = listOf<Block>(await blocksInvolving(server, userIds).get());
  return blocks.flatMap((block) => block.riderIds).filter((id) => !userIds.includes(id));
}

/** Whether a block, made by either side, stands between this person and any member of the ride. */
export async function isBlockedFrom(
  { db }: Server,
  tx: Transaction,
  ride: Ride,
  userId: string,
): Promise<boolean> {
  const possible = ride.memberIds.flatMap((memberId) => [
    db.collection(paths.blocks(userId)).doc(memberId),
    db.collection(paths.blocks(memberId)).doc(userId),
  ]);
  return (await tx.getAll(...possible)).some((block) => block.exists);
}
