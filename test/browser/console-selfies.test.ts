import { devServer } from '@/dev/functions/dev-server';
import { queueSelfie } from '@/dev/seed/operator-work';
import { SELFIES_A_PAGE } from '@/functions/src/console/list-selfies';
import { loadUser } from '@/functions/src/users/load-users';

import { card, openAsOperator, page, press, see, waitingRider } from '../support/console';

test('an operator approves a selfie', async () => {
  const sadia = await waitingRider('Sadia');
  await openAsOperator('Selfies');

  await press('Approve');

  await see('No selfie is waiting');
  expect(await loadUser(devServer, sadia.id)).toMatchObject({ verification: 'verified' });
});

test('an operator rejects a selfie with a reason and a note', async () => {
  const sadia = await waitingRider('Sadia');
  await openAsOperator('Selfies');

  await press('Reject');
  await page.getByLabel('Too dark or blurred').check();
  await page.getByLabel('Note for the rider').fill('Face the window.');
  await press('Reject selfie');

  await see('No selfie is waiting');
  const { rejection } = await loadUser(devServer, sadia.id);
  expect(rejection).toEqual({ reason: 'unclear', note: 'Face the window.' });
});

test('a selfie that was replaced while on screen is not approved', async () => {
  const sadia = await waitingRider('Sadia');
  await openAsOperator('Selfies');
  await card('Sadia').waitFor();
  await queueSelfie(sadia, { version: 2 });

  await press('Approve');

  expect(await page.getByRole('alert').textContent()).toContain('has sent a newer selfie');
});

test('“Show more” adds the next page', async () => {
  for (let rider = 0; rider < SELFIES_A_PAGE; rider++) await waitingRider('Earlier');
  await waitingRider('Last');
  await openAsOperator('Selfies');

  await press('Show more');

  await card('Last').waitFor();
  expect(await page.getByRole('article').count()).toBe(SELFIES_A_PAGE + 1);
});

test('markup in a name stays text', async () => {
  await waitingRider('<b>Rumi</b>');

  await openAsOperator('Selfies');

  expect(await card('Rumi').getByRole('heading').textContent()).toBe('<b>Rumi</b>');
});
