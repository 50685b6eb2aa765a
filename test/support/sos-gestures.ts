import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { composer } from './devices/telephony';

const JUST_OVER_TWO_SECONDS = 2100;

async function sosButton() {
  return (await screen.findAllByRole('button', { name: /SOS/ })).at(-1);
}

export async function holdSos(ms = JUST_OVER_TWO_SECONDS) {
  const button = await sosButton();
  fireEvent(button, 'pressIn');
  await new Promise((resolve) => setTimeout(resolve, ms));
  fireEvent(button, 'pressOut');
}

/** Uses the screen reader's action, which sends at once. */
export async function sendSos() {
  fireEvent(await sosButton(), 'accessibilityAction', { nativeEvent: { actionName: 'sendSos' } });
}

export async function expectComposer(to, words) {
  await waitFor(() =>
    expect(composer.drafts.at(-1)).toEqual({ to, text: expect.stringContaining(words) }),
  );
}
