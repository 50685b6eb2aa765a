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

/** Firebase reports a lost connection under each of these codes. A callable's arrives as `internal`. */
const NETWORK_CODE =
  /(internal|deadline-exceeded|unavailable|unauthenticated|network-request-failed)$/;

type FirebaseFailure = { code?: string; details?: Partial<Pick<Refusal, 'reason' | 'facts'>> };

/** Whatever a client caught, as a reason that it can show. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', details } = (error ?? {}) as FirebaseFailure;
  if (details?.reason) return new Refusal(details.reason, details.facts);
  if (code === 'permission-denied') return new Refusal('not_allowed');
  return new Refusal(NETWORK_CODE.test(code) ? 'unreachable' : 'unexpected');
}

export function isRefusal(error: unknown, ...reasons: RefusalReason[]): boolean {
  return Boolean(error) && reasons.includes(toRefusal(error).reason);
}
