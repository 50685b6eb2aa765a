import { devServer } from '@/dev/functions/dev-server';
import { fileReport } from '@/dev/seed/operator-work';
import { createRider } from '@/dev/seed/riders';
import { rideUnderWay } from '@/dev/seed/rides';
import { loadUser } from '@/functions/src/users/load-users';

import { findRider, openAsOperator, page, pressAndConfirm, see } from '../support/console';

test('an operator suspends a rider from a report', async () => {
  const { rideId, host, joiner } = await rideUnderWay();
  await fileReport(rideId, joiner, host);
  await openAsOperator('Reports');

  await pressAndConfirm('Suspend');

  await see('Restore');
  expect(await loadUser(devServer, host.id)).toMatchObject({ standing: 'suspended' });
});

test('an operator finds a rider and changes their gender', async () => {
  const rider = await createRider({ gender: 'man' });
  await openAsOperator('Riders');
  await findRider(rider);

  await page.getByLabel('Woman').check();
  await pressAndConfirm('Change gender');

  expect(await loadUser(devServer, rider.id)).toMatchObject({ gender: 'woman' });
});
