import { scrub } from '@/domain/scrub';

type CrashContext = {
  /** The ride whose screen is open. */
  rideId: string | null;
  /** Known only so that it can be left out. */
  userName: string;
};

// Held outside React, as a crash may have taken the React tree with it.
let context: CrashContext = { rideId: null, userName: '' };

export function setCrashContext(current: CrashContext): void {
  context = current;
}

export function rideOnScreen(): string | null {
  return context.rideId;
}

/** A copy that is safe to send. Its cause and any other fields are left behind. */
export function scrubError(thrown: unknown): Error {
  const { name, message, stack } = thrown instanceof Error ? thrown : new Error(String(thrown));
  const safe = new Error(scrub(message, context.userName));
  safe.name = scrub(name, context.userName);
  safe.stack = scrub(stack ?? '', context.userName);
  return safe;
}
