import { sum } from '@/domain/fare-split';
import { summariesOf } from '@/domain/ride-rules/summaries';
import { toListedRide } from '@/domain/search/listing';

const isTaken = (seat) => ['accepted', 'aboard', 'dropped'].includes(seat.status);

function isNeverOverbooked({ ride, seats }) {
  expect(seats.filter(isTaken).length).toBeLessThanOrEqual(ride.seatsTotal);
}

function isFullOnlyWithNoSeatLeft({ ride, seats }) {
  if (ride.startedAt !== null || ride.endedAt !== null) return;
  expect(ride.status).toBe(seats.filter(isTaken).length === ride.seatsTotal ? 'full' : 'open');
}

function sharesAddUp({ ride, seats }) {
  const shares = [ride.hostShare, ...seats.filter(isTaken).map((seat) => seat.shareAmount)];
  expect(sum(shares)).toBe(ride.fareTotal);
  expect(Math.min(...shares)).toBeGreaterThanOrEqual(0);
}

function isListedOnlyWhileOpen({ ride, listed }) {
  expect(listed).toEqual(ride.status === 'open' ? toListedRide(ride) : undefined);
}

function summariesAgree(state) {
  const expected = summariesOf(state).map(({ userId, summary }) => [userId, summary]);
  expect(state.summaries).toEqual(Object.fromEntries(expected));
}

function nobodyIsOnTwoRides(city) {
  const travelling = city
    .filter(({ ride }) => ride.status === 'in_progress')
    .flatMap(({ ride, seats }) => [
      ride.hostId,
      ...seats
        .filter((seat) => isTaken(seat) && seat.status !== 'dropped')
        .map((seat) => seat.riderId),
    ]);
  expect(travelling).toEqual([...new Set(travelling)]);
}

/** Makes the check to run after every step. It remembers each share as it was first paid. */
export function createChecker() {
  const firstPaid = new Map();

  function paidShareNeverChanges({ rideId, riderId, paymentStatus, shareAmount }) {
    const key = `${rideId}/${riderId}`;
    if (firstPaid.has(key)) expect(shareAmount).toBe(firstPaid.get(key));
    else if (paymentStatus !== 'unpaid') firstPaid.set(key, shareAmount);
  }

  return (city) => {
    nobodyIsOnTwoRides(city);
    for (const state of city) {
      isNeverOverbooked(state);
      isFullOnlyWithNoSeatLeft(state);
      sharesAddUp(state);
      isListedOnlyWhileOpen(state);
      summariesAgree(state);
      state.seats.forEach(paidShareNeverChanges);
    }
  };
}
