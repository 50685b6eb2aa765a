import { sum } from '../fare-split';
import type { Pin } from '../point';
import type { PaymentStatus, Ride, RideState, RideSummary, Seat } from '../ride';
import { canReleaseSeat, canSettle, isBeforeStart, wasEverAccepted } from './allowed';
import { isWaiting } from './seats';

const LEAST_SETTLED_FIRST: PaymentStatus[] = ['unpaid', 'paid', 'confirmed'];

type OwnPart = Pick<
  RideSummary,
  | 'role'
  | 'seatStatus'
  | 'tookPart'
  | 'requestsWaiting'
  | 'share'
  | 'paymentStatus'
  | 'owes'
  | 'owed'
> & { userId: string; stops: Pin[]; isUpcoming: boolean };

function hostPart({ ride, seats }: RideState): OwnPart {
  // A deleted joiner can never mark a share as paid, so it is not shown as owed for ever.
  const payable = seats.filter((seat) => canSettle(ride, seat.riderId) && seat.rider.name !== null);
  const unconfirmed = payable.filter((seat) => seat.paymentStatus !== 'confirmed');
  const statuses = payable.map((seat) => seat.paymentStatus);
  return {
    userId: ride.hostId,
    role: 'host',
    stops: ride.stops,
    isUpcoming: isBeforeStart(ride),
    seatStatus: null,
    tookPart: true,
    requestsWaiting: seats.filter(isWaiting).length,
    share: ride.status === 'cancelled' ? 0 : ride.hostShare,
    paymentStatus: LEAST_SETTLED_FIRST.find((status) => statuses.includes(status)) ?? null,
    owes: 0,
    owed: sum(unconfirmed.map((seat) => seat.shareAmount)),
  };
}

function joinerPart(ride: Ride, seat: Seat): OwnPart {
  const paymentStatus = canSettle(ride, seat.riderId) ? seat.paymentStatus : null;
  return {
    userId: seat.riderId,
    role: 'joiner',
    stops: [seat.pickup, seat.drop],
    isUpcoming: canReleaseSeat(ride, seat),
    seatStatus: seat.status,
    tookPart: wasEverAccepted(seat),
    requestsWaiting: 0,
    share: seat.shareAmount,
    paymentStatus,
    owes: paymentStatus === 'unpaid' && ride.host.name !== null ? seat.shareAmount : 0,
    owed: 0,
  };
}

function toSummary(ride: Ride, { userId, stops, isUpcoming, ...own }: OwnPart): RideSummary {
  const upcomingOrPast = isUpcoming ? 'upcoming' : 'past';
  return {
    ...own,
    rideId: ride.id,
    phase: ride.travellerIds.includes(userId) ? 'travelling' : upcomingOrPast,
    rideStatus: ride.status,
    pins: stops.map(({ lat, lng, label }) => ({ lat, lng, label })),
    departAt: ride.departAt,
    endedAt: ride.endedAt,
    vehicleType: ride.vehicleType,
    seatsTotal: ride.seatsTotal,
    seatsTaken: ride.joiners.length,
    fareTotal: ride.fareTotal,
    womenOnly: ride.womenOnly,
  };
}

/** Each person's own line about the ride. A deleted account has none. */
export function summariesOf(state: RideState): { userId: string; summary: RideSummary }[] {
  const { ride, seats } = state;
  const parts = seats.filter((seat) => seat.rider.name !== null).map((s) => joinerPart(ride, s));
  if (ride.host.name !== null) parts.push(hostPart(state));
  return parts.map((part) => ({ userId: part.userId, summary: toSummary(ride, part) }));
}
