import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Linking } from 'react-native';

import { db } from '@/dev/functions/dev-server';
import { lastCodeSentTo, textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { createAccount, createRider } from '@/dev/seed/riders';
import { REQUEST_CODE } from '@/domain/calls/sign-in';
import { paths } from '@/domain/paths';
import { toBanglaDigits } from '@/domain/typed-text';

import { camera } from '../support/devices/camera';
import { network } from '../support/devices/network';
import { expectStored, expectText, tap, typeInto } from '../support/gestures';
import { launchApp, openApp, restartApp, setNetwork } from '../support/phone';
import { asJpegBase64, noFace, oneFace } from '../support/photos';

const PHONE = '+8801812345678';
const CONTACT_QUESTION = 'Who should we alert in an emergency?';

const callsTo = (name) => network.requests.filter((url) => url.endsWith(name));
const atSelfieStep = () => createAccount({ verification: 'pending', selfieUrl: null });
const countingFaces = (count) => ({ faceCounter: { count: async () => count } });
const onlyUser = async () => (await db.collection(paths.users).get()).docs[0].data();

async function expectHome() {
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
}

async function typeNumber(typed = '01812-345678') {
  await launchApp();
  await tap('English');
  await typeInto('Mobile number', typed);
}

async function reachCodePage(phone = PHONE) {
  await typeNumber(phone);
  await tap('Send code');
  await expectText('What is the code?');
  return lastCodeSentTo(db, phone);
}

beforeEach(async () => {
  camera.photo = await asJpegBase64(oneFace());
});

test('a new number goes from Welcome to a verified Home', async () => {
  await typeInto('6-digit code', await reachCodePage());
  await typeInto('Your name', 'Rumi Akter');
  await tap('Continue');
  await tap('Open camera');
  await tap('Use this selfie');
  await typeInto('Their name', 'Ammu');
  await typeInto('Their mobile number', '01711111111');
  await tap('Save');

  await expectHome();
  await expectStored(onlyUser, { phone: PHONE, name: 'Rumi Akter', verification: 'verified' });
});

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
});

describe('a half-finished sign-up', () => {
  test('resumes with the photo after Android kills the app under the camera', async () => {
    await launchApp(await atSelfieStep());
    await screen.findByRole('button', { name: 'Open camera', disabled: false });
    camera.hasPendingPhoto = true;

    await restartApp();

    await expectText('Use this selfie');
  });

  test('goes one step back on Android’s back, with the name kept', async () => {
    await launchApp(await atSelfieStep());
    await expectText('Take a selfie');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Rumi');
  });

  test('resumes at the contact, until that is put off', async () => {
    await launchApp(await atSelfieStep());
    await tap('Open camera');
    await tap('Use this selfie');
    await expectText(CONTACT_QUESTION);

    await restartApp();
    await tap('Add later');
    await restartApp('offline');

    await expectHome();
  });

  test('can be left by signing out', async () => {
    await launchApp(await createAccount({ name: '', selfieUrl: null }));

    await tap('Sign out');
    await tap('Yes, sign out');

    await expectText('Continue in English');
  });

  test('is skipped by a suspended number, which could not finish it', async () => {
    await openApp(
      await createAccount({ name: '', selfieUrl: null, standing: 'suspended' }),
      '/settings',
    );

    await expectText('Delete account');
  });
});

describe('the selfie', () => {
  test('is shrunk to 640 pixels on its long side', async () => {
    await launchApp(await atSelfieStep());

    await tap('Open camera');

    await expectText('Use this selfie');
    expect(camera.shrunkTo).toEqual({ height: 640 });
  });

  test('cannot be sent with two faces in it', async () => {
    await launchApp(await atSelfieStep(), countingFaces(2));

    await tap('Open camera');

    await expectText(/more than one face/);
    expect(screen.queryByText(/Use this selfie|Send to an operator/)).toBeNull();
  });

  test('can go to an operator after three refusals', async () => {
    const user = await atSelfieStep();
    camera.photo = await asJpegBase64(noFace());
    await launchApp(user, countingFaces(0));
    await tap('Open camera');
    await tap('Take another');
    await tap('Take another');

    await tap('Send to an operator');

    await expectText(CONTACT_QUESTION);
    expect((await db.doc(paths.selfie(user.id)).get()).get('awaitsReview')).toBe(true);
  });

  test('is left to the server when the phone’s detector fails', async () => {
    await launchApp(await atSelfieStep(), countingFaces(null));

    await tap('Open camera');

    await expectText('Use this selfie');
  });

  test('links to the phone’s settings when the camera is denied', async () => {
    camera.isAllowed = false;
    await launchApp(await atSelfieStep());

    await tap('Open camera');
    await tap('Open settings');

    await expectText(/needs the camera/);
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('can be taken again after a rejection, whose reason is shown', async () => {
    const rejection = { reason: 'unclear', note: 'Please face a window.' };
    await openApp(await createRider({ verification: 'rejected', rejection }), '/new-selfie');
    await expectText('It is too dark or blurred. Please face a window.');

    await tap('Open camera');
    await tap('Use this selfie');

    await expectText('You are verified');
  });
});
