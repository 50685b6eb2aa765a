import { estimateFare, quoteShare, toSharedRide, typedFareSchema } from '../fare';
import { parseOrRefuse } from '../refusal';
import { booked } from './ride-scenes';

test.each([
  [10_000, 290],
  [100, 43],
  [5_310, 173],
  [198_400, 5000],
  [400_000, 5000],
])('%i m is pre-filled as ৳%i', (distanceM, fare) => {
  expect(estimateFare(distanceM)).toBe(fare);
});

test('a quote gives the share among today’s riders, and the share alone with the host', () => {
  const { ride } = booked({ joya: [0, 10] });

  const quote = quoteShare(toSharedRide(ride), { seatId: 'mita', fromM: 0, toM: 10_000 });

  expect(quote).toEqual({ share: 100, atMost: 150 });
});

test.each([
  ['৩৫০', 350],
  ['৩5০', 350],
  ['৳ 350', 350],
  ['1,250', 1250],
  ['Tk. 350', 350],
  ['৩৫০ টাকা', 350],
  ['350/-', 350],
  [' 350.00 ', 350],
  ['0', 0],
  ['৫০০০', 5000],
])('the typed fare "%s" is ৳%i', (typed, fare) => {
  expect(parseOrRefuse(typedFareSchema, typed)).toBe(fare);
});

test.each([
  ['', 'fare_missing'],
  [' ৳ ', 'fare_missing'],
  ['৫০০১', 'fare_range'],
  ['-20', 'fare_range'],
  ['350.50', 'fare_not_whole'],
  ['12,5', 'fare_not_whole'],
  ['1.000', 'fare_not_whole'],
  ['1e3', 'fare_not_whole'],
])('the typed fare "%s" is refused as %s', (typed, reason) => {
  expect(() => parseOrRefuse(typedFareSchema, typed)).toThrow(reason);
});
