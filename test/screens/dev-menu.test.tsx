import { render } from '@testing-library/react-native';

import { withDevMenu } from '@/dev/menu/with-dev-menu';
import { fakeBilling } from '@/dev/stand-ins/billing';
import { useStandInChoices } from '@/dev/stand-ins/choices';
import { createFakePush } from '@/dev/stand-ins/push';
import { readReceipt } from '@/dev/stand-ins/receipt';
import { tap } from '@/test/support/gestures';

// The real provider draws nothing until a phone has measured its screen.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function openDevMenu() {
  const App = withDevMenu(() => null, createFakePush());
  render(<App />);
  await tap('Dev menu');
}

test('the dev menu picks how the next purchase ends', async () => {
  await openDevMenu();

  await tap('failure', 'radio');

  expect(await fakeBilling.purchase()).toEqual({ status: 'failure' });
});

test('the dev menu completes a pending purchase', async () => {
  useStandInChoices.setState({ purchase: 'pending' });
  await fakeBilling.purchase();
  await openDevMenu();

  await tap('Complete the pending purchase');

  expect(readReceipt(await fakeBilling.restore())).toMatchObject({ status: 'active' });
});
