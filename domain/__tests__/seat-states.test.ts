import { km } from '@/dev/seed/places';

import { acceptSeat, MAX_REQUESTS_A_RIDE, releaseSeat, requestSeat } from '../ride-rules/joining';
import { findSeat } from '../ride-rules/seats';
import { dropSeat, markSeat } from '../ride-rules/travelling';
import { MINUTE_MS } from '../time';
import {
  allAboard,
  apply,
  ask,
  booked,
  NOW,
  person,
  posted,
  sharesOf,
  started,
} from './ride-scenes';

const JOYA = { joya: [0, 5] };

/** Joya's seat in each state. `unmarked` is an accepted seat on a ride that has started. */
const SEATS = {
  requested: ask(posted(), 'joya', [0, 5]),
  accepted: booked(JOYA),
  declined: apply(booked(JOYA), releaseSeat, 'joya', 'declined'),
  withdrawn: apply(booked(JOYA), releaseSeat, 'joya', 'withdrawn'),
  unmarked: started(JOYA),
  aboard: allAboard(JOYA),
  no_show: apply(started(JOYA), markSeat, 'joya', 'no_show'),
  dropped: apply(allAboard(JOYA), dropSeat, 'joya', [], NOW),
};

const LATER = NOW + MINUTE_MS;
const ACTIONS = {
  Request: (state) => ask(state, 'joya', [0, 5]),
  Accept: (state) => apply(state, acceptSeat, 'joya', LATER),
  Decline: (state) => apply(state, releaseSeat, 'joya', 'declined'),
  Withdraw: (state) => apply(state, releaseSeat, 'joya', 'withdrawn'),
  Aboard: (state) => apply(state, markSeat, 'joya', 'aboard'),
  'No-show': (state) => apply(state, markSeat, 'joya', 'no_show'),
  Drop: (state) => apply(state, dropSeat, 'joya', [], LATER),
};

test.each([
  ['Request', 'withdrawn', 'requested'],
  ['Accept', 'requested', 'accepted'],
  ['Decline', 'requested', 'declined'],
  ['Decline', 'accepted', 'declined'],
  ['Withdraw', 'requested', 'withdrawn'],
  ['Withdraw', 'accepted', 'withdrawn'],
  ['Aboard', 'unmarked', 'aboard'],
  ['No-show', 'unmarked', 'no_show'],
  ['Drop', 'unmarked', 'dropped'],
  ['Drop', 'aboard', 'dropped'],
])('%s takes a seat from %s to %s', (action, from, to) => {
  expect(findSeat(ACTIONS[action](SEATS[from]), 'joya').status).toBe(to);
});

test.each([
  ['Request', 'requested'],
  ['Request', 'accepted'],
  ['Accept', 'accepted'],
  ['Accept', 'aboard'],
  ['Decline', 'declined'],
  ['Decline', 'withdrawn'],
  ['Withdraw', 'withdrawn'],
  ['Withdraw', 'declined'],
  ['Aboard', 'aboard'],
  ['No-show', 'no_show'],
  ['Drop', 'dropped'],
])('%s on a seat that is already %s changes nothing', (action, status) => {
  expect(ACTIONS[action](SEATS[status])).toEqual(SEATS[status]);
});

test.each([
  ['Request', 'declined', 'already_declined'],
  ['Request', 'no_show', 'ride_unavailable'],
  ['Accept', 'withdrawn', 'request_gone'],
  ['Accept', 'declined', 'request_gone'],
  ['Accept', 'no_show', 'request_gone'],
  ['Decline', 'unmarked', 'ride_started'],
  ['Withdraw', 'unmarked', 'ride_started'],
  ['Withdraw', 'aboard', 'ride_started'],
  ['Withdraw', 'dropped', 'ride_started'],
  ['Aboard', 'accepted', 'ride_not_moving'],
  ['Aboard', 'no_show', 'seat_already_marked'],
  ['No-show', 'accepted', 'ride_not_moving'],
  ['No-show', 'aboard', 'seat_already_marked'],
  ['No-show', 'dropped', 'seat_already_marked'],
  ['Drop', 'accepted', 'ride_not_moving'],
  ['Drop', 'no_show', 'seat_not_found'],
])('%s on a seat that is %s is refused as %s', (action, status, reason) => {
  expect(() => ACTIONS[action](SEATS[status])).toThrow(reason);
});

describe('a request', () => {
  const request = (details, at = NOW) => {
    const asked = { pickup: km(0), drop: km(5), fareSeen: 300, ...details };
    return apply(posted(), requestSeat, person('joya'), asked, at);
  };

  test('keeps the joiner’s own pin, at the offset of the route’s nearest point', () => {
    const pickup = { ...km(2), lng: 90.405, label: 'Tea stall' };

    expect(findSeat(request({ pickup }), 'joya').pickup).toEqual({ ...pickup, offsetM: 2000 });
  });

  test('shows its share without changing anyone else’s', () => {
    const asked = ask(booked(JOYA), 'mita', [2, 8]);

    expect(findSeat(asked, 'mita').shareAmount).toBe(75);
    expect(sharesOf(asked)).toEqual({ joya: 75, host: 225 });
  });

  test('keeps its pins from the other joiners until it is accepted', () => {
    const { joinerStops } = ask(booked(JOYA), 'mita').meeting;

    expect(joinerStops.map(({ riderId }) => riderId)).toEqual(['joya']);
  });

  test.each([
    ['over 1 km from the route', { pickup: { ...km(2), lng: 90.41 } }, 'off_route'],
    ['the wrong way', { pickup: km(5), drop: km(1) }, 'off_route'],
    ['at a fare that has since risen', { fareSeen: 250 }, 'fare_raised'],
  ])('is refused %s', (_, details, reason) => {
    expect(() => request(details)).toThrow(reason);
  });

  test('is refused over 30 minutes after departure', () => {
    expect(() => request({}, NOW + 30 * MINUTE_MS + 1)).toThrow('ride_unavailable');
  });

  test('is refused on one’s own ride', () => {
    expect(() => ask(posted(), 'host')).toThrow('own_ride');
  });

  test('is refused on a full ride', () => {
    expect(() => ask(booked(JOYA, { seatsTotal: 1 }), 'mita')).toThrow('ride_full');
  });

  test('cannot move the stops of an accepted seat', () => {
    expect(() => ask(booked(JOYA), 'joya', [0, 1])).toThrow('already_requested');
  });

  test('is refused once the ride has had as many as it can hold', () => {
    const ids = Array.from({ length: MAX_REQUESTS_A_RIDE }, (_, index) => `rider${index}`);
    const crowded = ids.reduce((state, id) => ask(state, id), posted());

    expect(() => ask(crowded, 'joya')).toThrow('ride_oversubscribed');
  });
});
