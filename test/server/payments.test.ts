import { callAs } from '@/dev/seed/call-as';
import { createAccount } from '@/dev/seed/riders';
import { completedRide, storedSeat } from '@/dev/seed/rides';
import { REFRESH_RIDES } from '@/domain/calls/rides';
import { ANSWER_PAYMENT, PAY_SHARE } from '@/domain/calls/settling';
import { paths } from '@/domain/paths';

import { expectRefusal } from '../support/refusals';
import { stored } from '../support/whole-database';

const WALLET = { provider: 'bkash', number: '01912345678' };
const TRANSFER = '9AB7XK2L4M';

const payOnline = ({ rideId, joiner }, transactionId) =>
  callAs(joiner, PAY_SHARE, { rideId, amount: 75, transactionId });
const payCash = (scene) => payOnline(scene, null);
const answer = ({ rideId, host, joiner }, { received }) =>
  callAs(host, ANSWER_PAYMENT, { rideId, riderId: joiner.id, received });
const seatIn = ({ rideId, joiner }) => storedSeat(rideId, joiner);

async function owedToWallet() {
  const scene = await completedRide();
  await createAccount({ ...scene.host, wallet: WALLET });
  await callAs(scene.host, REFRESH_RIDES, {});
  return scene;
}

test('cash is confirmed when the host says so', async () => {
  const scene = await completedRide();
  await payCash(scene);

  await answer(scene, { received: true });

  expect(await seatIn(scene)).toMatchObject({ paymentMethod: 'cash', paymentStatus: 'confirmed' });
});

test('a payer cannot confirm her own payment', async () => {
  const scene = await completedRide();
  await payCash(scene);

  await expectRefusal(answer({ ...scene, host: scene.joiner }, { received: true }), 'not_host');
});

test('a paid share leaves what she owes, and stays in what he is owed until he confirms', async () => {
  const { rideId, host, joiner } = await completedRide();

  await payCash({ rideId, joiner });

  expect(await stored(paths.rideSummary(joiner.id, rideId))).toMatchObject({ owes: 0 });
  expect(await stored(paths.rideSummary(host.id, rideId))).toMatchObject({ owed: 75 });
});

test('a host with no wallet number cannot be paid online', async () => {
  await expectRefusal(payOnline(await completedRide(), TRANSFER), 'cash_only');
});

test('a wallet number given after the ride reaches the joiner who still owes', async () => {
  expect(await seatIn(await owedToWallet())).toMatchObject({ hostWallet: WALLET });
});

test('a transaction id makes the share paid online', async () => {
  const scene = await owedToWallet();

  await payOnline(scene, TRANSFER);

  expect(await seatIn(scene)).toMatchObject({
    paymentMethod: 'online',
    paymentStatus: 'paid',
    transactionId: TRANSFER,
  });
});

test('a transaction id pays for one seat, however it is typed', async () => {
  const [first, second] = [await owedToWallet(), await owedToWallet()];
  await payOnline(first, TRANSFER);

  await expectRefusal(payOnline(second, 'TrxID 9ab7 xk2l-4m'), 'transaction_id_used');
});

describe('after "not received"', () => {
  async function disputed() {
    const scene = await owedToWallet();
    await payOnline(scene, TRANSFER);
    await answer(scene, { received: false });
    return scene;
  }

  test('the share is unpaid again', async () => {
    expect(await seatIn(await disputed())).toMatchObject({
      paymentStatus: 'unpaid',
      shareAmount: 75,
    });
  });

  test('the same transaction id can be given again', async () => {
    const scene = await disputed();

    await payOnline(scene, TRANSFER);

    expect(await seatIn(scene)).toMatchObject({ paymentStatus: 'paid' });
  });

  test('she can switch to cash', async () => {
    const scene = await disputed();

    await payCash(scene);

    expect(await seatIn(scene)).toMatchObject({ paymentMethod: 'cash', paymentStatus: 'paid' });
  });
});
