import { END_RIDE } from '@/domain/calls/rides';
import type { Pin } from '@/domain/point';
import { type Instant, MINUTE_MS } from '@/domain/time';

import { callAs } from './call-as';
import type { Cast } from './logins';
import { pinAt } from './places';
import { postRide, setOff, takeSeat } from './rides';

/** Tanvir's ride from Mirpur 10 to Gulshan 1, 20 minutes from `now`, with Nusrat and Farhana accepted. */
export async function bookedCommute(cast: Cast, now: Instant = Date.now()): Promise<string> {
  const pin = (name: string): Pin => pinAt(name, cast.tanvir.locale);
  const offer = {
    pins: ['Mirpur 10', 'Agargaon', 'Gulshan 1'].map(pin),
    departAt: now + 20 * MINUTE_MS,
    seatsTotal: 3,
  };
  const rideId = await postRide(cast.tanvir, { ...offer, vehicleType: 'car' }, now);
  await takeSeat(rideId, cast.nusrat, { pickup: pin('Shewrapara'), drop: pin('Mohakhali') }, now);
  await takeSeat(rideId, cast.farhana, { pickup: pin('Agargaon'), drop: pin('Gulshan 1') }, now);
  return rideId;
}

export async function commuteUnderWay(cast: Cast, now: Instant = Date.now()): Promise<string> {
  const rideId = await bookedCommute(cast, now);
  await setOff(rideId, now);
  return rideId;
}

export async function finishedCommute(cast: Cast, endedAt: Instant = Date.now()): Promise<string> {
  const rideId = await commuteUnderWay(cast, endedAt - 60 * MINUTE_MS);
  await callAs(cast.tanvir, END_RIDE, { rideId }, endedAt);
  return rideId;
}
