import { useMutation } from '@tanstack/react-query';

import type { Block, NamedRider } from '@/domain/block';
import { blockRider, blocksSource, unblockRider } from '@/services/blocks';

import type { Mutation } from './use-call';
import { type Loadable, useLive } from './use-live';
import { useUser } from './use-profile';

export function useBlocks(): Loadable<Block[]> {
  return useLive(blocksSource(useUser().id));
}

export function useBlockRider(): Mutation<NamedRider> {
  const { id } = useUser();
  return useMutation({ mutationFn: (rider: NamedRider) => blockRider(id, rider) });
}

export function useUnblockRider(): Mutation<string> {
  const { id } = useUser();
  return useMutation({ mutationFn: (riderId: string) => unblockRider(id, riderId) });
}
