import { limit, orderBy, where } from 'firebase/firestore';

import { paths } from '@/domain/paths';
import type { RideSummary } from '@/domain/ride';

import { querySource, type Source } from './sources';

/** More than one, as some may be rides that the user only asked to join. */
const LAST_ENDED_COUNT = 5;

/** Rides that are going on without this user, who got off or was marked absent. */
export function ridesLeftSource(userId: string): Source<RideSummary[]> {
  return querySource(paths.rideSummaries(userId), 'left', [
    where('rideStatus', '==', 'in_progress'),
    where('phase', '==', 'past'),
  ]);
}

export function lastEndedRidesSource(userId: string): Source<RideSummary[]> {
  return querySource(paths.rideSummaries(userId), 'last-ended', [
    orderBy('endedAt', 'desc'),
    limit(LAST_ENDED_COUNT),
  ]);
}
