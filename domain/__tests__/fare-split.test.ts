import fc from 'fast-check';

import { MAX_FARE, quoteShare } from '../fare';
import { splitFare, sum } from '../fare-split';
import { MAX_ROUTE_M, MAX_SEATS, MIN_ROUTE_M } from '../ride-offer';

function legsFrom(kilometres) {
  return kilometres.split(' ').map((leg, index) => {
    const [fromM, toM] = leg.split('-').map((km) => km * 1000);
    return { seatId: `seat${index}`, fromM, toM };
  });
}

test.each`
  behaviour                                     | fare   | km    | legs                     | shares          | host
  ${'half the way costs a quarter'}             | ${300} | ${10} | ${'0-5'}                 | ${[75]}         | ${225}
  ${'staggered legs share only their overlap'}  | ${300} | ${10} | ${'0-5 2-8'}             | ${[60, 75]}     | ${165}
  ${'the remainder is the host’s'}              | ${100} | ${10} | ${'0-10 0-10'}           | ${[33, 33]}     | ${34}
  ${'a share is rounded once, not per segment'} | ${250} | ${10} | ${'0-10 1-9'}            | ${[92, 67]}     | ${91}
  ${'an exact half rounds up'}                  | ${54}  | ${10} | ${'0-7 0.5-6.5'}         | ${[14, 11]}     | ${29}
  ${'the host never goes below zero'}           | ${3}   | ${10} | ${'0-10 0-10 0-10 0-10'} | ${[0, 0, 0, 0]} | ${3}
  ${'the textbook taxi game comes out right'}   | ${42}  | ${42} | ${'0-6 0-12'}            | ${[2, 5]}       | ${35}
  ${'a free ride costs nobody anything'}        | ${0}   | ${10} | ${'0-5'}                 | ${[0]}          | ${0}
`('$behaviour', ({ fare, km, legs, shares, host }) => {
  const split = splitFare({ fareTotal: fare, distanceM: km * 1000, legs: legsFrom(legs) });

  expect(Object.values(split.shares)).toEqual(shares);
  expect(split.hostShare).toBe(host);
});

describe('on any ride', () => {
  const anyRide = fc.integer({ min: MIN_ROUTE_M, max: MAX_ROUTE_M }).chain((distanceM) => {
    const offset = fc.oneof(fc.nat(distanceM), fc.constantFrom(0, distanceM));
    const toLeg = (ends, index) => ({
      seatId: `seat${index}`,
      fromM: Math.min(...ends),
      toM: Math.max(...ends),
    });
    return fc.record({
      distanceM: fc.constant(distanceM),
      // Tiny fares are where rounding can push the host below zero.
      fareTotal: fc.oneof(fc.nat(10), fc.nat(MAX_FARE)),
      legs: fc
        .array(fc.tuple(offset, offset), { maxLength: MAX_SEATS })
        .map((pairs) => pairs.map(toLeg)),
    });
  });

  const forAnyRide = (check) =>
    fc.assert(fc.property(anyRide, check), { seed: 1971, numRuns: 1000 });

  function everyOrderOf(items) {
    if (items.length === 0) return [[]];
    return items.flatMap((first) =>
      everyOrderOf(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
    );
  }

  function metresCovered(legs) {
    let covered = 0;
    let reachedM = 0;
    for (const { fromM, toM } of [...legs].sort((a, b) => a.fromM - b.fromM)) {
      covered += Math.max(0, toM - Math.max(fromM, reachedM));
      reachedM = Math.max(reachedM, toM);
    }
    return covered;
  }

  /** By the definition: what each joiner adds to the cost, averaged over every order of arrival. */
  function shapleyValues({ fareTotal, distanceM, legs }) {
    const orders = everyOrderOf([{ fromM: 0, toM: distanceM }, ...legs]);
    return legs.map((leg) => {
      const addedM = orders.map((order) => {
        const earlier = order.slice(0, order.indexOf(leg));
        return metresCovered([...earlier, leg]) - metresCovered(earlier);
      });
      return (fareTotal * sum(addedM)) / (distanceM * orders.length);
    });
  }

  test('the shares add up to the fare', () => {
    forAnyRide((ride) => {
      const { hostShare, shares } = splitFare(ride);

      expect(hostShare + sum(Object.values(shares))).toBe(ride.fareTotal);
    });
  });

  test('every share is a whole number of taka, and never negative', () => {
    forAnyRide((ride) => {
      const { hostShare, shares } = splitFare(ride);

      const amounts = [hostShare, ...Object.values(shares)];
      expect(amounts.filter((amount) => !Number.isInteger(amount) || amount < 0)).toEqual([]);
    });
  });

  test('each share is the rounded Shapley value', () => {
    forAnyRide((ride) => {
      const exact = shapleyValues(ride);
      const halfUp = exact.map(Math.round);
      const expected = sum(halfUp) <= ride.fareTotal ? halfUp : exact.map(Math.floor);

      expect(Object.values(splitFare(ride).shares)).toEqual(expected);
    });
  });

  test('no share passes the "at most" that was quoted before anyone else joined', () => {
    forAnyRide((ride) => {
      const { shares } = splitFare(ride);

      for (const leg of ride.legs) {
        const { atMost } = quoteShare({ ...ride, legs: [] }, leg);
        expect(shares[leg.seatId]).toBeLessThanOrEqual(atMost);
      }
    });
  });
});
