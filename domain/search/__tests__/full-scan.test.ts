// The index may let through rides that do not match, as each is checked afterwards. It must lose none.
import fc from 'fast-check';

import { searchInMemory } from '@/bench/search-in-memory';

import { metresBetween, moved } from '../../geo';
import { MAX_ROUTE_M, MAX_VIA_STOPS, MIN_ROUTE_M } from '../../ride-offer';
import { pointAtOffset, routeLengthM } from '../../route';
import { DAY_MS, MINUTE_MS } from '../../time';
import { MAX_WINDOW_MS, windowAround } from '../journey';

const SEED = 20_270_110;
const JOURNEYS_A_RIDE = 100;
/** Every size of slot has an edge at midnight in UTC. */
const SLOT_EDGE = Date.parse('2027-01-10T00:00Z');
const NOW = SLOT_EDGE - 3 * DAY_MS;

const DHAKA = { lat: 23.78, lng: 90.4 };
const TETULIA = { lat: 26.6, lng: 88.4 };
const SAINT_MARTINS = { lat: 20.6, lng: 92.32 };

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const someOf = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength });

function aStep(length) {
  return fc.tuple(length, between(0, 3599)).map(([metres, tenthsOfADegree]) => {
    const angle = (tenthsOfADegree * Math.PI) / 1800;
    return { east: metres * Math.sin(angle), north: metres * Math.cos(angle) };
  });
}

function aRoute({ from = DHAKA, lineM = between(MIN_ROUTE_M, 6000), vias = [0, MAX_VIA_STOPS] }) {
  const steps = someOf(aStep(lineM), vias[0] + 1, vias[1] + 1);
  return fc.tuple(aStep(between(0, 2000)), steps).map(([toStart, onward]) => {
    const stops = [moved(from, toStart)];
    for (const step of onward) stops.push(moved(stops.at(-1), step));
    return stops;
  });
}

function aPointNear(stops, awayM) {
  return fc
    .tuple(between(0, routeLengthM(stops)), aStep(awayM))
    .map(([offsetM, step]) => moved(pointAtOffset(stops, offsetM), step));
}

function endsWithin(awayM) {
  return (stops) => fc.tuple(aPointNear(stops, awayM), aPointNear(stops, awayM));
}

function endsCloseTogether(stops) {
  return fc
    .tuple(aPointNear(stops, between(0, 999)), aStep(between(MIN_ROUTE_M, 400)))
    .map(([pickup, step]) => [pickup, moved(pickup, step)]);
}

function expectNothingMissed({
  route = aRoute({}),
  ends = endsWithin(between(0, 1200)),
  departAt = fc.constant(SLOT_EDGE),
  window = fc.constant(windowAround(SLOT_EDGE)),
  rides = 60,
}) {
  const aScene = fc.record({ stops: route, departAt }).chain((ride) => {
    const aJourney = fc
      .tuple(ends(ride.stops), window)
      .map(([[pickup, drop], window]) => ({ pickup, drop, window }))
      .filter(({ pickup, drop }) => metresBetween(pickup, drop) >= MIN_ROUTE_M);
    return fc.tuple(fc.constant(ride), someOf(aJourney, JOURNEYS_A_RIDE, JOURNEYS_A_RIDE));
  });

  let matches = 0;
  const missesNothing = fc.property(aScene, ([ride, journeys]) => {
    const tallies = searchInMemory([{ ...ride, joiners: [] }], journeys, NOW);
    matches += tallies.flatMap((tally) => tally.matchIds).length;
    expect(journeys.filter((_, index) => tallies[index].missed > 0)).toEqual([]);
  });
  fc.assert(missesNothing, { seed: SEED, numRuns: rides, endOnFailure: true });

  // Journeys that hardly ever matched would prove nothing.
  expect(matches).toBeGreaterThan((rides * JOURNEYS_A_RIDE) / 10);
}

test('the index misses no straight ride', () => {
  expectNothingMissed({ route: aRoute({ vias: [0, 0] }) });
});

test('the index misses no ride that bends or doubles back', () => {
  expectNothingMissed({ route: aRoute({ vias: [1, MAX_VIA_STOPS] }) });
});

test('the index misses no journey with both ends 999 m from a point of the route', () => {
  expectNothingMissed({ ends: endsWithin(fc.constant(999)) });
});

test('the index misses no short journey, whichever way it points', () => {
  expectNothingMissed({ ends: endsCloseTogether });
});

describe.each([
  ['northern', TETULIA],
  ['southern', SAINT_MARTINS],
])("at the country's %s end", (_, from) => {
  test('the index misses no journey at the edge of reach', () => {
    expectNothingMissed({ route: aRoute({ from }), ends: endsWithin(fc.constant(999)) });
  });

  test('the index misses no short journey', () => {
    expectNothingMissed({ route: aRoute({ from }), ends: endsCloseTogether });
  });
});

describe('along the longest route', () => {
  const route = fc
    .constantFrom([TETULIA, SAINT_MARTINS], [SAINT_MARTINS, TETULIA])
    .map((line) => [line[0], pointAtOffset(line, MAX_ROUTE_M)]);

  test('the index misses no journey at the edge of reach', () => {
    expectNothingMissed({ route, ends: endsWithin(fc.constant(999)), rides: 10 });
  });

  test('the index misses no short journey', () => {
    expectNothingMissed({ route, ends: endsCloseTogether, rides: 10 });
  });
});

test.each([
  ['half an hour', 30 * MINUTE_MS, 5],
  ['four hours', 240 * MINUTE_MS, 20],
  ['a day', MAX_WINDOW_MS, 80],
])(
  'the index misses no ride at the edge of a slot, in windows of up to %s',
  (_, spanMs, minutes) => {
    const slotMs = minutes * MINUTE_MS;
    const slotsEachWay = spanMs / slotMs / 2;
    const nearAnEdge = fc
      .tuple(between(-slotsEachWay, slotsEachWay), between(-1, 1))
      .map(([slots, ms]) => SLOT_EDGE + slots * slotMs + ms);
    const window = fc
      .tuple(nearAnEdge, nearAnEdge)
      .map((times) => ({ from: Math.min(...times), to: Math.max(...times) }));

    expectNothingMissed({ departAt: nearAnEdge, window });
  },
);
