import { screen } from '@testing-library/react-native';

import { createRider } from '@/dev/seed/riders';
import { paths } from '@/domain/paths';

import { expectText, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { storedIn } from '../support/stored';

test('a pending user who taps "Offer a ride" sees the verification notice, and no ride is created', async () => {
  await openApp(await createRider({ verification: 'pending' }));

  await tap('Offer a ride');

  await expectText('One step before you ride');
  await expectText(/selfie/);
  expect(screen.queryByRole('button', { name: 'Post ride' })).toBeNull();
  expect(await storedIn(paths.rides)).toEqual([]);
});
