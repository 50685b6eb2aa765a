import { isDeepStrictEqual } from 'node:util';

import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import type { Meeting, Ride, RideState, Seat } from '@/domain/ride';
import { summariesOf } from '@/domain/ride-rules/summaries';
import { type ListedRide, listingOf, toListedRide } from '@/domain/search/listing';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { listOf } from '../snapshots';

/** `before` is null for a ride that has just been posted. */
export type RideChange = { before: RideState | null; after: RideState };

export async function loadRide(db: Firestore, tx: Transaction, rideId: string): Promise<RideState> {
  const [ride, meeting] = await tx.getAll(
    db.doc(paths.ride(rideId)),
    db.doc(paths.meeting(rideId)),
  );
  if (!ride.exists) throw new Refusal('ride_unavailable');
  const seats = await tx.get(db.collection(paths.seats(rideId)));
  return {
    ride: ride.data() as Ride,
    meeting: meeting.data() as Meeting,
    seats: listOf<Seat>(seats),
  };
}

/** The documents that clients read about a ride, by path. */
function documentsOf(state: RideState): Map<string, object> {
  const { id } = state.ride;
  const documents = new Map<string, object>();
  documents.set(paths.ride(id), state.ride);
  documents.set(paths.meeting(id), state.meeting);
  for (const seat of state.seats) documents.set(paths.seat(id, seat.riderId), seat);
  for (const { userId, summary } of summariesOf(state)) {
    documents.set(paths.rideSummary(userId, id), summary);
  }
  return documents;
}

function listed(state: RideState | null): ListedRide | null {
  return state?.ride.status === 'open' ? toListedRide(state.ride) : null;
}

/** A ride has a listing exactly while it is open. Its route and time never change, so its cells are written once. */
function saveListing(db: Firestore, tx: Transaction, { before, after }: RideChange): void {
  const ref = db.collection(paths.listings).doc(after.ride.id);
  const was = listed(before);
  const is = listed(after);
  if (isDeepStrictEqual(was, is)) return;
  if (!is) tx.delete(ref);
  else if (!was) tx.set(ref, listingOf(after.ride));
  else tx.update(ref, { ride: is });
}

/** Writes only what differs, so a repeated action writes nothing. */
export function saveRide(db: Firestore, tx: Transaction, change: RideChange): void {
  const stored = change.before && documentsOf(change.before);
  for (const [path, data] of documentsOf(change.after)) {
    if (!isDeepStrictEqual(stored?.get(path), data)) tx.set(db.doc(path), data);
  }
  saveListing(db, tx, change);
}
