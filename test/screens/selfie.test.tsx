import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { db } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { queueSelfie } from '@/dev/seed/operator-work';
import { createAccount, createOperator, createRider } from '@/dev/seed/riders';
import { DECIDE_SELFIE } from '@/domain/calls/console';
import { paths } from '@/domain/paths';

import { camera } from '../support/devices/camera';
import { expectText, expectTextToGo, tap } from '../support/gestures';
import { launchApp, openApp, setNetwork } from '../support/phone';
import { asJpegBase64, noFace, oneFace } from '../support/photos';

const CONTACT_QUESTION = 'Who should we alert in an emergency?';

const atSelfieStep = () => createAccount({ verification: 'pending', selfieUrl: null });
const countingFaces = (count) => ({ faceCounter: { count: async () => count } });

beforeEach(async () => {
  camera.photo = await asJpegBase64(oneFace());
});

describe('the selfie', () => {
  test('is shrunk to 640 pixels on its long side', async () => {
    await launchApp(await atSelfieStep());

    await tap('Open camera');

    await expectText('Use this selfie');
    expect(camera.shrunkTo).toEqual({ height: 640 });
  });

  test('leaves no file on the phone', async () => {
    await launchApp(await atSelfieStep());

    await tap('Open camera');

    await expectText('Use this selfie');
    expect(camera.deleted).toEqual(['file:///camera.jpg', 'file:///small.jpg']);
  });

  test('cannot be sent with two faces in it', async () => {
    await launchApp(await atSelfieStep(), countingFaces(2));

    await tap('Open camera');

    await expectText(/more than one face/);
    expect(screen.queryByText(/Use this selfie|Send anyway/)).toBeNull();
  });

  test('can go to an operator after three refusals', async () => {
    const user = await atSelfieStep();
    camera.photo = await asJpegBase64(noFace());
    await launchApp(user, countingFaces(0));
    await tap('Open camera');
    await tap('Take another');
    await tap('Take another');

    await tap('Send anyway');

    await expectText(CONTACT_QUESTION);
    expect((await db.doc(paths.selfie(user.id)).get()).get('awaitsReview')).toBe(true);
  });

  test('is left to the server when the phone’s detector fails', async () => {
    await launchApp(await atSelfieStep(), countingFaces(null));

    await tap('Open camera');

    await expectText('Use this selfie');
  });

  test.each([
    ['the camera', { isAllowed: false }],
    ['an old Android’s storage', { errorCode: 'ERR_USER_REJECTED_PERMISSIONS' }],
  ])('links to the phone’s settings when %s is denied', async (_, denial) => {
    Object.assign(camera, denial);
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

  test('leads on when it verifies and the reply is lost', async () => {
    await launchApp(await atSelfieStep());
    await tap('Open camera');
    await setNetwork('deaf');
    await tap('Use this selfie');
    await expectText(/couldn’t reach Pothmil/);

    await setNetwork('online');
    await tap('Continue');

    await expectText(CONTACT_QUESTION);
  });
});

test('Home’s notice goes as soon as an operator approves', async () => {
  const user = await createRider({ verification: 'pending' });
  await queueSelfie(user);
  await openApp(user);
  await expectText('Verification pending');

  await callAs(await createOperator(), DECIDE_SELFIE, {
    userId: user.id,
    version: 1,
    rejection: null,
  });

  await expectTextToGo('Verification pending');
});
