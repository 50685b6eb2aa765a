import type { Notice } from '@/domain/notice';

/** The server's end of `Push`. The phone's end, which registers and listens, is services/push.ts. */
export type Push = {
  /** Has the notice shown at its `dueAt`. A second notice with the same id is dropped. */
  schedule: (notice: Notice) => Promise<void>;
  withdraw: (notice: Notice) => Promise<void>;
};
