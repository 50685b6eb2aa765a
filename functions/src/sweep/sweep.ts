import type { Instant } from '@/domain/time';

import { finishDeletions } from '../account/erase-account';
import { finishAll } from '../finish-all';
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
export function sweep(server: Server, now: Instant): Promise<void> {
  return finishAll(JOBS.map((job) => job(server, now)));
}
