// From Start to End. Each rule returns the state unchanged when repeated.
import type { Ping } from '../ping';
import { Refusal } from '../refusal';
import type { RideState } from '../ride';
import type { Instant } from '../time';
import { earliestStart, holdsSeat, isUnmarked } from './allowed';
import { earlyExitM } from './early-exit';
import { isWaiting, requireSeat, withSeat, withSeats } from './seats';

/** `busyIds` are the people who are travelling on another ride. */
export function startRide(state: RideState, busyIds: string[], now: Instant): RideState {
  const { ride } = state;
  if (ride.startedAt !== null) return state;
  if (ride.status === 'cancelled') throw new Refusal('ride_over');
  if (now < earliestStart(ride)) throw new Refusal('too_early_to_start');
  if (busyIds.includes(ride.hostId)) throw new Refusal('already_travelling');
  if (ride.memberIds.some((id) => busyIds.includes(id))) throw new Refusal('joiner_travelling');

  const closed = withSeats(state, isWaiting, { status: 'declined' });
  return { ...closed, ride: { ...ride, status: 'in_progress', startedAt: now } };
}

export function markSeat(
  state: RideState,
  riderId: string,
  status: 'aboard' | 'no_show',
): RideState {
  const seat = requireSeat(state, riderId);
  if (seat.status === status) return state;
  if (state.ride.status !== 'in_progress') throw new Refusal('ride_not_moving');
  if (!isUnmarked(state.ride, seat)) throw new Refusal('seat_already_marked');
  return withSeat(state, riderId, { status });
}

export function dropSeat(
  state: RideState,
  riderId: string,
  pings: Ping[],
  now: Instant,
): RideState {
  const seat = requireSeat(state, riderId);
  if (seat.status === 'dropped') return state;
  if (!holdsSeat(seat.status)) throw new Refusal('seat_not_found');
  if (state.ride.status !== 'in_progress') throw new Refusal('ride_not_moving');

  const leftAtM = earlyExitM(state.ride, seat, pings, now);
  return withSeat(state, riderId, { status: 'dropped', droppedAt: now, leftAtM });
}

/** Every accepted seat that is not marked no_show counts as ridden. */
export function endRide(state: RideState, pings: Ping[], now: Instant): RideState {
  if (state.ride.status === 'completed') return state;
  if (state.ride.status !== 'in_progress') throw new Refusal('ride_not_moving');

  const emptied = state.seats
    .filter((seat) => holdsSeat(seat.status))
    .reduce((current, seat) => dropSeat(current, seat.riderId, pings, now), state);
  return { ...emptied, ride: { ...state.ride, status: 'completed', endedAt: now } };
}
