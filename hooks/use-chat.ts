import type { Message } from '@/domain/message';
import { messagePager, messagesSinceSource } from '@/services/chat';

import { useBlocks } from './use-blocks';
import { useLive } from './use-live';
import { type Paged, usePaged } from './use-paged';

export function useBlockedIds(): string[] {
  return useBlocks().data?.map((block) => block.riderIds[1]) ?? [];
}

/** A ride's thread, newest first: pages of what was there on opening, and a listener for what comes after. */
export function useChat(rideId: string): Paged<Message> {
  const earlier = usePaged(messagePager(rideId));
  const since = earlier.data?.[0]?.sentAt ?? 0;
  const later = useLive(earlier.data ? messagesSinceSource(rideId, since) : null);
  const blockedIds = useBlockedIds();
  if (!earlier.data) return earlier;

  const byId = new Map([...(later.data ?? []), ...earlier.data].map((sent) => [sent.id, sent]));
  const data = [...byId.values()].filter(({ senderId }) => !blockedIds.includes(senderId));
  return { ...earlier, ...(earlier.error ? {} : later), data };
}
