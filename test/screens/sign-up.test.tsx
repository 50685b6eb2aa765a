import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { db } from '@/dev/functions/dev-server';
import { createAccount } from '@/dev/seed/riders';
import { paths } from '@/domain/paths';

import { camera } from '../support/devices/camera';
import { expectStored, expectText, tap, typeInto } from '../support/gestures';
import { launchApp, openApp, restartApp } from '../support/phone';
import { asJpegBase64, oneFace } from '../support/photos';
import { expectHome, PHONE, reachCodePage } from '../support/sign-in-gestures';

const CONTACT_QUESTION = 'Who should we alert in an emergency?';

const atSelfieStep = () => createAccount({ verification: 'pending', selfieUrl: null });
const onlyUser = async () => (await db.collection(paths.users).get()).docs[0].data();

async function reachContactStep() {
  await launchApp(await atSelfieStep());
  await tap('Open camera');
  await tap('Use this selfie');
  await expectText(CONTACT_QUESTION);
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
    await reachContactStep();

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

describe('a half-typed contact', () => {
  test('outlasts a step back', async () => {
    await reachContactStep();
    await typeInto('Their name', 'Ammu');

    await tap('Back');
    await tap('Continue');

    expect(await screen.findByLabelText('Their name')).toHaveDisplayValue('Ammu');
  });

  test('is not put off without a question', async () => {
    await reachContactStep();
    await typeInto('Their name', 'Ammu');

    await tap('Add later');

    await expectText('Discard what you entered?');
  });
});
