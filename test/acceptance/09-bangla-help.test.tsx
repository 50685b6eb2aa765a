import { screen } from '@testing-library/react-native';

import { HELP_ARTICLES } from '@/constants/help';
import { fares } from '@/constants/help/bn/fares';
import { seedHelp } from '@/dev/seed/help';
import { createRider } from '@/dev/seed/riders';
import { expectText, tap } from '@/test/support/gestures';
import { openApp, setNetwork } from '@/test/support/phone';

const FARES = /ভাড়া ও ওয়ালেট/;

async function openHelpInBangla() {
  await openApp(await createRider({ locale: 'bn' }));
  await tap('সাহায্য', 'tab');
}

test('Fares & Wallet shows its questions in Bangla, and the video slot says "Coming soon"', async () => {
  await seedHelp();
  await openHelpInBangla();

  await tap(FARES);

  for (const { title } of Object.values(fares)) await expectText(title);
  await expectText('শিগগিরই আসছে');
});

test('an answer shows once its question is tapped', async () => {
  await openHelpInBangla();
  await tap(FARES);
  expect(screen.queryByText('৭৫ টাকা')).toBeNull();

  await tap(fares.example.title);

  await expectText('৭৫ টাকা');
});

test('a published article that is missing in Bangla falls back to English', async () => {
  await seedHelp(HELP_ARTICLES.filter(({ id }) => id !== 'fares-cash-bn'));
  await openHelpInBangla();

  await tap(FARES);

  await expectText('How do I pay in cash?');
  await expectText(fares.example.title);
});

test('help opens with no network, on a phone that has never loaded it', async () => {
  await seedHelp();
  await openHelpInBangla();
  await setNetwork('offline');

  await tap(FARES);

  await expectText(fares.example.title);
});

test('a guide opens as steps, numbered in Bangla', async () => {
  await openHelpInBangla();
  await tap(/গাইড/);

  await tap('আসন বুক করবেন যেভাবে');

  const [first, second] = await screen.findAllByRole('listitem');
  expect(first).toHaveTextContent(/^১/);
  expect(second).toHaveTextContent(/^২/);
});

test('a link to a topic that does not exist opens the list of topics', async () => {
  await openApp(await createRider({ locale: 'bn' }), '/help/weather');

  await expectText(FARES);
});
