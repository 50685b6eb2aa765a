import { db, devServer } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { createRider } from '@/dev/seed/riders';
import { DELETE_ACCOUNT } from '@/domain/calls/account';
import { paths } from '@/domain/paths';
import { MAX_ALERTS } from '@/domain/search/alert';
import { DAY_MS } from '@/domain/time';
import { listOf } from '@/functions/src/snapshots';
import { sweep } from '@/functions/src/sweep/sweep';

import { createAlert, WINDOW } from '../support/alerts';
import { expectRefusal } from '../support/refusals';

async function createAllAlerts(user) {
  for (let count = 0; count < MAX_ALERTS; count++) await createAlert(user, { alertId: `${count}` });
}

async function storedAlerts() {
  return listOf(await db.collection(paths.alerts).get());
}

let searcher;

beforeEach(async () => {
  searcher = await createRider();
});

test('an eleventh alert is refused', async () => {
  await createAllAlerts(searcher);

  await expectRefusal(createAlert(searcher), 'too_many_alerts');
});

test('a retry at the limit succeeds and adds nothing', async () => {
  await createAllAlerts(searcher);

  await createAlert(searcher, { alertId: '0' });

  expect(await storedAlerts()).toHaveLength(MAX_ALERTS);
});

test('alerts that have ended do not count towards the ten', async () => {
  await createAllAlerts(searcher);

  await createAlert(searcher, { window: null }, WINDOW.to);

  expect(await storedAlerts()).toHaveLength(MAX_ALERTS + 1);
});

test('a man cannot ask to be alerted to women-only rides', async () => {
  const man = await createRider({ gender: 'man' });

  await expectRefusal(createAlert(man, { womenOnly: true }), 'women_only');
});

test('a window that has ended is refused', async () => {
  await expectRefusal(createAlert(searcher, {}, WINDOW.to), 'window_passed');
});

test('a window further off than any ride can be posted is refused', async () => {
  await expectRefusal(createAlert(searcher, {}, WINDOW.from - 31 * DAY_MS), 'window_too_far');
});

test('the sweep deletes an alert when its window ends', async () => {
  await createAlert(searcher);

  await sweep(devServer, WINDOW.to);

  expect(await storedAlerts()).toEqual([]);
});

test('deleting the account deletes its alerts', async () => {
  await createAlert(searcher);

  await callAs(searcher, DELETE_ACCOUNT, {});

  expect(await storedAlerts()).toEqual([]);
});
