import { callAs } from '@/dev/seed/call-as';
import { km, pinAt } from '@/dev/seed/places';
import { block, createRider } from '@/dev/seed/riders';
import { bookedRide, postRide, setOff } from '@/dev/seed/rides';
import { CANCEL_RIDE, EDIT_FARE } from '@/domain/calls/rides';
import { SEARCH_RIDES } from '@/domain/calls/search';
import { WITHDRAW_SEAT } from '@/domain/calls/seats';
import { formatClock, formatDate, startOfDhakaDay } from '@/domain/dhaka-time';
import { moved } from '@/domain/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { expectRefusal } from '../support/refusals';

const eastOf = (pin, east) => ({ ...pin, ...moved(pin, { east, north: 0 }) });

function search(searcher, details, now) {
  const journey = { pickup: km(0), drop: km(5), window: null, womenOnly: false, ...details };
  return callAs(searcher, SEARCH_RIDES, journey, now);
}

async function foundIds(searcher, details, now) {
  return (await search(searcher, details, now)).map((result) => result.rideId);
}

let host;
let searcher;

beforeEach(async () => {
  [host, searcher] = await Promise.all([createRider({ name: 'Hasan' }), createRider()]);
});

describe('results', () => {
  test('a result shows the host, the overlap, the walk and the share', async () => {
    const rideId = await postRide(host);

    expect(await search(searcher)).toMatchObject([
      { rideId, host: { name: 'Hasan' }, overlapPercent: 100, walkM: 0, share: 75, seatsLeft: 2 },
    ]);
  });

  test('a joiner already accepted lowers the share but not the most that it can be', async () => {
    await bookedRide();

    expect(await search(searcher)).toMatchObject([{ share: 50, atMost: 75, seatsLeft: 1 }]);
  });

  test('an edited fare shows in the next search', async () => {
    const rideId = await postRide(host);

    await callAs(host, EDIT_FARE, { rideId, fareTotal: 400 });

    expect(await search(searcher)).toMatchObject([{ share: 100 }]);
  });

  test('a pickup 3 km from the route finds nothing', async () => {
    await postRide(host);

    expect(await search(searcher, { pickup: eastOf(km(0), 3000) })).toEqual([]);
  });

  test('a pickup just out of reach finds nothing, though its cell is near the route', async () => {
    await postRide(host);

    expect(await search(searcher, { pickup: eastOf(km(2), 1018) })).toEqual([]);
  });

  test('a journey of 100 m along the route is found', async () => {
    const rideId = await postRide(host);

    expect(await foundIds(searcher, { pickup: km(1), drop: km(1.101) })).toEqual([rideId]);
  });

  test('only the ride via Agargaon is found from Shewrapara to Mohakhali', async () => {
    const [start, via, end] = ['Mirpur 10', 'Agargaon', 'Gulshan 1'].map((name) => pinAt(name));
    await postRide(await createRider(), { pins: [start, end] });
    const rideId = await postRide(host, { pins: [start, via, end] });

    const journey = { pickup: pinAt('Shewrapara'), drop: pinAt('Mohakhali') };
    expect(await foundIds(searcher, journey)).toEqual([rideId]);
  });
});

describe('ranking', () => {
  test('the direct ride comes before the one that goes round', async () => {
    const [pickup, via, drop] = ['Mirpur 10', 'Agargaon', 'Gulshan 1'].map((name) => pinAt(name));
    const round = await postRide(host, { pins: [pickup, via, drop] });
    const direct = await postRide(await createRider(), { pins: [pickup, drop] });

    expect(await search(searcher, { pickup, drop })).toMatchObject([
      { rideId: direct, overlapPercent: 100 },
      { rideId: round, overlapPercent: 80 },
    ]);
  });

  test('at the same overlap the shorter walk comes first', async () => {
    const further = await postRide(host, { pins: [eastOf(km(0), 500), eastOf(km(10), 500)] });
    const nearer = await postRide(await createRider());

    expect(await foundIds(searcher)).toEqual([nearer, further]);
  });

  test('at the same overlap and walk the earlier departure comes first', async () => {
    const later = await postRide(host, { departAt: Date.now() + 20 * MINUTE_MS });
    const earlier = await postRide(host, { departAt: Date.now() + 10 * MINUTE_MS });

    expect(await foundIds(searcher)).toEqual([earlier, later]);
  });
});

