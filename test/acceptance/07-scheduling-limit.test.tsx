import { createRider, subscribed } from '@/dev/seed/riders';
import { paths } from '@/domain/paths';

import { expectText, tap } from '../support/gestures';
import { dhakaMoment } from '../support/moments';
import { openApp } from '../support/phone';
import { fillOffer, pickMoment } from '../support/planning-gestures';
import { storedIn } from '../support/stored';

const departAt = dhakaMoment(8, 12);

async function scheduleEightDaysAhead() {
  await fillOffer();
  await tap('Later', 'radio');
  await pickMoment('Departure', departAt);
  await tap('Post ride');
}

test('without the subscription, a ride 8 days ahead gets a validation error', async () => {
  await openApp(await createRider());

  await scheduleEightDaysAhead();

  await expectText('Check what is marked in red above.');
  await expectText('You can schedule up to 7 days ahead. Subscribers get 30.');
  await expectText('See the subscription');
  expect(await storedIn(paths.rides)).toEqual([]);
});

test('a subscriber saves the same ride', async () => {
  await openApp(await createRider(subscribed()));

  await scheduleEightDaysAhead();

  await expectText('Cancel ride');
  expect(await storedIn(paths.rides)).toMatchObject([{ departAt, status: 'open' }]);
});
