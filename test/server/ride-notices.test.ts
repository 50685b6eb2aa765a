import { db, devServer } from '@/dev/functions/dev-server';
import { textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { createAccount, createOperator, createRider } from '@/dev/seed/riders';
import {
  askForSeat,
  bookedRide,
  completedRide,
  postRide,
  rideUnderWay,
  sendPing,
  takeSeat,
} from '@/dev/seed/rides';
import { CHANGE_GENDER } from '@/domain/calls/console';
import { CANCEL_RIDE, EDIT_FARE } from '@/domain/calls/rides';
import { ACCEPT_SEAT, DECLINE_SEAT, DROP_SEAT, WITHDRAW_SEAT } from '@/domain/calls/seats';
import { ANSWER_PAYMENT, PAY_SHARE } from '@/domain/calls/settling';
import { paths } from '@/domain/paths';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

const TOMORROW = Date.now() + DAY_MS;

/** Oldest first. */
async function inboxOf(user) {
  const notices = await db.collection(paths.notices(user.id)).orderBy('dueAt').get();
  return notices.docs.map((notice) => notice.data());
}

const kindsFor = async (user) => (await inboxOf(user)).map(({ kind }) => kind);
const latestFor = async (user) => (await inboxOf(user)).at(-1);
const noticesOfKind = async (user, wanted) =>
  (await inboxOf(user)).filter(({ kind }) => kind === wanted);

async function rideWithRequest(details) {
  const [host, joiner] = await Promise.all([createRider(), createRider()]);
  const rideId = await postRide(host, details);
  await askForSeat(rideId, joiner);
  return { rideId, host, joiner };
}

afterEach(() => jest.restoreAllMocks());

describe('notices', () => {
  test('the host hears of a request once, however often it is sent', async () => {
    const { rideId, host, joiner } = await rideWithRequest();

    await askForSeat(rideId, joiner);

    expect(await inboxOf(host)).toMatchObject([{ kind: 'seat_requested', ride: { id: rideId } }]);
  });

  test('the joiner hears of an accept once, with her share', async () => {
    const { rideId, host, joiner } = await bookedRide();

    await callAs(host, ACCEPT_SEAT, { rideId, riderId: joiner.id });

    expect(await inboxOf(joiner)).toMatchObject([{ kind: 'seat_accepted', amount: 75 }]);
  });

  test('the joiner hears of a decline', async () => {
    const { rideId, host, joiner } = await rideWithRequest();

    await callAs(host, DECLINE_SEAT, { rideId, riderId: joiner.id });

    expect(await kindsFor(joiner)).toEqual(['seat_declined']);
  });

  test('the host hears of a withdrawal', async () => {
    const { rideId, host, joiner } = await bookedRide();

    await callAs(joiner, WITHDRAW_SEAT, { rideId });

    expect(await kindsFor(host)).toEqual(['seat_requested', 'seat_withdrawn']);
  });

  test('a joiner hears when an operator’s correction takes her seat away', async () => {
    const host = await createRider({ gender: 'woman' });
    const joiner = await createRider({ gender: 'woman' });
    await takeSeat(await postRide(host, { womenOnly: true }), joiner);

    await callAs(await createOperator(), CHANGE_GENDER, { userId: joiner.id, gender: null });

    expect(await kindsFor(joiner)).toEqual(['seat_accepted', 'ride_cancelled']);
  });

  test('a joiner hears nothing of her own withdrawal', async () => {
    const { rideId, joiner } = await bookedRide();

    await callAs(joiner, WITHDRAW_SEAT, { rideId });

    expect(await kindsFor(joiner)).toEqual(['seat_accepted']);
  });

  test('a requester hears why a higher fare withdrew her request', async () => {
    const { rideId, host, joiner } = await rideWithRequest();

    await callAs(host, EDIT_FARE, { rideId, fareTotal: 400 });

    expect(await inboxOf(joiner)).toMatchObject([{ kind: 'fare_raised', amount: 400 }]);
  });

  test('a joiner hears of each change to her share, even two in one instant', async () => {
    const { rideId, joiner } = await bookedRide({ seatsTotal: 3 });
    const now = Date.now();

    await takeSeat(rideId, await createRider(), undefined, now);
    await takeSeat(rideId, await createRider(), undefined, now);

    const changes = await noticesOfKind(joiner, 'share_changed');
    expect(changes.map(({ amount }) => amount).sort()).toEqual([38, 50]);
  });

  test('a joiner hears that the ride has started', async () => {
    const { joiner } = await rideUnderWay();

    expect(await kindsFor(joiner)).toEqual(['seat_accepted', 'ride_started']);
  });

  test('the host hears at once that an early exit has raised his share', async () => {
    const { rideId, host, joiner } = await rideUnderWay();
    await sendPing(rideId, host, km(2));

    await callAs(joiner, DROP_SEAT, { rideId });

    expect(await latestFor(host)).toMatchObject({ kind: 'share_changed', amount: 270 });
  });

  test('each side hears the other’s word on a payment', async () => {
    const { rideId, host, joiner } = await completedRide();

    await callAs(joiner, PAY_SHARE, { rideId, amount: 75, transactionId: null });
    await callAs(host, ANSWER_PAYMENT, { rideId, riderId: joiner.id, received: false });

    expect(await latestFor(host)).toMatchObject({ kind: 'share_paid', amount: 75 });
    expect(await latestFor(joiner)).toMatchObject({ kind: 'payment_not_received', amount: 75 });
  });

  test('someone who turned ride notices off gets none', async () => {
    const notifications = { rides: false, reminders: true, account: true };
    const host = await createRider({ notifications });

    await askForSeat(await postRide(host), await createRider());

    expect(await inboxOf(host)).toEqual([]);
  });
});

describe('a cancellation', () => {
  test('is told to every seat and request', async () => {
    const { rideId, host, joiner } = await bookedRide();
    const asker = await createRider();
    await askForSeat(rideId, asker);

    await callAs(host, CANCEL_RIDE, { rideId });

    expect(await kindsFor(joiner)).toEqual(['seat_accepted', 'ride_cancelled']);
    expect(await kindsFor(asker)).toEqual(['ride_cancelled']);
  });

  test('reaches an accepted rider by one SMS, in her language', async () => {
    const { rideId, host, joiner } = await bookedRide();
    await createAccount({ ...joiner, locale: 'bn' });

    await callAs(host, CANCEL_RIDE, { rideId });
    await callAs(host, CANCEL_RIDE, { rideId });

    expect(await textsSentTo(db, joiner.phone)).toEqual([expect.stringContaining('বাতিল')]);
  });

  test('sends no SMS for a request that was never accepted', async () => {
    const { rideId, host, joiner } = await rideWithRequest();

    await callAs(host, CANCEL_RIDE, { rideId });

    expect(await textsSentTo(db, joiner.phone)).toEqual([]);
  });
});

describe('reminders', () => {
  const remindersFor = (user) => noticesOfKind(user, 'reminder');

  test('host and joiner each get one, due 30 minutes before departure', async () => {
    const { host, joiner } = await bookedRide({ departAt: TOMORROW });

    const one = [{ dueAt: TOMORROW - 30 * MINUTE_MS }];
    expect([await remindersFor(host), await remindersFor(joiner)]).toMatchObject([one, one]);
  });

  test('a withdrawal takes back the joiner’s and leaves the host’s', async () => {
    const { rideId, host, joiner } = await bookedRide({ departAt: TOMORROW });

    await callAs(joiner, WITHDRAW_SEAT, { rideId });

    expect(await remindersFor(joiner)).toEqual([]);
    expect(await remindersFor(host)).toHaveLength(1);
  });

  test('a cancellation takes back both', async () => {
    const { rideId, host, joiner } = await bookedRide({ departAt: TOMORROW });

    await callAs(host, CANCEL_RIDE, { rideId });

    expect([await remindersFor(host), await remindersFor(joiner)]).toEqual([[], []]);
  });

  test('none is left when a withdrawal overtakes the accept’s reminder', async () => {
    const { rideId, host, joiner } = await rideWithRequest({ departAt: TOMORROW });
    const { schedule } = devServer.push;
    jest.spyOn(devServer.push, 'schedule').mockImplementation(async (notice) => {
      if (notice.kind === 'reminder') await callAs(joiner, WITHDRAW_SEAT, { rideId });
      await schedule(notice);
    });

    await callAs(host, ACCEPT_SEAT, { rideId, riderId: joiner.id });

    expect(await remindersFor(joiner)).toEqual([]);
  });
});
