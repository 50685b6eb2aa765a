import { createRider } from '@/dev/seed/riders';
import { paths } from '@/domain/paths';

import { expectText, expectTextToGo, tap } from '../support/gestures';
import { openApp, setNetwork } from '../support/phone';
import { fillOffer } from '../support/planning-gestures';
import { storedIn } from '../support/stored';

test('a ride posted offline reaches the server exactly once after reconnecting', async () => {
  const host = await createRider();
  await openApp(host);
  await setNetwork('offline');
  await fillOffer();
  await tap('Post ride');
  await expectText(/Waiting to send/);
  expect(await storedIn(paths.rides)).toEqual([]);

  await setNetwork('online');

  await expectText('Open');
  await expectTextToGo(/Waiting to send/);
  expect(await storedIn(paths.rides)).toMatchObject([{ hostId: host.id, status: 'open' }]);
});
