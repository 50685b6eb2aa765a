import type { Notice } from '@/domain/notice';
import type { Push, PushMessage } from '@/services/push';

export type FakePush = Push & {
  /** Every message that was shown at once, oldest first. */
  shown: PushMessage[];
  /** The messages that are waiting for their time, by notice id. */
  waiting: Map<string, PushMessage>;
  /** Acts as the user tapping a message. */
  fire: (message: PushMessage) => void;
};

export function createFakePush(): FakePush {
  const listeners = new Set<(notice: Notice) => void>();
  const shown: PushMessage[] = [];
  const waiting = new Map<string, PushMessage>();

  return {
    shown,
    waiting,
    fire: ({ notice }) => listeners.forEach((listener) => listener(notice)),
    register: async () => true,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async schedule(message) {
      if (message.notice.dueAt > Date.now()) waiting.set(message.notice.id, message);
      else shown.push(message);
    },
    async withdrawAllBut(noticeIds) {
      for (const id of waiting.keys()) if (!noticeIds.includes(id)) waiting.delete(id);
    },
  };
}
