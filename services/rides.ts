import { limit, orderBy, where } from 'firebase/firestore';

import { paths } from '@/domain/paths';
import type { Meeting, Ride, RideSummary, Seat } from '@/domain/ride';

import { documentSource, querySource, type Source } from './sources';

/** Enough to find yesterday's two rides among a day's declined and withdrawn requests. */
const RECENT_RIDES = 8;
/** More than one, as some may be rides that the user only asked to join. */
const LAST_ENDED_RIDES = 5;

export function rideSource(rideId: string): Source<Ride | null> {
  return documentSource(paths.ride(rideId));
}

export function meetingSource(rideId: string): Source<Meeting | null> {
  return documentSource(paths.meeting(rideId));
}

export function seatSource(rideId: string, riderId: string): Source<Seat | null> {
  return documentSource(paths.seat(rideId, riderId));
}

/** Only the host may listen to this. */
export function seatsSource(rideId: string): Source<Seat[]> {
  return querySource(paths.seats(rideId), 'all', [orderBy('requestedAt')]);
}

export function summarySource(userId: string, rideId: string): Source<RideSummary | null> {
  return documentSource(paths.rideSummary(userId, rideId));
}

/** The ride under way and those ahead, soonest first. */
export function ridesAheadSource(userId: string): Source<RideSummary[]> {
  return querySource(paths.rideSummaries(userId), 'ahead', [
    where('phase', 'in', ['travelling', 'upcoming']),
    orderBy('departAt'),
  ]);
}

/** The latest rides that set off, newest first. */
export function recentRidesSource(userId: string): Source<RideSummary[]> {
  return querySource(paths.rideSummaries(userId), 'recent', [
    // Cancelled rides, which can be weeks ahead, would crowd out those that were ridden.
    where('rideStatus', 'in', ['in_progress', 'completed']),
    orderBy('departAt', 'desc'),
    limit(RECENT_RIDES),
  ]);
}

/** Those that were completed or cancelled last, newest first. */
export function lastEndedRidesSource(userId: string): Source<RideSummary[]> {
  return querySource(paths.rideSummaries(userId), 'last-ended', [
    orderBy('endedAt', 'desc'),
    limit(LAST_ENDED_RIDES),
  ]);
}
