import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { db } from '@/dev/functions/dev-server';
import { setGatewayFault, textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { createRider } from '@/dev/seed/riders';
import { REQUEST_CODE } from '@/domain/calls/sign-in';
import { toBanglaDigits } from '@/domain/typed-text';

import { network } from '../support/devices/network';
import { expectText, tap, typeInto } from '../support/gestures';
import { setNetwork } from '../support/phone';
import { expectHome, PHONE, reachCodePage, typeNumber } from '../support/sign-in-gestures';

const callsTo = (name) => network.requests.filter((url) => url.endsWith(name));

describe('the phone page', () => {
  test('leads to the privacy notice before signing up', async () => {
    await typeNumber();

    await tap('Privacy notice');

    await expectText('What other riders see');
  });

  test('keeps the number when the reply is lost, and does not ask again by itself', async () => {
    await typeNumber();
    await setNetwork('deaf');

    await tap('Send code');

    await expectText(/couldn’t reach Pothmil/);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('01812-345678');
    expect(callsTo('requestCode')).toHaveLength(1);
  });

  test('carries on when a code is already on its way, and counts down to a new one', async () => {
    await typeNumber();
    await callAs(null, REQUEST_CODE, { phone: PHONE, locale: 'en' }, Date.now() - 20_000);

    await tap('Send code');

    await expectText(/New code in 0:[0-4]\d/);
    expect(await textsSentTo(db, PHONE)).toHaveLength(1);
  });

  test('refuses a landline beside the field', async () => {
    await typeNumber('027111234');

    await tap('Send code');

    await expectText(/A landline can’t get SMS/);
  });

  test('keeps the number when the SMS is refused', async () => {
    await setGatewayFault(db, PHONE, 'refuse');
    await typeNumber();

    await tap('Send code');

    await expectText('We couldn’t send the SMS. Please try again.');
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('01812-345678');
  });
});

describe('the code page', () => {
  const otherThan = (code) => (code === '000000' ? '111111' : '000000');

  test('signs a rider in with one call when Bangla digits are pasted with spaces', async () => {
    await createRider({ phone: PHONE });
    const code = toBanglaDigits(await reachCodePage());

    await typeInto('6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}`);

    await expectHome();
    expect(callsTo('verifyCode')).toHaveLength(1);
  });

  test('takes a number from abroad', async () => {
    await typeInto('6-digit code', await reachCodePage('+971501234567'));

    await expectText('What is your name?');
  });

  test('counts wrong codes down to a lock', async () => {
    const wrong = otherThan(await reachCodePage());

    for (const outcome of [/Tries left: 2/, /Tries left: 1/, /Try again in (10:00|9:\d\d)/]) {
      await typeInto('6-digit code', wrong);
      await expectText(outcome);
    }
  });

  test('does not spend a second try when a reply is lost', async () => {
    const wrong = otherThan(await reachCodePage());
    await setNetwork('deaf');

    await typeInto('6-digit code', wrong);

    await expectText(/couldn’t reach Pothmil/);
    expect(callsTo('verifyCode')).toHaveLength(1);
  });

  test('keeps a code typed offline, for one more tap', async () => {
    const code = await reachCodePage();
    await setNetwork('offline');
    await typeInto('6-digit code', code);
    await expectText(/couldn’t reach Pothmil/);
    await setNetwork('online');

    await tap('Continue');

    await expectText('What is your name?');
  });

  test('sends a new code once the wait is over', async () => {
    await typeNumber();
    act(() => router.navigate({ pathname: '/code', params: { phone: PHONE, waitMs: 500 } }));

    await tap('Send a new code');

    await expectText('A new code is on its way.');
    expect(await textsSentTo(db, PHONE)).toHaveLength(1);
  });

  test('asks for a new code once a lock has run out', async () => {
    await typeNumber();
    const params = { phone: PHONE, waitMs: 500, isLocked: 'true' };

    act(() => router.navigate({ pathname: '/code', params }));

    await expectText('The lock has ended. Ask for a new code.');
  });
});
