import type { Instant } from './time';

export type Block = {
  /** The owner, then the person blocked. One query on this field finds blocks in both directions. */
  riderIds: [string, string];
  /** The blocked person's name, for the owner's list. */
  name: string;
  createdAt: Instant;
};
