import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { createAccount, createRider, subscribed } from '@/dev/seed/riders';
import {
  anOffer,
  askForSeat,
  bookedRide,
  postRide,
  storedRide,
  storedSeat,
} from '@/dev/seed/rides';
import {
  CANCEL_RIDE,
  EDIT_FARE,
  EDIT_MEETING,
  POST_RIDE,
  REFRESH_RIDES,
} from '@/domain/calls/rides';
import { paths } from '@/domain/paths';
import { MAX_UPCOMING_RIDES } from '@/domain/ride-offer';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { expectRefusal } from '../support/refusals';
import { stored, storeDocuments } from '../support/whole-database';

const aPost = (details) => ({ rideId: 'ride', offer: anOffer(), waitedMs: 0, ...details });
const inDays = (days) => Date.now() + days * DAY_MS;

describe('posting', () => {
  test('the server measures the route and opens the ride', async () => {
    const rideId = await postRide(await createRider());

    expect(await storedRide(rideId)).toMatchObject({ status: 'open', distanceM: 10_000 });
  });

  test('a post cannot set what is the server’s to decide', async () => {
    const host = await createRider();

    const rideId = await postRide(host, { hostId: 'other', distanceM: 1, status: 'completed' });

    expect(await storedRide(rideId)).toMatchObject({
      hostId: host.id,
      distanceM: 10_000,
      status: 'open',
    });
  });

  test('a post retried after its ride has filled leaves the ride full', async () => {
    const { rideId, host } = await bookedRide({ seatsTotal: 1 });
    const before = await storedRide(rideId);

    await callAs(host, POST_RIDE, aPost({ rideId }));

    expect(await storedRide(rideId)).toEqual({ ...before, status: 'full' });
  });

  test('a retry succeeds even when a new post would be too late', async () => {
    const host = await createRider();
    const rideId = await postRide(host);

    const retry = callAs(host, POST_RIDE, aPost({ rideId, waitedMs: DAY_MS }));

    await expect(retry).resolves.toBeUndefined();
  });

  test('"now" is the server’s time, less how long the post waited on the phone', async () => {
    const now = Date.now();

    await callAs(await createRider(), POST_RIDE, aPost({ waitedMs: 10 * MINUTE_MS }), now);

    expect(await storedRide('ride')).toMatchObject({ isNow: true, departAt: now - 10 * MINUTE_MS });
  });

  test('a post that waited over 30 minutes is not published', async () => {
    const late = callAs(await createRider(), POST_RIDE, aPost({ waitedMs: 31 * MINUTE_MS }));

    await expectRefusal(late, 'departure_passed');
  });

  test('8 days ahead is refused without the subscription', async () => {
    await expectRefusal(
      postRide(await createRider(), { departAt: inDays(8) }),
      'beyond_free_limit',
    );
  });

  test('the same departure is allowed once the server’s clock is within 7 days of it', async () => {
    const departAt = inDays(8);

    const rideId = await postRide(await createRider(), { departAt }, departAt - 7 * DAY_MS);

    expect(await storedRide(rideId)).toMatchObject({ departAt });
  });

  test('a subscriber posts 30 days ahead, and no further', async () => {
    const host = await createRider(subscribed());

    await postRide(host, { departAt: inDays(30) });

    await expectRefusal(postRide(host, { departAt: inDays(30.1) }), 'beyond_subscriber_limit');
  });

  test.each(['pending', 'rejected'])(
    'a user whose selfie is %s cannot post',
    async (verification) => {
      await expectRefusal(postRide(await createRider({ verification })), 'not_verified');
    },
  );

  test('a user with no emergency contact cannot post', async () => {
    await expectRefusal(postRide(await createAccount()), 'contact_needed');
  });

  test.each([
    ['a route under 100 m', { pins: [km(0), km(0.09)] }, 'route_too_short'],
    ['a route over 400 km', { pins: [km(0), km(110), km(0), km(110), km(0)] }, 'route_too_long'],
    ['four via stops', { pins: [0, 1, 2, 3, 4, 5].map(km) }, 'too_many_stops'],
    [
      'a stop abroad',
      { pins: [km(0), { lat: 51.5, lng: 0, label: 'London' }] },
      'outside_bangladesh',
    ],
    ['five seats', { seatsTotal: 5 }, 'seats_range'],
    ['a fare of 5,001', { fareTotal: 5001 }, 'fare_range'],
  ])('%s is refused with its reason', async (_, details, reason) => {
    await expectRefusal(postRide(await createRider(), details), reason);
  });

  test('a second ride for the same moment is refused, so a repeat posts each day once', async () => {
    const host = await createRider();
    const departAt = inDays(1);
    await postRide(host, { departAt });

    await expectRefusal(postRide(host, { departAt }), 'already_posted');
  });

  test('a cancelled ride can be posted afresh for the same moment', async () => {
    const host = await createRider();
    const departAt = inDays(1);
    await callAs(host, CANCEL_RIDE, { rideId: await postRide(host, { departAt }) });

    const rideId = await postRide(host, { departAt });

    expect(await storedRide(rideId)).toMatchObject({ status: 'open' });
  });

  test('a person has at most 100 rides ahead', async () => {
    const host = await createRider();
    const summaries = Array.from({ length: MAX_UPCOMING_RIDES }, (_, index) => [
      paths.rideSummary(host.id, `ride${index}`),
      { phase: 'upcoming' },
    ]);
    await storeDocuments(Object.fromEntries(summaries));

    await expectRefusal(postRide(host), 'too_many_rides');
  });
});

describe('editing', () => {
  async function rideWithRequest() {
    const [host, joiner] = await Promise.all([createRider(), createRider()]);
    const rideId = await postRide(host);
    await askForSeat(rideId, joiner);
    return { rideId, host, joiner };
  }

  test('a lower fare keeps the waiting requests and lowers their shares', async () => {
    const { rideId, host, joiner } = await rideWithRequest();

    await callAs(host, EDIT_FARE, { rideId, fareTotal: 200 });

    expect(await storedSeat(rideId, joiner)).toMatchObject({
      status: 'requested',
      shareAmount: 100,
    });
  });

  test('a higher fare withdraws the waiting requests', async () => {
    const { rideId, host, joiner } = await rideWithRequest();

    await callAs(host, EDIT_FARE, { rideId, fareTotal: 301 });

    expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'withdrawn' });
  });

  test('the first accept locks the fare', async () => {
    const { rideId, host } = await bookedRide();

    await expectRefusal(callAs(host, EDIT_FARE, { rideId, fareTotal: 400 }), 'fare_locked');
  });

  test('the meeting note and plate are kept as single lines', async () => {
    const { rideId, host } = await bookedRide();

    await callAs(host, EDIT_MEETING, {
      rideId,
      note: 'By the\ntea stall',
      plate: ' ঢাকা মেট্রো-থ ১১ ',
    });

    expect(await stored(paths.meeting(rideId))).toMatchObject({
      note: 'By the tea stall',
      plate: 'ঢাকা মেট্রো-থ ১১',
    });
  });

  test('a joiner’s new name reaches the rides ahead', async () => {
    const { rideId, joiner } = await bookedRide();
    await createAccount({ ...joiner, name: 'Joya Ahsan' });

    await callAs(joiner, REFRESH_RIDES, {});

    expect((await storedRide(rideId)).joiners).toMatchObject([{ name: 'Joya Ahsan' }]);
  });
});
