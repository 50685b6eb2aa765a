import { onRideSchema } from '@/domain/calls/call';
import { isRefusal } from '@/domain/refusal';

import { rideOnScreen, scrubError } from './crash-context';
import { parts } from './parts';

const RIDE_IN_PATH = /\b(?:rides|rideSummaries|pings)\/([A-Za-z0-9-]+)/;

function rideIdIn(subject: unknown): string | undefined {
  if (typeof subject === 'string') return RIDE_IN_PATH.exec(subject)?.[1];
  return onRideSchema.safeParse(subject).data?.rideId;
}

/**
 * Reports anything that was thrown. `subject` is a listener's key or a call's request. If it names
 * no ride, the report carries the one on screen.
 */
export function reportCrash(error: unknown, subject?: unknown): void {
  parts().crashReporter.report(scrubError(error), rideIdIn(subject) ?? rideOnScreen());
}

/** Reports a fault. A rule saying no, or a lost connection, is not one. */
export function reportFailure(error: Error, subject?: unknown): void {
  if (isRefusal(error, 'unexpected')) reportCrash(error, subject);
}
