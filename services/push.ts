import type { Notice } from '@/domain/notice';

/** A notice with its words. It is shown at the notice's `dueAt`, or at once if that has passed. */
export type PushMessage = { notice: Notice; title: string; body: string };

/** The phone's end of `Push`. The server's end is functions/src/notices/push.ts. */
export type Push = {
  /** Asks for permission to notify, and says whether it is granted. `channelName` shows in Android's settings. */
  register: (channelName: string) => Promise<boolean>;
  /** Calls back with each message that the user opens, including one that started the app. */
  onMessage: (listener: (notice: Notice) => void) => () => void;
  /** Replaces any waiting message for the same notice. It is shown even if the app is closed by then. */
  schedule: (message: PushMessage) => Promise<void>;
  /** Withdraws every waiting message but those for these notices. */
  withdrawAllBut: (noticeIds: string[]) => Promise<void>;
};
