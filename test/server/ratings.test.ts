import { callAs } from '@/dev/seed/call-as';
import { bookedRide, completedRide, postRide, storedRide } from '@/dev/seed/rides';
import { RATE_RIDER } from '@/domain/calls/settling';
import { paths } from '@/domain/paths';

import { expectRefusal } from '../support/refusals';
import { stored } from '../support/whole-database';

const rate = (rideId, from, to, stars) =>
  callAs(from, RATE_RIDER, { rideId, riderId: to.id, stars, comment: '' });

test('host and joiner each rate the other', async () => {
  const { rideId, host, joiner } = await completedRide();

  await rate(rideId, joiner, host, 4);
  await rate(rideId, host, joiner, 5);

  expect(await stored(paths.user(host.id))).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await stored(paths.user(joiner.id))).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('only the first rating of a person on a ride counts', async () => {
  const { rideId, host, joiner } = await completedRide();
  await rate(rideId, joiner, host, 4);

  await rate(rideId, joiner, host, 1);

  expect(await stored(paths.user(host.id))).toMatchObject({ ratingSum: 4, ratingCount: 1 });
});

test('a rating shows on the host’s next ride', async () => {
  const { rideId, host, joiner } = await completedRide();
  await rate(rideId, joiner, host, 4);

  const next = await storedRide(await postRide(host));

  expect(next.host).toEqual({ name: 'Hasan', ratingAvg: 4, ratingCount: 1 });
});

test('nobody rates themselves', async () => {
  const { rideId, host } = await completedRide();

  await expectRefusal(rate(rideId, host, host, 5), 'did_not_ride_together');
});

test('nobody is rated before the ride', async () => {
  const { rideId, host, joiner } = await bookedRide();

  await expectRefusal(rate(rideId, joiner, host, 1), 'did_not_ride_together');
});
