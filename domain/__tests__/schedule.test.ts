import { formatClock, formatDate } from '../dhaka-time';
import { latestDeparture, repeatDepartures, whyNotDepartAt, WORKING_WEEKDAYS } from '../schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { NOW, person } from './ride-scenes';

const HOSTS = {
  'free rider': person('host'),
  subscriber: person('host', { isSubscriber: true, subscribedUntil: NOW + DAY_MS }),
  'lapsed subscriber': person('host', { isSubscriber: true, subscribedUntil: NOW }),
};

test.each([
  ['free rider', '30 minutes ago', -30 * MINUTE_MS],
  ['free rider', 'exactly 7 days ahead', 7 * DAY_MS],
  ['subscriber', 'exactly 30 days ahead', 30 * DAY_MS],
])('a %s may post for %s', (host, _, aheadMs) => {
  expect(whyNotDepartAt(NOW + aheadMs, HOSTS[host], NOW)).toBeNull();
});

test.each([
  ['free rider', 'over 30 minutes ago', -30 * MINUTE_MS - 1, 'departure_passed'],
  ['free rider', 'over 7 days ahead', 7 * DAY_MS + 1, 'beyond_free_limit'],
  ['lapsed subscriber', 'over 7 days ahead', 7 * DAY_MS + 1, 'beyond_free_limit'],
  ['subscriber', 'over 30 days ahead', 30 * DAY_MS + 1, 'beyond_subscriber_limit'],
])('a %s may not post for %s', (host, _, aheadMs, reason) => {
  expect(whyNotDepartAt(NOW + aheadMs, HOSTS[host], NOW)).toBe(reason);
});

describe('a repeat', () => {
  const repeat = (first, weekdays, host = 'free rider') =>
    repeatDepartures(first, weekdays, latestDeparture(HOSTS[host], NOW)).map(
      (at) => `${formatDate(at, 'en')} ${formatClock(at, 'en')}`,
    );

  test('runs Sunday to Thursday at the same time, up to the 7-day limit', () => {
    expect(repeat(NOW + HOUR_MS, WORKING_WEEKDAYS)).toEqual([
      'Sun 10 Jan 9:00 AM',
      'Mon 11 Jan 9:00 AM',
      'Tue 12 Jan 9:00 AM',
      'Wed 13 Jan 9:00 AM',
      'Thu 14 Jan 9:00 AM',
    ]);
  });

  test('runs to 30 days for a subscriber', () => {
    expect(repeat(NOW + HOUR_MS, WORKING_WEEKDAYS, 'subscriber').at(-1)).toBe('Mon 8 Feb 9:00 AM');
  });

  test('goes by Dhaka’s weekday before dawn, when UTC is a day behind', () => {
    expect(repeat(Date.parse('2027-01-10T23:30Z'), [1])).toEqual(['Mon 11 Jan 5:30 AM']);
  });

  test('skips the first day when it is not a chosen one', () => {
    expect(repeat(NOW + HOUR_MS, [5])).toEqual(['Fri 15 Jan 9:00 AM']);
  });
});
