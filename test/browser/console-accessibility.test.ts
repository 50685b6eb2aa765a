import { AxeBuilder } from '@axe-core/playwright';

import { openConsole } from '@/dev/admin/sign-in';
import { fileReport } from '@/dev/seed/operator-work';

import {
  card,
  findRider,
  joyaRaisesSos,
  openAsOperator,
  openTab,
  page,
  press,
  see,
  waitingRider,
} from '../support/console';

async function expectNoSeriousProblem() {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

describe('axe', () => {
  test('finds no serious problem in signing in', async () => {
    await openConsole(page, 'en');
    await expectNoSeriousProblem();

    await page.getByLabel('Mobile number').fill('01812345678');
    await press('Send the code');
    await press('Sign in');
    await see('The code has 6 digits');
    await expectNoSeriousProblem();
  });

  test('finds no serious problem on any of an operator’s pages', async () => {
    const { rideId, host, joiner } = await joyaRaisesSos();
    await fileReport(rideId, joiner, host);
    await waitingRider('Sadia');

    await openAsOperator('SOS');
    await card('Joya').waitFor();
    await expectNoSeriousProblem();

    await openTab('Selfies');
    await press('Reject');
    await expectNoSeriousProblem();

    await openTab('Reports');
    await card('Harassment').waitFor();
    await expectNoSeriousProblem();

    await openTab('Riders');
    await findRider(host);
    await card('Hasan').waitFor();
    await expectNoSeriousProblem();

    await press('Suspend');
    await expectNoSeriousProblem();
  });
});
