// Everything that a rider could do next. A move's odds are 0 where the app would not offer it.
import { devServer } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { anOffer, sendPing } from '@/dev/seed/rides';
import { CANCEL_RIDE, EDIT_FARE, END_RIDE, POST_RIDE, START_RIDE } from '@/domain/calls/rides';
import {
  ACCEPT_SEAT,
  DECLINE_SEAT,
  DROP_SEAT,
  MARK_SEAT,
  REQUEST_SEAT,
  WITHDRAW_SEAT,
} from '@/domain/calls/seats';
import { ANSWER_PAYMENT, PAY_SHARE } from '@/domain/calls/settling';
import {
  canEditFare,
  canReleaseSeat,
  canSettle,
  isBeforeStart,
  isUnmarked,
} from '@/domain/ride-rules/allowed';
import { MINUTE_MS } from '@/domain/time';
import { sweep } from '@/functions/src/sweep/sweep';

export const RIDER_IDS = ['anik', 'bithi', 'chaity', 'dipu', 'esha', 'fahim'];

/** Few enough that riders compete for the same seats. */
const RIDES_AT_A_TIME = 3;

function move(odds, isOffered, id, call, request) {
  return {
    odds: isOffered ? odds : 0,
    description: `${id}: ${call.name} ${JSON.stringify(request)}`,
    make: (now) => callAs({ id }, call, request, now),
  };
}

function posts(city, dice, now) {
  const isQuiet = city.filter(({ ride }) => ride.endedAt === null).length < RIDES_AT_A_TIME;
  const { fareTotal, seatsTotal } = dice;
  const offer = anOffer({
    fareTotal,
    seatsTotal,
    departAt: dice.coin ? null : now + 35 * MINUTE_MS,
  });
  return RIDER_IDS.map((id) =>
    move(2, isQuiet, id, POST_RIDE, { rideId: `${id}-${city.length}`, offer, waitedMs: 0 }),
  );
}

function rideMoves({ ride, seats }, dice) {
  const { id: rideId, hostId } = ride;
  const request = {
    rideId,
    pickup: km(dice.fromKm),
    drop: km(dice.toKm),
    fareSeen: ride.fareTotal,
  };
  const mayAsk = (id) =>
    ride.status === 'open' &&
    id !== hostId &&
    !seats.some((seat) => seat.riderId === id && seat.status !== 'withdrawn');
  const isMoving = ride.status === 'in_progress';
  return [
    ...RIDER_IDS.map((id) => move(4, mayAsk(id), id, REQUEST_SEAT, request)),
    move(2, canEditFare(ride), hostId, EDIT_FARE, { rideId, fareTotal: dice.fareTotal }),
    move(1, isBeforeStart(ride), hostId, CANCEL_RIDE, { rideId }),
    move(5 * ride.joiners.length, isBeforeStart(ride), hostId, START_RIDE, { rideId }),
    move(8, isMoving, hostId, END_RIDE, { rideId }),
    {
      odds: isMoving ? 8 : 0,
      description: `${hostId}: pings ${rideId} at km ${dice.fromKm}`,
      make: (now) => sendPing(rideId, { id: hostId }, km(dice.fromKm), now),
    },
  ];
}

function seatMoves(ride, seat, dice) {
  const { id: rideId, hostId } = ride;
  const { riderId, paymentStatus } = seat;
  const onSeat = { rideId, riderId };
  const payment = { rideId, amount: seat.shareAmount, transactionId: dice.transactionId };
  return [
    move(14, seat.status === 'requested', hostId, ACCEPT_SEAT, onSeat),
    move(1, canReleaseSeat(ride, seat), hostId, DECLINE_SEAT, onSeat),
    move(1, canReleaseSeat(ride, seat), riderId, WITHDRAW_SEAT, { rideId }),
    move(14, isUnmarked(ride, seat), hostId, MARK_SEAT, { ...onSeat, status: 'aboard' }),
    move(5, isUnmarked(ride, seat), dice.coin ? hostId : riderId, MARK_SEAT, {
      ...onSeat,
      status: 'no_show',
    }),
    move(10, ride.travellerIds.includes(riderId), riderId, DROP_SEAT, { rideId }),
    move(20, canSettle(ride, riderId) && paymentStatus === 'unpaid', riderId, PAY_SHARE, payment),
    move(8, paymentStatus === 'paid', hostId, ANSWER_PAYMENT, { ...onSeat, received: dice.coin }),
  ];
}

export const SWEEP = { description: 'the sweep', make: (now) => sweep(devServer, now) };

/** A stale phone can send any move at all, offered or not. */
export function chooseMove(city, dice, now) {
  const moves = [
    ...posts(city, dice, now),
    ...city.flatMap((state) => rideMoves(state, dice)),
    ...city.flatMap(({ ride, seats }) => seats.flatMap((seat) => seatMoves(ride, seat, dice))),
  ];
  const hat = dice.isStale ? moves : moves.flatMap((each) => Array(each.odds).fill(each));
  return hat[dice.pick % hat.length];
}
