import { km } from '@/dev/seed/places';

import {
  latestCommutes,
  nextDeparture,
  ridesToWatch,
  suggestedDeparture,
  watchesFor,
} from '../commute';
import { newAlert } from '../search/alert';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { NOW, person } from './ride-scenes';

function summary(rideId, details = {}) {
  const hosted = { role: 'host', rideStatus: 'completed', seatsTaken: 0, requestsWaiting: 0 };
  return { rideId, pins: [km(0), km(10)], ...hosted, ...details };
}

const idsOf = (rides) => rides.map(({ rideId }) => rideId);

test('a time picker starts half an hour ahead, on a five-minute step', () => {
  expect(suggestedDeparture(NOW + 4 * MINUTE_MS)).toBe(NOW + 35 * MINUTE_MS);
});

test.each([
  ['today, if its time is still ahead', NOW - HOUR_MS, NOW],
  ['now, if its time has only just passed', NOW + 30 * MINUTE_MS, null],
  ['tomorrow, once its time has gone', NOW + 31 * MINUTE_MS, NOW + DAY_MS],
])('riding again means %s', (_, now, departAt) => {
  expect(nextDeparture(NOW - 3 * DAY_MS, now)).toBe(departAt);
});

test('the commute is the latest ride on each of the last two routes', () => {
  const past = [
    summary('back', { pins: [km(10), km(0)] }),
    summary('back-before', { pins: [km(10), km(0)] }),
    summary('there'),
    summary('errand', { pins: [km(2), km(3)] }),
  ];

  expect(idsOf(latestCommutes(past))).toEqual(['back', 'there']);
});

test('a ride that she only asked to join is not her commute', () => {
  expect(latestCommutes([summary('asked', { role: 'joiner', seatStatus: 'declined' })])).toEqual(
    [],
  );
});

test('beyond the next two rides, only those that involve someone else are watched', () => {
  const ahead = [
    summary('first'),
    summary('second'),
    summary('empty'),
    summary('asked-for', { requestsWaiting: 1 }),
    summary('booked', { seatsTaken: 1 }),
    summary('joined', { role: 'joiner' }),
  ];

  expect(idsOf(ridesToWatch(ahead))).toEqual(['first', 'second', 'asked-for', 'booked', 'joined']);
});

describe('an alert for the next hour', () => {
  const window = { from: NOW, to: NOW + HOUR_MS };
  const journey = { pickup: km(0), drop: km(5), window, womenOnly: false };
  const alert = newAlert('alert', journey, person('joya'), NOW);

  test.each([
    ['the same search', {}],
    ['a search for now', { window: null }],
  ])('covers %s', (_, change) => {
    expect(watchesFor(alert, { ...journey, ...change }, NOW)).toBe(true);
  });

  test.each([
    ['another drop', { drop: km(6) }],
    ['a longer window', { window: { ...window, to: NOW + 2 * HOUR_MS } }],
    ['a women-only search', { womenOnly: true }],
  ])('does not cover %s', (_, change) => {
    expect(watchesFor(alert, { ...journey, ...change }, NOW)).toBe(false);
  });
});
