import { rideNotice } from '../notice';
import { noticesToShow } from '../notice-timing';
import { HOUR_MS } from '../time';
import { NOW } from './ride-scenes';

const notice = (kind, dueAt) =>
  rideNotice({ id: 'ride', departAt: NOW }, { userId: 'joya', kind, dueAt });

test('news is shown at once on a phone whose clock is slow', () => {
  expect(noticesToShow([notice('ride_cancelled', NOW + HOUR_MS)], [], NOW)).toMatchObject([
    { dueAt: NOW },
  ]);
});

test('news is not shown twice', () => {
  const news = notice('seat_accepted', NOW);

  expect(noticesToShow([news], [news.id], NOW)).toEqual([]);
});

test('news that was read in the inbox is not shown', () => {
  expect(noticesToShow([{ ...notice('seat_accepted', NOW), isRead: true }], [], NOW)).toEqual([]);
});

test('a reminder keeps its time, and is scheduled again', () => {
  const reminder = notice('reminder', NOW + HOUR_MS);

  expect(noticesToShow([reminder], [reminder.id], NOW)).toEqual([reminder]);
});

test('a reminder whose time has passed is not shown late', () => {
  expect(noticesToShow([notice('reminder', NOW - 1)], [], NOW)).toEqual([]);
});
