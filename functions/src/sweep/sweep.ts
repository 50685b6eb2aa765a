import type { Instant } from '@/domain/time';

import { finishDeletions } from '../account/erase-account';
import type { Server } from '../server';
import { cancelStaleRides, completeForgottenRides } from './overdue-rides';
import { deleteExpired } from './retention';
import { lapseSubscriptions } from '../subscription/lapse-subscriptions';

const JOBS = [
  cancelStaleRides,
  completeForgottenRides,
  lapseSubscriptions,
  finishDeletions,
  deleteExpired,
];

/** All timed work. Each job takes a bounded batch, is safe to run twice at once, and runs even if another fails. */
export async function sweep(server: Server, now: Instant): Promise<void> {
  const outcomes = await Promise.allSettled(JOBS.map((job) => job(server, now)));
  const failures = outcomes.flatMap((outcome) =>
    outcome.status === 'rejected' ? [outcome.reason] : [],
  );
  if (failures.length > 0) throw new AggregateError(failures, 'The sweep did not finish.');
}
