import { db } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { block, createRider } from '@/dev/seed/riders';
import { bookedRide, postRide, takeSeat } from '@/dev/seed/rides';
import { WITHDRAW_SEAT } from '@/domain/calls/seats';
import { moved } from '@/domain/geo';
import { paths } from '@/domain/paths';
import { listOf } from '@/functions/src/snapshots';

import { createAlert, WINDOW } from '../support/alerts';

const IN_WINDOW = { departAt: WINDOW.from };

async function alertNoticesOf(user) {
  const notices = listOf(await db.collection(paths.notices(user.id)).get());
  return notices.filter((notice) => notice.kind === 'ride_appeared');
}

let host;
let searcher;

beforeEach(async () => {
  const aWoman = () => createRider({ gender: 'woman' });
  [host, searcher] = await Promise.all([aWoman(), aWoman()]);
});

describe('a ride appears', () => {
  test('a matching ride sends one notice, with her own pickup and drop', async () => {
    await createAlert(searcher);

    const rideId = await postRide(host, IN_WINDOW);

    expect(await alertNoticesOf(searcher)).toMatchObject([
      { ride: { id: rideId }, stretch: { pickup: km(2), drop: km(6) } },
    ]);
  });

  test('ends 999 m either side of the route still raise the alert', async () => {
    const eastOf = (pin, east) => ({ ...pin, ...moved(pin, { east, north: 0 }) });
    await createAlert(searcher, { pickup: eastOf(km(0), -999), drop: eastOf(km(10), 999) });

    await postRide(host, IN_WINDOW);

    expect(await alertNoticesOf(searcher)).toHaveLength(1);
  });

  test("a ride at the window's last moment still raises the alert", async () => {
    await createAlert(searcher);

    await postRide(host, { departAt: WINDOW.to });

    expect(await alertNoticesOf(searcher)).toHaveLength(1);
  });

  test('an alert for now is raised by a ride that leaves now', async () => {
    await createAlert(searcher, { window: null });

    await postRide(host);

    expect(await alertNoticesOf(searcher)).toHaveLength(1);
  });

  test('two of her alerts that match one ride send one notice', async () => {
    await createAlert(searcher);
    await createAlert(searcher, { drop: km(8) });

    await postRide(host, IN_WINDOW);

    expect(await alertNoticesOf(searcher)).toHaveLength(1);
  });

  test('a full ride that reopens sends one notice', async () => {
    const { rideId, joiner } = await bookedRide({ ...IN_WINDOW, seatsTotal: 1 });
    await createAlert(searcher);

    await callAs(joiner, WITHDRAW_SEAT, { rideId });

    expect(await alertNoticesOf(searcher)).toMatchObject([{ ride: { id: rideId } }]);
  });

  test('a ride that she was told of sends no second notice when it reopens', async () => {
    await createAlert(searcher);
    const { rideId, joiner } = await bookedRide({ ...IN_WINDOW, seatsTotal: 1 });

    await callAs(joiner, WITHDRAW_SEAT, { rideId });

    expect(await alertNoticesOf(searcher)).toHaveLength(1);
  });

  test('a women-only ride alerts a woman', async () => {
    await createAlert(searcher);

    await postRide(host, { ...IN_WINDOW, womenOnly: true });

    expect(await alertNoticesOf(searcher)).toHaveLength(1);
  });
});

describe('no notice is sent', () => {
  test.each([
    ['goes the other way', { ...IN_WINDOW, pins: [km(10), km(0)] }],
    ['ends too far short of her drop', { ...IN_WINDOW, pins: [km(0), km(4)] }],
    ['leaves just before her window', { departAt: WINDOW.from - 1 }],
    ['leaves just after her window', { departAt: WINDOW.to + 1 }],
  ])('for a ride that %s', async (_, offer) => {
    await createAlert(searcher);

    await postRide(host, offer);

    expect(await alertNoticesOf(searcher)).toEqual([]);
  });

  test('for her own ride', async () => {
    await createAlert(searcher);

    await postRide(searcher, IN_WINDOW);

    expect(await alertNoticesOf(searcher)).toEqual([]);
  });

  test('for a ride that reopens because she left it', async () => {
    const { rideId, joiner } = await bookedRide({ ...IN_WINDOW, seatsTotal: 1 });
    await createAlert(joiner);

    await callAs(joiner, WITHDRAW_SEAT, { rideId });

    expect(await alertNoticesOf(joiner)).toEqual([]);
  });

  test('for the ride of a host whom she blocked', async () => {
    await createAlert(searcher);
    await block(searcher, host);

    await postRide(host, IN_WINDOW);

    expect(await alertNoticesOf(searcher)).toEqual([]);
  });

  test('for the ride of a host who blocked her', async () => {
    await createAlert(searcher);
    await block(host, searcher);

    await postRide(host, IN_WINDOW);

    expect(await alertNoticesOf(searcher)).toEqual([]);
  });

  test('for a ride that reopens with a blocked joiner still on it', async () => {
    const { rideId, joiner } = await bookedRide(IN_WINDOW);
    const leaver = await createRider();
    await takeSeat(rideId, leaver);
    await createAlert(searcher);
    await block(searcher, joiner);

    await callAs(leaver, WITHDRAW_SEAT, { rideId });

    expect(await alertNoticesOf(searcher)).toEqual([]);
  });

  test('to a man, for a women-only ride', async () => {
    const man = await createRider({ gender: 'man' });
    await createAlert(man);

    await postRide(host, { ...IN_WINDOW, womenOnly: true });

    expect(await alertNoticesOf(man)).toEqual([]);
  });

  test('for a ride open to everyone, when she asked for women only', async () => {
    await createAlert(searcher, { womenOnly: true });

    await postRide(host, IN_WINDOW);

    expect(await alertNoticesOf(searcher)).toEqual([]);
  });

  test('to someone who has since been suspended', async () => {
    await createAlert(searcher);
    await db.doc(paths.user(searcher.id)).update({ standing: 'suspended' });

    await postRide(host, IN_WINDOW);

    expect(await alertNoticesOf(searcher)).toEqual([]);
  });

  test('once the window has ended, even before the sweep', async () => {
    await createAlert(searcher);

    await postRide(host, { departAt: WINDOW.to }, WINDOW.to + 1);

    expect(await alertNoticesOf(searcher)).toEqual([]);
  });
});
