import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { block, createAccount, createRider } from '@/dev/seed/riders';
import {
  askForSeat,
  bookedRide,
  postRide,
  storedRide,
  storedSeat,
  takeSeat,
} from '@/dev/seed/rides';
import { ACCEPT_SEAT, DECLINE_SEAT, WITHDRAW_SEAT } from '@/domain/calls/seats';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { expectRefusal } from '../support/refusals';

const EIGHT = Date.now() + DAY_MS;

async function openRide(details) {
  const host = await createRider();
  return { host, rideId: await postRide(host, details) };
}

const accept = ({ host, rideId }, joiner) =>
  callAs(host, ACCEPT_SEAT, { rideId, riderId: joiner.id });
const statusOn = async ({ rideId }, joiner) => (await storedSeat(rideId, joiner)).status;

test('an unverified user cannot ask for a seat', async () => {
  const { rideId } = await openRide();

  await expectRefusal(
    askForSeat(rideId, await createRider({ verification: 'pending' })),
    'not_verified',
  );
});

test('a user with no emergency contact cannot ask for a seat', async () => {
  const { rideId } = await openRide();

  await expectRefusal(askForSeat(rideId, await createAccount()), 'contact_needed');
});

test('a user who skipped giving a name cannot ask for a seat', async () => {
  const { rideId } = await openRide();

  await expectRefusal(askForSeat(rideId, await createRider({ name: '' })), 'name_length');
});

test('a retried request succeeds even when a new one would be refused', async () => {
  const ride = await openRide();
  const joya = await createRider();
  await askForSeat(ride.rideId, joya);
  await createAccount({ ...joya, verification: 'pending' });

  await askForSeat(ride.rideId, joya);

  expect(await statusOn(ride, joya)).toBe('requested');
});

test('accepting a second joiner recalculates every share', async () => {
  const { rideId } = await bookedRide();

  await takeSeat(rideId, await createRider(), { pickup: km(2), drop: km(8) });

  const { joiners, hostShare } = await storedRide(rideId);
  expect([...joiners.map(({ share }) => share).sort(), hostShare]).toEqual([60, 75, 165]);
});

test('a withdrawal raises the others’ shares again', async () => {
  const { rideId, joiner } = await bookedRide();
  const mita = await createRider();
  await takeSeat(rideId, mita);

  await callAs(mita, WITHDRAW_SEAT, { rideId });

  expect(await storedSeat(rideId, joiner)).toMatchObject({ shareAmount: 75 });
});

test('declining an accepted joiner reopens the ride and shuts them out of it', async () => {
  const { rideId, host, joiner } = await bookedRide({ seatsTotal: 1 });

  await callAs(host, DECLINE_SEAT, { rideId, riderId: joiner.id });

  expect(await storedRide(rideId)).toMatchObject({ status: 'open', memberIds: [host.id] });
});

test('with one seat and two accepts at once, one wins and the ride is full', async () => {
  const ride = await openRide({ seatsTotal: 1 });
  const joiners = [await createRider(), await createRider()];
  for (const joiner of joiners) await askForSeat(ride.rideId, joiner);

  const outcomes = await Promise.allSettled(joiners.map((joiner) => accept(ride, joiner)));

  const refusals = outcomes.flatMap((outcome) => outcome.reason ?? []);
  expect(refusals).toMatchObject([{ reason: 'ride_full' }]);
  expect(await storedRide(ride.rideId)).toMatchObject({
    status: 'full',
    joiners: [{ share: 150 }],
  });
});

describe('rides that leave close together', () => {
  async function asksForTwo(minutesApart) {
    const joya = await createRider();
    const first = await openRide({ departAt: EIGHT });
    const second = await openRide({ departAt: EIGHT + minutesApart * MINUTE_MS });
    await askForSeat(first.rideId, joya);
    await askForSeat(second.rideId, joya);
    return { joya, first, second };
  }

  test('she asks for 08:00 and 08:10, both hosts accept at once, and she holds one seat', async () => {
    const { joya, first, second } = await asksForTwo(10);

    await Promise.allSettled([accept(first, joya), accept(second, joya)]);

    const statuses = [await statusOn(first, joya), await statusOn(second, joya)];
    expect(statuses.sort()).toEqual(['accepted', 'withdrawn']);
  });

  test.each([
    [30, 'withdrawn'],
    [31, 'requested'],
  ])('an accept leaves her request for %i minutes later %s', async (minutes, status) => {
    const { joya, first, second } = await asksForTwo(minutes);

    await accept(first, joya);

    expect(await statusOn(second, joya)).toBe(status);
  });

  test('she cannot ask for a ride that clashes with a seat she holds', async () => {
    const { joiner } = await bookedRide({ departAt: EIGHT });
    const { rideId } = await openRide({ departAt: EIGHT - 10 * MINUTE_MS });

    await expectRefusal(askForSeat(rideId, joiner), 'already_booked');
  });
});

describe('a block', () => {
  test.each([
    ['the host blocked them', ({ host }, asker) => block(host, asker)],
    ['they blocked the host', ({ host }, asker) => block(asker, host)],
    ['a joiner blocked them', ({ joiner }, asker) => block(joiner, asker)],
  ])('refuses a request without saying that %s', async (_, setBlock) => {
    const scene = await bookedRide();
    const asker = await createRider();
    await setBlock(scene, asker);

    await expectRefusal(askForSeat(scene.rideId, asker), 'ride_unavailable');
  });

  test('made after the request stops the accept', async () => {
    const scene = await bookedRide();
    const asker = await createRider();
    await askForSeat(scene.rideId, asker);
    await block(scene.joiner, asker);

    await expectRefusal(accept(scene, asker), 'request_gone');
  });
});

describe('a women-only ride', () => {
  const woman = () => createRider({ gender: 'woman' });

  test.each(['man', 'other', null])('cannot be posted when gender is %s', async (gender) => {
    await expectRefusal(postRide(await createRider({ gender }), { womenOnly: true }), 'women_only');
  });

  test.each(['man', 'other', null])('cannot be requested when gender is %s', async (gender) => {
    const rideId = await postRide(await woman(), { womenOnly: true });

    await expectRefusal(askForSeat(rideId, await createRider({ gender })), 'women_only');
  });

  test('can be joined by a woman', async () => {
    const rideId = await postRide(await woman(), { womenOnly: true });
    const joya = await woman();

    await takeSeat(rideId, joya);

    expect(await statusOn({ rideId }, joya)).toBe('accepted');
  });

  test('cannot take a requester whose gender an operator has since corrected', async () => {
    const [host, asker] = [await woman(), await woman()];
    const rideId = await postRide(host, { womenOnly: true });
    await askForSeat(rideId, asker);
    await createAccount({ ...asker, gender: 'man' });

    await expectRefusal(accept({ host, rideId }, asker), 'request_gone');
  });
});

test.each([{ verification: 'rejected' }, { standing: 'suspended' }, { standing: 'deleting' }])(
  'a requester who has since become %j cannot be accepted',
  async (change) => {
    const ride = await openRide();
    const asker = await createRider();
    await askForSeat(ride.rideId, asker);
    await createAccount({ ...asker, ...change });

    await expectRefusal(accept(ride, asker), 'request_gone');
  },
);
