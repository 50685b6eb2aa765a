import type { z } from 'zod';

import type { CommonRefusal } from './refusals/common';
import type { ConsoleRefusal } from './refusals/console';
import type { IdentityRefusal } from './refusals/identity';
import type { PlaceRefusal } from './refusals/places';
import type { RideRefusal } from './refusals/rides';
import type { SafetyRefusal } from './refusals/safety';
import type { SearchRefusal } from './refusals/search';
import type { SubscriptionRefusal } from './refusals/subscription';

/** Every reason for saying no. Each has a sentence under `refusals` in both languages. */
export type RefusalReason =
  | CommonRefusal
  | ConsoleRefusal
  | IdentityRefusal
  | PlaceRefusal
  | RideRefusal
  | SafetyRefusal
  | SearchRefusal
  | SubscriptionRefusal;

/** A rule saying no. `facts` are numbers that explain it, such as a limit or the end of a lock. */
export class Refusal extends Error {
  readonly reason: RefusalReason;
  readonly facts: Record<string, number>;

  constructor(reason: RefusalReason, facts: Record<string, number> = {}) {
    super(reason);
    this.reason = reason;
    this.facts = facts;
  }
}

/** Gives a zod check its reason, so that a form and the server refuse in the same words. */
export function because(reason: RefusalReason): { error: RefusalReason } {
  return { error: reason };
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input, { error: () => 'bad_request' });
  if (!parsed.success) throw new Refusal(parsed.error.issues[0].message as RefusalReason);
  return parsed.data;
}
