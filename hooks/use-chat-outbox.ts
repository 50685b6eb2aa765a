import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Message, UnsentMessage } from '@/domain/message';
import { sendMessage } from '@/services/chat';
import { newId } from '@/services/ids';
import { stored } from '@/services/storage';

import { useUser } from './use-profile';
import { useStored } from './use-stored';

export type OutgoingMessage = UnsentMessage & { hasFailed: boolean };

type ChatOutbox = {
  /** Newest first. */
  outgoing: OutgoingMessage[];
  send: (body: string) => void;
  retry: (message: UnsentMessage) => void;
  discard: (message: UnsentMessage) => void;
};

/** The user's messages, kept on the phone until they show in `thread`, so that a failure loses none. */
export function useChatOutbox(rideId: string, thread: Message[]): ChatOutbox {
  const { id: senderId } = useUser();
  const [unsent, update] = useStored(stored<UnsentMessage[]>('outbox', senderId, 'messages', []));
  const mutationKey = ['send-message'];
  const sending = useMutation({ mutationKey, mutationFn: sendMessage });
  const onTheirWay = useMutationState({
    filters: { mutationKey, predicate: ({ state }) => state.status !== 'error' },
    select: ({ state }) => (state.variables as UnsentMessage | undefined)?.id,
  });

  const hasArrived = ({ id }: UnsentMessage): boolean => thread.some((sent) => sent.id === id);
  useEffect(() => {
    if (unsent.some(hasArrived)) void update((all) => all.filter((one) => !hasArrived(one)));
  });

  return {
    outgoing: unsent
      .filter((message) => message.rideId === rideId && !hasArrived(message))
      .map((message) => ({ ...message, hasFailed: !onTheirWay.includes(message.id) })),
    send(body) {
      const message = { id: newId(), rideId, senderId, body };
      void update((all) => [message, ...all]);
      sending.mutate(message);
    },
    retry: ({ id, body }) => sending.mutate({ id, rideId, senderId, body }),
    discard: ({ id }) => void update((all) => all.filter((one) => one.id !== id)),
  };
}
