// `npm run soak` runs this with MODEL_ACTIONS=10000. MODEL_SEED gives other days.
import fc from 'fast-check';

import { clearFirestore } from '@/dev/seed/clear';
import { createRider } from '@/dev/seed/riders';
import { MAX_FARE } from '@/domain/fare';
import { Refusal } from '@/domain/refusal';
import { MAX_SEATS } from '@/domain/ride-offer';
import { DAY_MS, SECOND_MS } from '@/domain/time';

import { readCity } from './model/city';
import { createChecker } from './model/invariants';
import { chooseMove, RIDER_IDS, SWEEP } from './model/moves';

const ACTIONS = Number(process.env.MODEL_ACTIONS ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1971);
const TIMEOUT_MS = ACTIONS * SECOND_MS;

const ACTIONS_A_DAY = 100;
/** The emulator takes seconds to part two transactions that collide, so a day has one rush. */
const RUSH_SIZE = 4;
const STEP_MS = 30 * SECOND_MS;
const WALLET = { provider: 'bkash', number: '01912345678' };

const oneIn = (chances) => fc.nat(chances - 1).map((roll) => roll === 0);

const anyDice = fc.record({
  pick: fc.nat(),
  isStale: oneIn(8),
  isSentTwice: oneIn(6),
  coin: fc.boolean(),
  fareTotal: fc.oneof(fc.nat(5), fc.nat(MAX_FARE), fc.nat(MAX_FARE)),
  seatsTotal: fc.integer({ min: 1, max: MAX_SEATS }),
  fromKm: fc.nat(5),
  toKm: fc.integer({ min: 5, max: 10 }),
  transactionId: fc.option(
    fc.nat(9).map((digit) => `TRANSFER${digit}`),
    { freq: 2 },
  ),
});

/** A day is a list of steps, and a step is the moves that are made at once. */
const anyDay = fc
  .tuple(
    fc.array(anyDice, { minLength: ACTIONS_A_DAY, maxLength: ACTIONS_A_DAY }),
    fc.nat(ACTIONS_A_DAY - RUSH_SIZE),
  )
  .map(([dice, rushAt]) => {
    const alone = dice.slice(RUSH_SIZE).map((one) => [one]);
    return alone.toSpliced(rushAt, 0, dice.slice(0, RUSH_SIZE));
  });

/** The emulator's words for a transaction that lost a collision. The SDK reruns one only on real Firestore's. */
const LOST_COLLISION = 'Transaction is invalid or closed';

/** A refusal is a fair answer. Any other error is a fault. */
async function succeeds(move, now) {
  try {
    await move.make(now);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    if (error.message.includes(LOST_COLLISION)) return succeeds(move, now);
    throw error;
  }
}

function statusesIn(city) {
  return city.flatMap(({ ride, seats }) => [
    ride.status,
    ...seats.flatMap((seat) => [seat.status, seat.paymentStatus]),
  ]);
}

/** Returns every status that a ride, seat or payment was seen in. */
async function liveThrough(day, diary) {
  await clearFirestore();
  await Promise.all(RIDER_IDS.map((id) => createRider({ id, wallet: WALLET })));
  const check = createChecker();
  const seen = [];
  let now = Date.now();
  let city = [];

  async function makeAtOnce(moves) {
    diary.log(moves.map(({ description }) => description).join(' & '));
    const outcomes = await Promise.all(moves.map((move) => succeeds(move, now)));
    city = await readCity();
    check(city);
    seen.push(...statusesIn(city));
    return outcomes.every(Boolean);
  }

  for (const step of day) {
    now += STEP_MS;
    const moves = step.map((dice) => chooseMove(city, dice, now));
    const hasSucceeded = await makeAtOnce(moves);

    if (hasSucceeded && step.length === 1 && step[0].isSentTwice) {
      await moves[0].make(now + SECOND_MS);
      expect(await readCity()).toEqual(city);
    }
  }

  now += DAY_MS;
  await makeAtOnce([SWEEP]);
  expect(city.filter(({ ride }) => ride.endedAt === null)).toEqual([]);
  return seen;
}

test(
  `the rules hold through ${ACTIONS} random actions, some at once and some twice`,
  async () => {
    const reached = new Set();

    await fc.assert(
      fc.asyncProperty(anyDay, fc.context(), async (day, diary) => {
        for (const status of await liveThrough(day, diary)) reached.add(status);
      }),
      {
        seed: SEED,
        numRuns: Math.ceil(ACTIONS / ACTIONS_A_DAY),
        unbiased: true,
        endOnFailure: true,
      },
    );

    // A run that never got this far would prove little.
    expect([...reached]).toEqual(
      expect.arrayContaining(['full', 'withdrawn', 'dropped', 'completed', 'paid', 'confirmed']),
    );
  },
  TIMEOUT_MS,
);
