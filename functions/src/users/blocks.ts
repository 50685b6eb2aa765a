import type { Block } from '@/domain/block';
import type { Query } from 'firebase-admin/firestore';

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
