import { screen } from '@testing-library/react-native';

import { db } from '@/dev/functions/dev-server';
import { lastCodeSentTo } from '@/dev/functions/sms-outbox';

import { expectText, tap, typeInto } from './gestures';
import { launchApp } from './phone';

export const PHONE = '+8801812345678';

export async function expectHome() {
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
}

export async function typeNumber(typed = '01812-345678') {
  await launchApp();
  await tap('English');
  await typeInto('Mobile number', typed);
}

export async function reachCodePage(phone = PHONE) {
  await typeNumber(phone);
  await tap('Send code');
  await expectText('What is the code?');
  return lastCodeSentTo(db, phone);
}
