import { db, devServer } from '@/dev/functions/dev-server';
import { textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { bookedRide, rideUnderWay, sendPing, storedRide, storedSeat } from '@/dev/seed/rides';
import { END_RIDE } from '@/domain/calls/rides';
import { paths } from '@/domain/paths';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { sweep } from '@/functions/src/sweep/sweep';

import { stored, storeDocuments } from '../support/whole-database';

async function afterSweepAt(now, path) {
  await sweep(devServer, now);
  return stored(path);
}

describe('a ride that never started', () => {
  test.each([
    ['open', 2],
    ['full', 1],
  ])(
    'stays %s until 2 hours after departure, and is then cancelled',
    async (status, seatsTotal) => {
      const departAt = Date.now();
      const ride = paths.ride((await bookedRide({ departAt, seatsTotal })).rideId);

      expect(await afterSweepAt(departAt + 2 * HOUR_MS - 1, ride)).toMatchObject({ status });
      expect(await afterSweepAt(departAt + 2 * HOUR_MS, ride)).toMatchObject({
        status: 'cancelled',
      });
    },
  );

  test('is cancelled before the sweep reports that another ride is broken', async () => {
    const { joiner } = await bookedRide();
    await storeDocuments({ [paths.ride('broken')]: { status: 'open', departAt: 0 } });

    await expect(sweep(devServer, Date.now() + 3 * HOUR_MS)).rejects.toThrow();

    expect(await textsSentTo(db, joiner.phone)).toHaveLength(1);
  });

  test('is cancelled once by two sweeps at once', async () => {
    const { joiner } = await bookedRide();
    const later = Date.now() + 3 * HOUR_MS;

    await Promise.all([sweep(devServer, later), sweep(devServer, later + 1)]);

    const told = await db
      .collection(paths.notices(joiner.id))
      .where('kind', '==', 'ride_cancelled')
      .get();
    expect(told.size).toBe(1);
    expect(await textsSentTo(db, joiner.phone)).toHaveLength(1);
  });
});

describe('a ride that was never ended', () => {
  test('is completed 12 hours after its start', async () => {
    const { rideId } = await rideUnderWay();
    const due = (await storedRide(rideId)).startedAt + 12 * HOUR_MS;

    expect(await afterSweepAt(due - 1, paths.ride(rideId))).toMatchObject({
      status: 'in_progress',
    });
    expect(await afterSweepAt(due, paths.ride(rideId))).toMatchObject({ status: 'completed' });
  });

  test('keeps its booked shares, though the host’s phone is pinging on the way home', async () => {
    const { rideId, host, joiner } = await rideUnderWay();
    const evening = Date.now() + 12 * HOUR_MS;
    await sendPing(rideId, host, km(1), evening);

    await sweep(devServer, evening);

    expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'dropped', shareAmount: 75 });
  });
});

describe('retention', () => {
  const THEN = Date.now();

  test.each([
    ['the host', ({ host, rideId }, at) => callAs(host, END_RIDE, { rideId }, at)],
    ['the sweep', (_, at) => sweep(devServer, at)],
  ])('pings go 2 hours after %s ends the ride', async (_, end) => {
    const scene = await rideUnderWay();
    await sendPing(scene.rideId, scene.host, km(10));
    const ping = paths.ping(scene.rideId, scene.host.id);
    const endedAt = Date.now() + 12 * HOUR_MS;

    await end(scene, endedAt);

    expect(await afterSweepAt(endedAt + 2 * HOUR_MS - 1, ping)).toBeDefined();
    expect(await afterSweepAt(endedAt + 2 * HOUR_MS, ping)).toBeUndefined();
  });

  test.each([
    [paths.messages, 30, { sentAt: new Date(THEN) }],
    [paths.notices('joya'), 30, { dueAt: THEN }],
    [paths.sosEvents, 180, { createdAt: THEN }],
    [paths.sosCases, 180, { createdAt: THEN }],
    [paths.reports, 180, { createdAt: THEN, status: 'closed' }],
  ])('%s go after %i days', async (collection, days, data) => {
    const path = `${collection}/old`;
    await storeDocuments({ [path]: data });

    expect(await afterSweepAt(THEN + days * DAY_MS - 1, path)).toBeDefined();
    expect(await afterSweepAt(THEN + days * DAY_MS, path)).toBeUndefined();
  });

  test.each([paths.alerts, paths.tripShares, paths.signInCodes, paths.rateLimits])(
    '%s go when they expire',
    async (collection) => {
      const path = `${collection}/old`;
      await storeDocuments({ [path]: { expiresAt: THEN } });

      expect(await afterSweepAt(THEN - 1, path)).toBeDefined();
      expect(await afterSweepAt(THEN, path)).toBeUndefined();
    },
  );

  test('an open report is kept however old it is', async () => {
    const path = `${paths.reports}/old`;
    await storeDocuments({ [path]: { createdAt: THEN, status: 'open' } });

    expect(await afterSweepAt(THEN + 400 * DAY_MS, path)).toBeDefined();
  });
});
