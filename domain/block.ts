import type { Instant } from './time';

export type Block = {
  /** The owner, then the person blocked. One query on this field finds blocks in both directions. */
  riderIds: [string, string];
  /** The blocked person's name, for the owner's list. */
  name: string;
  createdAt: Instant;
};

/** Someone to block or report. */
export type NamedRider = { id: string; name: string };

export function blockedId(block: Block): string {
  return block.riderIds[1];
}
