import type { Leg } from '../fare-split';
import type { Point } from '../point';
import { Refusal } from '../refusal';
import type { RideState, Seat } from '../ride';

export function findSeat(state: RideState, riderId: string): Seat | null {
  return state.seats.find((seat) => seat.riderId === riderId) ?? null;
}

export function requireSeat(state: RideState, riderId: string): Seat {
  const seat = findSeat(state, riderId);
  if (!seat) throw new Refusal('seat_not_found');
  return seat;
}

export function withSeat(state: RideState, riderId: string, changes: Partial<Seat>): RideState {
  return withSeats(state, (seat) => seat.riderId === riderId, changes);
}

export function withSeats(
  state: RideState,
  isChosen: (seat: Seat) => boolean,
  changes: Partial<Seat>,
): RideState {
  const seats = state.seats.map((seat) => (isChosen(seat) ? { ...seat, ...changes } : seat));
  return { ...state, seats };
}

export function isWaiting(seat: Seat): boolean {
  return seat.status === 'requested';
}

export function isSamePlace(a: Point, b: Point): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

export function legOf(seat: Seat): Leg {
  return {
    seatId: seat.riderId,
    fromM: seat.pickup.offsetM,
    toM: seat.leftAtM ?? seat.drop.offsetM,
  };
}
