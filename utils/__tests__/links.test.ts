import { km } from '@/dev/seed/places';
import { NOW } from '@/domain/__tests__/ride-scenes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { findLink, noticeLink, offerJourneyLink, returnTripLink, rideAgainLink } from '../links';

const JOURNEY = { pickup: km(0), drop: km(5), window: null, womenOnly: true };
const OFFER = {
  pins: [km(0), km(5)],
  vehicleType: 'car',
  seatsTotal: 3,
  fareTotal: 200,
  womenOnly: true,
};
const YESTERDAY = { ...OFFER, departAt: NOW + HOUR_MS - DAY_MS };

const read = (link, name) => JSON.parse(decodeURIComponent(link.params[name]));

test('a label with a percent sign survives being decoded again', () => {
  const journey = { ...JOURNEY, pickup: { ...km(0), label: '100% Halal %20' } };

  expect(read(findLink(journey), 'journey')).toEqual(journey);
});

test('a host rides again with the same offer, at today’s time', () => {
  const link = rideAgainLink({ ...YESTERDAY, role: 'host' }, NOW);

  expect(read(link, 'draft')).toEqual({ ...OFFER, departAt: NOW + HOUR_MS });
});

test('a joiner rides again by searching 30 minutes either side of today’s time', () => {
  const link = rideAgainLink({ ...YESTERDAY, role: 'joiner' }, NOW);

  const window = { from: NOW + 30 * MINUTE_MS, to: NOW + 90 * MINUTE_MS };
  expect(read(link, 'journey')).toEqual({ ...JOURNEY, window });
});

test('a return trip goes the other way, now, and stays women-only', () => {
  const link = returnTripLink({ ...YESTERDAY, role: 'joiner' });

  expect(read(link, 'journey')).toEqual({ ...JOURNEY, pickup: km(5), drop: km(0) });
});

test.each([
  [
    'in the middle of a window ahead',
    { from: NOW + HOUR_MS, to: NOW + 3 * HOUR_MS },
    NOW + 2 * HOUR_MS,
  ],
  [
    'in the middle of what is left of a window',
    { from: NOW - HOUR_MS, to: NOW + 2 * HOUR_MS },
    NOW + HOUR_MS,
  ],
  ['now, once its window has passed', { from: NOW - DAY_MS, to: NOW - 23 * HOUR_MS }, null],
])('a search offered as a ride leaves %s', (_, window, departAt) => {
  expect(read(offerJourneyLink({ ...JOURNEY, window }, NOW), 'draft')).toMatchObject({ departAt });
});

test.each([
  ['seat_accepted', '/ride/r1', { id: 'r1' }],
  ['payment_not_received', '/ride/r1/settle', { id: 'r1' }],
  ['selfie_rejected', '/new-selfie', null],
])('a %s notice opens %s', (kind, href, ride) => {
  expect(noticeLink({ kind, ride, stretch: null })).toBe(href);
});
