import { screen } from '@testing-library/react-native';

import { devServer } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { createRider } from '@/dev/seed/riders';
import { rideUnderWay } from '@/dev/seed/rides';
import { chargeStoreAccount, fakeBilling } from '@/dev/stand-ins/billing';
import { useStandInChoices } from '@/dev/stand-ins/choices';
import { REDEEM_RECEIPT } from '@/domain/calls/subscription';
import { loadUser } from '@/functions/src/users/load-users';
import * as storage from '@/services/storage';
import { expectStored, expectText, tap } from '@/test/support/gestures';
import { dhakaMoment } from '@/test/support/moments';
import { goTo, openApp, restartApp, setNetwork } from '@/test/support/phone';
import { pickMoment } from '@/test/support/planning-gestures';

async function openSubscription(parts = {}) {
  const rider = await createRider();
  await openApp(rider, '/subscription', parts);
  return rider;
}

async function payWithNoConnection() {
  await expectText('৳149');
  await setNetwork('offline');
  await tap('Subscribe');
  await expectText(/don’t pay again/);
}

const buyButton = () => screen.queryByRole('button', { name: 'Subscribe' });

test('the price and the renewal terms are shown before paying', async () => {
  await openSubscription();

  await expectText(/renews by itself at ৳149 every 30 days/);
});

test('the 7-day error leads to the subscription, and is gone after buying', async () => {
  await openApp(await createRider(), '/offer');
  await tap('Later', 'radio');
  await pickMoment('Departure', dhakaMoment(8, 12));

  await tap('See the subscription');
  await tap('Subscribe');
  await expectText('You are subscribed');
  await tap('Back');

  await expectText('Post ride');
  expect(screen.queryByText(/up to 7 days ahead/)).toBeNull();
});

test('a plan past its end date has lapsed, even before the sweep says so', async () => {
  await openApp(await createRider({ isSubscriber: true, subscribedUntil: Date.now() }));
  await expectText('Advertisement');

  await goTo('/subscription');

  await expectText('Subscribe');
});

test.each([
  ['live', 'Share trip'],
  ['sos', 'Call 999'],
])('a ride’s %s screen has no ad', async (page, words) => {
  const { rideId, joiner } = await rideUnderWay();

  await openApp(joiner, `/ride/${rideId}/${page}`);

  await expectText(words);
  expect(screen.queryByText('Advertisement')).toBeNull();
});

test('with no store, the plan is not on sale', async () => {
  await openSubscription({ billing: null });

  await expectText('Not on sale yet');
  expect(buyButton()).toBeNull();
});

test('nothing can be bought while the price is unknown', async () => {
  const getOffer = () => Promise.reject(new Error('The store is down.'));
  await openSubscription({ billing: { ...fakeBilling, getOffer } });

  await expectText('This didn’t load');
  expect(buyButton()).toBeDisabled();
});

test.each([
  ['cancel', /nothing was charged/],
  ['failure', /didn’t go through/],
])('a purchase that ends in %s says so, and can be tried again', async (purchase, words) => {
  useStandInChoices.setState({ purchase });
  await openSubscription();

  await tap('Subscribe');

  await expectText(words);
  expect(buyButton()).toBeEnabled();
});

test('a pending purchase starts the plan when the store completes it', async () => {
  useStandInChoices.setState({ purchase: 'pending' });
  await openSubscription();
  await tap('Subscribe');
  await expectText(/waiting for your payment/);

  chargeStoreAccount();

  await expectText('You are subscribed');
});

test('a purchase that completed while the app was closed starts the plan', async () => {
  useStandInChoices.setState({ purchase: 'pending' });
  await fakeBilling.purchase();
  chargeStoreAccount();

  await openSubscription();

  await expectText('You are subscribed');
});

describe('a paid receipt that could not be sent', () => {
  test('never leads to a second payment', async () => {
    const purchase = jest.fn(fakeBilling.purchase);
    await openSubscription({ billing: { ...fakeBilling, purchase } });

    await payWithNoConnection();

    expect(purchase).toHaveBeenCalledTimes(1);
    expect(buyButton()).toBeNull();
  });

  test('is sent when the connection returns', async () => {
    await openSubscription();
    await payWithNoConnection();

    await setNetwork('online');

    await expectText('You are subscribed');
  });

  test('is sent after a restart', async () => {
    const rider = await openSubscription();
    await payWithNoConnection();

    await restartApp();

    await expectStored(() => loadUser(devServer, rider.id), { isSubscriber: true });
  });
});

describe('on a phone whose storage is full', () => {
  let write;
  beforeEach(async () => {
    await openSubscription();
    write = jest.spyOn(storage, 'updateStored').mockRejectedValue(new Error('SQLITE_FULL'));
  });
  afterEach(() => write.mockRestore());

  test('a purchase starts the plan', async () => {
    await tap('Subscribe');

    await expectText('You are subscribed');
  });

  test('a payment that the store completes later starts the plan', async () => {
    useStandInChoices.setState({ purchase: 'pending' });
    await fakeBilling.purchase();

    chargeStoreAccount();

    await expectText('You are subscribed');
  });
});

describe('restoring', () => {
  test('brings back what the store account has bought', async () => {
    await fakeBilling.purchase();
    await openSubscription();

    await tap('Restore purchases');

    await expectText('You are subscribed');
  });

  test('says when the store is still waiting to be paid', async () => {
    useStandInChoices.setState({ purchase: 'pending' });
    await fakeBilling.purchase();
    await openSubscription();

    await tap('Restore purchases');

    await expectText(/waiting for your payment/);
  });

  test('says when nothing was bought', async () => {
    await openSubscription();

    await tap('Restore purchases');

    await expectText(/no subscription to restore/);
  });

  test('says when the purchase is another account’s', async () => {
    const { receipt } = await fakeBilling.purchase();
    await callAs(await createRider(), REDEEM_RECEIPT, { receipt });
    await openSubscription();

    await tap('Restore purchases');

    await expectText(/belongs to another Pothmil account/);
  });
});
