import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import type { Ride } from '@/domain/ride';

import type { Server } from '../server';
import { dataOf } from '../snapshots';

/** For an action that looks at a ride and leaves it unchanged. */
export async function readRide({ db }: Server, rideId: string): Promise<Ride> {
  const ride = dataOf<Ride>(await db.doc(paths.ride(rideId)).get());
  if (!ride) throw new Refusal('ride_unavailable');
  return ride;
}
