import { orderBy } from 'firebase/firestore';

import type { Block, NamedRider } from '@/domain/block';
import { paths } from '@/domain/paths';

import { querySource, type Source } from './sources';
import { save } from './writes';

export function blocksSource(userId: string): Source<Block[]> {
  return querySource(paths.blocks(userId), 'all', [orderBy('createdAt', 'desc')]);
}

export function blockRider(userId: string, { id, name }: NamedRider): Promise<void> {
  const block: Block = { riderIds: [userId, id], name, createdAt: Date.now() };
  return save({ path: `${paths.blocks(userId)}/${id}`, set: block });
}

export function unblockRider(userId: string, riderId: string): Promise<void> {
  return save({ path: `${paths.blocks(userId)}/${riderId}`, remove: true });
}
