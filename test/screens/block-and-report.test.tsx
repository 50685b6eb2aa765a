import { block } from '@/dev/seed/riders';
import { bookedRide } from '@/dev/seed/rides';
import { paths } from '@/domain/paths';

import { expectText, tap, typeInto } from '../support/gestures';
import { openApp, setNetwork } from '../support/phone';
import { storedIn } from '../support/stored';

async function openHostMenu() {
  const scene = await bookedRide();
  await openApp(scene.joiner, `/ride/${scene.rideId}`);
  await tap('Block or report Hasan');
  return scene;
}

test('a rider is blocked from the ride', async () => {
  const { host, joiner } = await openHostMenu();

  await tap(/You won’t be matched again/);
  await tap('Block');

  await expectText('You have blocked this rider.');
  expect(await storedIn(paths.blocks(joiner.id))).toMatchObject([
    { riderIds: [joiner.id, host.id] },
  ]);
});

test('a rider is unblocked from the list', async () => {
  const { host, joiner } = await bookedRide();
  await block(joiner, host);
  await openApp(joiner, '/blocked');

  await tap('Unblock Hasan');

  await expectText('You haven’t blocked anyone');
});

test('a report needs a reason', async () => {
  await openHostMenu();
  await tap(/Tell Pothmil what happened/);

  await tap('Send report');

  await expectText('Choose what happened.');
});

test('a report whose reply was lost keeps its text, and is filed once when sent again', async () => {
  const { host } = await openHostMenu();
  await tap(/Tell Pothmil what happened/);
  await tap('Harassment', 'radio');
  await typeInto('Details (optional)', 'He kept asking for my number.');
  await setNetwork('deaf');
  await tap('Send report');
  await expectText(/We couldn’t reach Pothmil/);
  await setNetwork('online');

  await tap('Send report');

  await expectText(/An operator will read your report/);
  expect(await storedIn(paths.reports)).toMatchObject([
    { reportedId: host.id, reason: 'harassment', details: 'He kept asking for my number.' },
  ]);
});

test('closing a half-written report asks first', async () => {
  await openHostMenu();
  await tap(/Tell Pothmil what happened/);
  await typeInto('Details (optional)', 'He kept');

  await tap('Close');

  await expectText('Discard what you entered?');
});
