import { quoteShare } from '../fare';
import { splitFare, sum } from '../fare-split';
import type { Joiner, Ride, RideState, Seat } from '../ride';
import { ANONYMOUS_RIDER, riderCard, type User } from '../user';
import { canSettle, holdsSeat, isBeforeStart, sharesFare } from './allowed';
import { isWaiting, legOf } from './seats';

function withShares({ ride, seats }: RideState): Seat[] {
  const sharing = seats.filter((seat) => sharesFare(seat.status));
  const shared = { fareTotal: ride.fareTotal, distanceM: ride.distanceM, legs: sharing.map(legOf) };
  const { shares } = splitFare(shared);
  const fixed = sharing.filter((seat) => seat.shareFixed);
  let unclaimed = ride.fareTotal - sum(fixed.map((seat) => seat.shareAmount));

  return seats.map((seat) => {
    if (seat.shareFixed) return seat;
    if (isWaiting(seat)) return { ...seat, shareAmount: quoteShare(shared, legOf(seat)).share };
    if (!sharesFare(seat.status)) return { ...seat, shareAmount: 0 };

    // A fixed share can exceed today's figure for it, and that must not push the host below zero.
    const shareAmount = Math.min(shares[seat.riderId], unclaimed);
    unclaimed -= shareAmount;
    return { ...seat, shareAmount, shareFixed: ride.status === 'completed' };
  });
}

function joinersOf(seats: Seat[]): Joiner[] {
  return seats.flatMap((seat) => {
    const { riderId, rider, status, shareAmount } = seat;
    const { fromM, toM } = legOf(seat);
    return sharesFare(status)
      ? [{ ...rider, riderId, status, fromM, toM, share: shareAmount }]
      : [];
  });
}

function withJoiners(ride: Ride, joiners: Joiner[], host: User | null): Ride {
  const idsWithHost = (some: Joiner[]): string[] => [ride.hostId, ...some.map((j) => j.riderId)];
  const stillRiding = joiners.filter((joiner) => holdsSeat(joiner.status));
  const openOrFull = joiners.length < ride.seatsTotal ? 'open' : 'full';

  return {
    ...ride,
    host: host ? riderCard(host) : ANONYMOUS_RIDER,
    cashOnly: !host?.wallet,
    status: isBeforeStart(ride) ? openOrFull : ride.status,
    joiners,
    hostShare: ride.fareTotal - sum(joiners.map((joiner) => joiner.share)),
    memberIds: idsWithHost(joiners),
    travellerIds: ride.status === 'in_progress' ? idsWithHost(stillRiding) : [],
  };
}

function withPaymentDetails(seat: Seat, ride: Ride, host: User | null): Seat {
  if (!canSettle(ride, seat.riderId)) return seat;
  if (seat.shareAmount === 0) {
    return { ...seat, paymentStatus: 'confirmed', shareFixed: true, hostWallet: null };
  }
  return { ...seat, hostWallet: seat.paymentStatus === 'unpaid' && host ? host.wallet : null };
}

/**
 * Works out all that follows from the seats: shares, open or full, who may read what.
 * It runs after every rule, so a rule only says what happened. `host` is null once that account is deleted.
 */
export function recalculate(state: RideState, host: User | null): RideState {
  const seats = withShares(state);
  const ride = withJoiners(state.ride, joinersOf(seats), host);
  const joinerStops = seats
    .filter((seat) => sharesFare(seat.status))
    .map(({ riderId, pickup, drop }) => ({ riderId, pickup, drop }));

  return {
    ride,
    seats: seats.map((seat) => withPaymentDetails(seat, ride, host)),
    meeting: { ...state.meeting, joinerStops },
  };
}
