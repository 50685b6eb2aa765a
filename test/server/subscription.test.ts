import { db, devServer } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { createRider, subscribed } from '@/dev/seed/riders';
import { postRide } from '@/dev/seed/rides';
import { issueReceipt } from '@/dev/stand-ins/receipt';
import { DELETE_ACCOUNT } from '@/domain/calls/account';
import { REDEEM_RECEIPT } from '@/domain/calls/subscription';
import { paths } from '@/domain/paths';
import { DAY_MS } from '@/domain/time';
import { refuseEveryReceipt } from '@/functions/src/subscription/receipt-verifier';
import { sweep } from '@/functions/src/sweep/sweep';
import { loadUser } from '@/functions/src/users/load-users';
import { expectRefusal } from '@/test/support/refusals';

const ENDS_AT = Date.now() + 30 * DAY_MS;
const RENEWED_UNTIL = ENDS_AT + 30 * DAY_MS;
const NO_PLAN = { isSubscriber: false, subscribedUntil: null };

const receiptFor = (purchase = {}) =>
  issueReceipt({ purchaseId: 'store/1', status: 'active', endsAt: ENDS_AT, ...purchase });
const redeem = (user, receipt) => callAs(user, REDEEM_RECEIPT, { receipt });
const profileOf = (user) => loadUser(devServer, user.id);

describe('a receipt', () => {
  test('starts the plan, until the date that the store gives', async () => {
    const rider = await createRider();

    await redeem(rider, receiptFor());

    expect(await profileOf(rider)).toMatchObject({ isSubscriber: true, subscribedUntil: ENDS_AT });
  });

  test('adds no time when it is sent again', async () => {
    const rider = await createRider();
    await redeem(rider, receiptFor());

    await redeem(rider, receiptFor());

    expect(await profileOf(rider)).toMatchObject({ subscribedUntil: ENDS_AT });
  });

  test('for a renewal moves the end date', async () => {
    const rider = await createRider();
    await redeem(rider, receiptFor());

    await redeem(rider, receiptFor({ endsAt: RENEWED_UNTIL }));

    expect(await profileOf(rider)).toMatchObject({ subscribedUntil: RENEWED_UNTIL });
  });

  test('that is older never shortens the plan', async () => {
    const rider = await createRider();
    await redeem(rider, receiptFor({ endsAt: RENEWED_UNTIL }));

    await redeem(rider, receiptFor());

    expect(await profileOf(rider)).toMatchObject({ subscribedUntil: RENEWED_UNTIL });
  });

  test('for a pending purchase grants nothing', async () => {
    const rider = await createRider();

    expect(await redeem(rider, receiptFor({ status: 'pending' }))).toEqual({ status: 'pending' });

    expect(await profileOf(rider)).toMatchObject(NO_PLAN);
  });

  test.each([
    ['is made up', 'paid in full', 'receipt_invalid'],
    ['has an edited date', receiptFor().replace(ENDS_AT, RENEWED_UNTIL), 'receipt_invalid'],
    ['has run out', receiptFor({ endsAt: Date.now() - 1 }), 'receipt_expired'],
    ['is empty', '', 'bad_request'],
    ['is far too long', 'x'.repeat(20_001), 'bad_request'],
  ])('that %s is refused', async (_, receipt, reason) => {
    const rider = await createRider();

    await expectRefusal(redeem(rider, receipt), reason);

    expect(await profileOf(rider)).toMatchObject(NO_PLAN);
  });

  test('is taken from a suspended rider, who has paid all the same', async () => {
    const rider = await createRider({ standing: 'suspended' });

    expect(await redeem(rider, receiptFor())).toEqual({ status: 'active' });
  });

  test('from the fake store means nothing to the production verifier', async () => {
    expect(await refuseEveryReceipt.verify(receiptFor())).toEqual({ status: 'invalid' });
  });
});

describe('a purchase', () => {
  test('used by one account is refused to another, even after a renewal', async () => {
    const [buyer, friend] = await Promise.all([createRider(), createRider()]);
    await redeem(buyer, receiptFor());

    await expectRefusal(redeem(friend, receiptFor({ endsAt: RENEWED_UNTIL })), 'receipt_taken');

    expect(await profileOf(friend)).toMatchObject(NO_PLAN);
  });

  test('sent by two accounts at once goes to one', async () => {
    const riders = await Promise.all([createRider(), createRider()]);

    await Promise.allSettled(riders.map((rider) => redeem(rider, receiptFor())));

    const profiles = await Promise.all(riders.map(profileOf));
    expect(profiles.filter((profile) => profile.isSubscriber)).toHaveLength(1);
  });

  test('can be restored to a new account once the old one is deleted', async () => {
    const [before, after] = await Promise.all([createRider(), createRider()]);
    await redeem(before, receiptFor());
    await callAs(before, DELETE_ACCOUNT, {});

    expect(await redeem(after, receiptFor())).toEqual({ status: 'active' });
  });
});

describe('the sweep', () => {
  test('leaves a plan alone until its end date', async () => {
    const rider = await createRider(subscribed());

    await sweep(devServer, rider.subscribedUntil - 1);

    expect(await profileOf(rider)).toMatchObject({ isSubscriber: true });
  });

  test('ends a plan at its end date', async () => {
    const rider = await createRider(subscribed());

    await sweep(devServer, rider.subscribedUntil);

    expect(await profileOf(rider)).toMatchObject({ isSubscriber: false });
  });

  test('keeps the rides that were scheduled under a plan that has ended', async () => {
    const host = await createRider({ isSubscriber: true, subscribedUntil: Date.now() + DAY_MS });
    await postRide(host, { departAt: Date.now() + 20 * DAY_MS });

    await sweep(devServer, host.subscribedUntil);

    const rides = await db.collection(paths.rides).get();
    expect(rides.docs.map((ride) => ride.get('status'))).toEqual(['open']);
  });
});
