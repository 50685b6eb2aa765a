import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { createAccount, createRider } from '@/dev/seed/riders';
import {
  bookedRide,
  postRide,
  rideUnderWay,
  sendPing,
  storedRide,
  storedSeat,
  takeSeat,
} from '@/dev/seed/rides';
import { END_RIDE, START_RIDE } from '@/domain/calls/rides';
import { DROP_SEAT, MARK_SEAT } from '@/domain/calls/seats';
import { MINUTE_MS } from '@/domain/time';

import { expectRefusal } from '../support/refusals';

async function justStarted() {
  const scene = await bookedRide();
  await callAs(scene.host, START_RIDE, { rideId: scene.rideId });
  return scene;
}

describe('one ride in progress a person', () => {
  test('a host who starts two rides at once gets one', async () => {
    const host = await createRider();
    const rideIds = [
      await postRide(host),
      await postRide(host, { departAt: Date.now() + MINUTE_MS }),
    ];

    const outcomes = await Promise.allSettled(
      rideIds.map((rideId) => callAs(host, START_RIDE, { rideId })),
    );

    const refusals = outcomes.flatMap((outcome) => outcome.reason ?? []);
    expect(refusals).toMatchObject([{ reason: 'already_travelling' }]);
  });

  async function nextRideOf(joiner) {
    const host = await createRider();
    const departAt = Date.now() + 40 * MINUTE_MS;
    const rideId = await postRide(host, { departAt });
    await takeSeat(rideId, joiner);
    return { rideId, start: () => callAs(host, START_RIDE, { rideId }, departAt) };
  }

  test('a ride cannot start while its joiner is on another', async () => {
    const next = await nextRideOf((await rideUnderWay()).joiner);

    await expectRefusal(next.start(), 'joiner_travelling');
  });

  test('it can as soon as she is dropped from the other', async () => {
    const { rideId, joiner } = await rideUnderWay();
    const next = await nextRideOf(joiner);
    await callAs(joiner, DROP_SEAT, { rideId });

    await next.start();

    expect(await storedRide(next.rideId)).toMatchObject({ status: 'in_progress' });
  });
});

describe('marking a seat', () => {
  const mark = (by, { rideId, joiner }, status) =>
    callAs(by, MARK_SEAT, { rideId, riderId: joiner.id, status });

  test('a joiner who was not picked up says so, and owes nothing', async () => {
    const scene = await justStarted();

    await mark(scene.joiner, scene, 'no_show');

    expect(await storedSeat(scene.rideId, scene.joiner)).toMatchObject({
      status: 'no_show',
      shareAmount: 0,
    });
  });

  test('she cannot say so once she is marked aboard', async () => {
    const scene = await rideUnderWay();

    await expectRefusal(mark(scene.joiner, scene, 'no_show'), 'seat_already_marked');
  });

  test('a joiner cannot mark herself aboard', async () => {
    const scene = await justStarted();

    await expectRefusal(mark(scene.joiner, scene, 'aboard'), 'not_host');
  });
});

test('"I’ve been dropped" ends the leg at the host’s ping, and the ride goes on', async () => {
  const { rideId, host, joiner } = await rideUnderWay();
  await sendPing(rideId, host, km(2));

  await callAs(joiner, DROP_SEAT, { rideId });

  expect(await storedRide(rideId)).toMatchObject({
    status: 'in_progress',
    joiners: [{ status: 'dropped', share: 30 }],
    travellerIds: [host.id],
  });
});

test('End drops everyone where the ride is, and fixes the shares', async () => {
  const { rideId, host, joiner } = await rideUnderWay();
  await sendPing(rideId, host, km(4));

  await callAs(host, END_RIDE, { rideId });

  expect(await storedSeat(rideId, joiner)).toMatchObject({
    status: 'dropped',
    shareAmount: 60,
    shareFixed: true,
  });
});

test('a suspended host can still end a ride under way', async () => {
  const { rideId, host } = await rideUnderWay();
  await createAccount({ ...host, standing: 'suspended' });

  await callAs(host, END_RIDE, { rideId });

  expect(await storedRide(rideId)).toMatchObject({ status: 'completed' });
});
