import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { block, createRider } from '@/dev/seed/riders';
import { bookedRide, postRide } from '@/dev/seed/rides';
import { PREVIEW_RIDE } from '@/domain/calls/search';
import { MINUTE_MS } from '@/domain/time';

import { expectRefusal } from '../support/refusals';

let host;
let searcher;

beforeEach(async () => {
  [host, searcher] = await Promise.all([createRider(), createRider()]);
});

const preview = (rideId, now) => callAs(searcher, PREVIEW_RIDE, { rideId }, now);

test("a searcher sees an open ride's stops and fare", async () => {
  const rideId = await postRide(host);

  expect(await preview(rideId)).toMatchObject({ stops: [km(0), km(10)], fareTotal: 300 });
});

test('a full ride says that it is full', async () => {
  const { rideId } = await bookedRide({ seatsTotal: 1 });

  await expectRefusal(preview(rideId), 'ride_full');
});

test('an unknown ride is unavailable', async () => {
  await expectRefusal(preview('no-such-ride'), 'ride_unavailable');
});

test('a blocked searcher is told no more than of an unknown ride', async () => {
  await block(host, searcher);

  await expectRefusal(preview(await postRide(host)), 'ride_unavailable');
});

test('a women-only ride is unavailable to anyone else', async () => {
  const rideId = await postRide(await createRider({ gender: 'woman' }), { womenOnly: true });

  await expectRefusal(preview(rideId), 'ride_unavailable');
});

test('a ride over 30 minutes past its departure is unavailable', async () => {
  const rideId = await postRide(host);

  await expectRefusal(preview(rideId, Date.now() + 31 * MINUTE_MS), 'ride_unavailable');
});
