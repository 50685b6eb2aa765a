import { useEffect, useEffectEvent } from 'react';

import { CHAT_KEPT_MS } from '@/domain/retention';
import type { Instant } from '@/domain/time';
import { lastMessageSource } from '@/services/chat';
import { stored, type Stored } from '@/services/storage';

import { useBlockedIds } from './use-chat';
import { useLive } from './use-live';
import { useUser } from './use-profile';
import { useStored } from './use-stored';

/** For each ride, when the newest message seen on this phone was sent. */
function chatsSeen(userId: string): Stored<Record<string, Instant>> {
  return stored('account', userId, 'chats-seen', {});
}

export function useHasUnreadChat(rideId: string): boolean {
  const { id } = useUser();
  const [seen] = useStored(chatsSeen(id));
  const quietIds = [id, ...useBlockedIds()];
  const last = useLive(lastMessageSource(rideId)).data?.[0];
  return (
    last !== undefined && !quietIds.includes(last.senderId) && last.sentAt > (seen[rideId] ?? 0)
  );
}

export function useMarkChatSeen(rideId: string, newestAt: Instant | undefined): void {
  const [, update] = useStored(chatsSeen(useUser().id));
  const mark = useEffectEvent((at: Instant) =>
    update((seen) => {
      const stillKept = Object.entries(seen).filter(([, sentAt]) => at - sentAt < CHAT_KEPT_MS);
      return { ...Object.fromEntries(stillKept), [rideId]: at };
    }),
  );

  useEffect(() => {
    if (newestAt !== undefined) void mark(newestAt);
  }, [newestAt]);
}
