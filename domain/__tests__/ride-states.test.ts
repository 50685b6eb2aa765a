import { canRaiseSos } from '../ride-rules/allowed';
import { cancelRide, editFare, editMeeting } from '../ride-rules/hosting';
import { releaseSeat } from '../ride-rules/joining';
import { findSeat } from '../ride-rules/seats';
import { endRide, markSeat, startRide } from '../ride-rules/travelling';
import { HOUR_MS, MINUTE_MS } from '../time';
import { apply, ask, booked, NOW, posted, sharesOf, started } from './ride-scenes';

const JOYA = { joya: [0, 5] };

const RIDES = {
  open: booked(JOYA),
  full: booked(JOYA, { seatsTotal: 1 }),
  in_progress: started(JOYA),
  completed: apply(started(JOYA), endRide, [], NOW),
  cancelled: apply(booked(JOYA), cancelRide, NOW),
};

const LATER = NOW + MINUTE_MS;
const ACTIONS = {
  Start: (state) => apply(state, startRide, [], LATER),
  Cancel: (state) => apply(state, cancelRide, LATER),
  End: (state) => apply(state, endRide, [], LATER),
};

test.each([
  ['Start', 'open', 'in_progress'],
  ['Start', 'full', 'in_progress'],
  ['Cancel', 'open', 'cancelled'],
  ['Cancel', 'full', 'cancelled'],
  ['End', 'in_progress', 'completed'],
])('%s takes a ride from %s to %s', (action, from, to) => {
  expect(ACTIONS[action](RIDES[from]).ride.status).toBe(to);
});

test.each([
  ['Start', 'in_progress'],
  ['Start', 'completed'],
  ['Cancel', 'cancelled'],
  ['End', 'completed'],
])('%s, repeated on a ride that is %s, changes nothing', (action, status) => {
  expect(ACTIONS[action](RIDES[status])).toEqual(RIDES[status]);
});

test.each([
  ['Start', 'cancelled', 'ride_over'],
  ['Cancel', 'in_progress', 'ride_started'],
  ['Cancel', 'completed', 'ride_started'],
  ['End', 'open', 'ride_not_moving'],
  ['End', 'full', 'ride_not_moving'],
  ['End', 'cancelled', 'ride_not_moving'],
])('%s on a ride that is %s is refused as %s', (action, status, reason) => {
  expect(() => ACTIONS[action](RIDES[status])).toThrow(reason);
});

describe('open and full', () => {
  test('a waiting request does not fill a seat', () => {
    expect(ask(posted({ seatsTotal: 1 }), 'joya').ride.status).toBe('open');
  });

  test('accepting for the last seat fills the ride', () => {
    expect(booked(JOYA, { seatsTotal: 1 }).ride.status).toBe('full');
  });

  test('a freed seat reopens the ride', () => {
    expect(apply(RIDES.full, releaseSeat, 'joya', 'withdrawn').ride.status).toBe('open');
  });

  test('a seat freed after the start does not reopen it', () => {
    const moving = started(JOYA, { seatsTotal: 1 });

    expect(apply(moving, markSeat, 'joya', 'no_show').ride.status).toBe('in_progress');
  });
});

describe('starting', () => {
  test('is allowed from 30 minutes before departure', () => {
    expect(apply(RIDES.open, startRide, [], NOW - 30 * MINUTE_MS).ride.status).toBe('in_progress');
  });

  test('is refused any earlier', () => {
    expect(() => startRide(RIDES.open, [], NOW - 30 * MINUTE_MS - 1)).toThrow('too_early_to_start');
  });

  test('declines the requests that are still waiting', () => {
    const moving = ACTIONS.Start(ask(RIDES.open, 'mita'));

    expect(findSeat(moving, 'mita').status).toBe('declined');
  });
});

test('cancelling withdraws every seat and request', () => {
  const cancelled = ACTIONS.Cancel(ask(RIDES.open, 'mita'));

  expect(cancelled.seats.map((seat) => seat.status)).toEqual(['withdrawn', 'withdrawn']);
});

test('at the end an unmarked seat counts as ridden, and a no-show does not', () => {
  const moving = apply(started({ joya: [0, 5], mita: [0, 10] }), markSeat, 'mita', 'no_show');

  expect(sharesOf(ACTIONS.End(moving))).toEqual({ joya: 75, host: 225 });
});

test('the fare stays locked after the only joiner withdraws', () => {
  const empty = apply(RIDES.open, releaseSeat, 'joya', 'withdrawn');

  expect(() => editFare(empty, 400)).toThrow('fare_locked');
});

test('the meeting note cannot be changed once the ride is over', () => {
  expect(() => editMeeting(RIDES.completed, { note: '', plate: 'other' })).toThrow('ride_over');
});

describe('SOS', () => {
  const mayRaise = (state, id, at = NOW) => canRaiseSos(state.ride, findSeat(state, id), id, at);

  test.each(['host', 'joya'])('is open to %s until 2 hours after the end', (id) => {
    expect(mayRaise(RIDES.completed, id, NOW + 2 * HOUR_MS)).toBe(true);
    expect(mayRaise(RIDES.completed, id, NOW + 2 * HOUR_MS + 1)).toBe(false);
  });

  test('stays open to a joiner whom the host marks absent', () => {
    expect(mayRaise(apply(RIDES.in_progress, markSeat, 'joya', 'no_show'), 'joya')).toBe(true);
  });

  test('is closed to someone who was never accepted', () => {
    expect(mayRaise(ask(RIDES.open, 'mita'), 'mita')).toBe(false);
  });
});