describe('rides that are left out', () => {
  test('a full ride leaves the results', async () => {
    await bookedRide({ seatsTotal: 1 });

    expect(await search(searcher)).toEqual([]);
  });

  test('a full ride comes back when its seat is freed', async () => {
    const { rideId, joiner } = await bookedRide({ seatsTotal: 1 });

    await callAs(joiner, WITHDRAW_SEAT, { rideId });

    expect(await foundIds(searcher)).toEqual([rideId]);
  });

  test('a cancelled ride leaves the results', async () => {
    await callAs(host, CANCEL_RIDE, { rideId: await postRide(host) });

    expect(await search(searcher)).toEqual([]);
  });

  test('a ride that has started leaves the results', async () => {
    await setOff(await postRide(host));

    expect(await search(searcher)).toEqual([]);
  });

  test('a host does not find their own ride', async () => {
    await postRide(host);

    expect(await search(host)).toEqual([]);
  });

  test('a searcher does not find the ride of a host whom they blocked', async () => {
    await postRide(host);
    await block(searcher, host);

    expect(await search(searcher)).toEqual([]);
  });

  test('a searcher does not find the ride of a host who blocked them', async () => {
    await postRide(host);
    await block(host, searcher);

    expect(await search(searcher)).toEqual([]);
  });

  test('a searcher does not find a ride that a blocked person has joined', async () => {
    const { joiner } = await bookedRide();
    await block(searcher, joiner);

    expect(await search(searcher)).toEqual([]);
  });
});

describe('women-only rides', () => {
  const aWoman = () => createRider({ gender: 'woman' });

  test('a woman finds one', async () => {
    const rideId = await postRide(await aWoman(), { womenOnly: true });

    expect(await foundIds(await aWoman())).toEqual([rideId]);
  });

  test.each(['man', 'other', null])('a searcher whose gender is %s finds none', async (gender) => {
    await postRide(await aWoman(), { womenOnly: true });

    expect(await search(await createRider({ gender }))).toEqual([]);
  });

  test('the filter does not open one to a man', async () => {
    await postRide(await aWoman(), { womenOnly: true });

    expect(await search(await createRider({ gender: 'man' }), { womenOnly: true })).toEqual([]);
  });

  test('the filter leaves out the rides that are open to everyone', async () => {
    await postRide(host);
    const rideId = await postRide(await aWoman(), { womenOnly: true });

    expect(await foundIds(await aWoman(), { womenOnly: true })).toEqual([rideId]);
  });
});

describe('time', () => {
  const DEPART_AT = Date.parse('2027-01-09T23:30Z');
  const DAYS_BEFORE = DEPART_AT - 2 * DAY_MS;
  const HALF_HOUR_MS = 30 * MINUTE_MS;

  beforeEach(() => postRide(host, { departAt: DEPART_AT }, DAYS_BEFORE));

  test.each([
    ['finds a ride 30 minutes before it leaves', DEPART_AT - HALF_HOUR_MS, 1],
    ['does not find it any earlier', DEPART_AT - HALF_HOUR_MS - 1, 0],
    ['finds a ride 30 minutes past its departure', DEPART_AT + HALF_HOUR_MS, 1],
    ['does not find it any later', DEPART_AT + HALF_HOUR_MS + 1, 0],
  ])('a search for now %s', async (_, now, count) => {
    expect(await search(searcher, {}, now)).toHaveLength(count);
  });

  test('a window does not bring back a ride over 30 minutes past its departure', async () => {
    const window = { from: DEPART_AT - HOUR_MS, to: DEPART_AT + HOUR_MS };

    expect(await search(searcher, { window }, DEPART_AT + HALF_HOUR_MS + 1)).toEqual([]);
  });

  test("23:30 on Saturday in UTC is found in Dhaka's Sunday, 05:00 to 06:00", async () => {
    const sunday = startOfDhakaDay(Date.parse('2027-01-10T12:00+06:00'));
    const window = { from: sunday + 5 * HOUR_MS, to: sunday + 6 * HOUR_MS };

    const [{ departAt }] = await search(searcher, { window }, DAYS_BEFORE);

    expect(formatDate(departAt, 'en')).toBe('Sun 10 Jan');
    expect(formatClock(departAt, 'en')).toBe('5:30 AM');
  });

  test.each([1, 2, 24])('a window of %d h finds a ride at its last moment', async (hours) => {
    const window = { from: DEPART_AT - hours * HOUR_MS, to: DEPART_AT };

    expect(await search(searcher, { window }, DAYS_BEFORE)).toHaveLength(1);
  });

  test.each([
    ['window_too_long', { from: DEPART_AT, to: DEPART_AT + DAY_MS + 1 }],
    ['window_backwards', { from: DEPART_AT, to: DEPART_AT - 1 }],
    ['window_passed', { from: DAYS_BEFORE - 2 * HOUR_MS, to: DAYS_BEFORE - HOUR_MS }],
  ])('a window is refused with %s', async (reason, window) => {
    await expectRefusal(search(searcher, { window }, DAYS_BEFORE), reason);
  });
});
