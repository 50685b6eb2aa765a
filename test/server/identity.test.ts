import sharp from 'sharp';

import { db } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { createAccount } from '@/dev/seed/riders';
import { DECLARE_GENDER, UPLOAD_SELFIE } from '@/domain/calls/identity';
import { paths } from '@/domain/paths';

import { asJpegBase64, closeUp, noFace, oneFace, threeFaces } from '../support/photos';
import { expectRefusal } from '../support/refusals';
import { catchErrorLog } from '../support/server-log';

const CLEAR_FACE = { score: 1, box: { width: 200 } };

const newcomer = () => createAccount({ verification: 'pending', selfieUrl: null });
const profileOf = async (user) => (await db.doc(paths.user(user.id)).get()).data();
const selfieOf = async (user) => (await db.doc(paths.selfie(user.id)).get()).data();
const upload = async (user, photo) =>
  callAs(user, UPLOAD_SELFIE, { jpegBase64: await asJpegBase64(photo) });

function replaceNextDetection(detect) {
  const { nets } = jest.requireActual('@vladmandic/face-api/dist/face-api.node-wasm.js');
  jest.spyOn(nets.ssdMobilenetv1, 'locateFaces').mockImplementationOnce(detect);
}

describe('the selfie check', () => {
  test('one face verifies, with no operator', async () => {
    const user = await newcomer();

    await upload(user, oneFace());

    expect(await profileOf(user)).toMatchObject({
      verification: 'verified',
      selfieUrl: paths.selfie(user.id),
    });
    expect(await selfieOf(user)).toMatchObject({ check: 'one_face', awaitsReview: false });
  });

  test('a verified rider gets one notice, even if the upload is repeated', async () => {
    const user = await newcomer();

    await upload(user, oneFace());
    await upload(user, oneFace());

    const inbox = await db.collection(paths.notices(user.id)).get();
    expect(inbox.docs.map((notice) => notice.get('kind'))).toEqual(['selfie_verified']);
  });

  test.each([
    ['no_face', noFace],
    ['several_faces', threeFaces],
  ])('%s stays pending for an operator', async (check, photo) => {
    const user = await newcomer();

    await upload(user, photo());

    expect(await profileOf(user)).toMatchObject({ verification: 'pending' });
    expect(await selfieOf(user)).toMatchObject({ check, awaitsReview: true });
  });

  test.each([
    ['stored on its side', () => oneFace().rotate(270).withMetadata({ orientation: 6 })],
    ['taken from very close', closeUp],
    ['in black and white', () => oneFace().toColourspace('b-w')],
  ])('a photo %s verifies', async (_, photo) => {
    const user = await newcomer();

    await upload(user, photo());

    expect(await selfieOf(user)).toMatchObject({ check: 'one_face' });
  });

  test('a failure of the detector leaves the photo to an operator', async () => {
    const user = await newcomer();
    catchErrorLog();
    replaceNextDetection(() => Promise.reject(new Error('Out of memory')));

    await upload(user, oneFace());

    expect(await selfieOf(user)).toMatchObject({ check: 'not_checked', awaitsReview: true });
  });

  test('a slow verdict on an older photo does not verify a newer one', async () => {
    const user = await newcomer();
    replaceNextDetection(() => upload(user, noFace()).then(() => [CLEAR_FACE]));

    await upload(user, oneFace());

    expect(await profileOf(user)).toMatchObject({ verification: 'pending' });
    expect(await selfieOf(user)).toMatchObject({ version: 2, check: 'no_face' });
  });
});

describe('an upload', () => {
  test('is stored without its EXIF', async () => {
    const user = await newcomer();

    await upload(user, oneFace().withExif({ IFD3: { GPSLatitude: '23/1 46/1 51/1' } }));

    const stored = Buffer.from((await selfieOf(user)).jpegBase64, 'base64');
    expect(await sharp(stored).metadata()).not.toHaveProperty('exif');
  });

  test('clears a rejection', async () => {
    const user = await createAccount({
      verification: 'rejected',
      rejection: { reason: 'unclear', note: '' },
    });

    await upload(user, noFace());

    expect(await profileOf(user)).toMatchObject({ verification: 'pending', rejection: null });
  });

  test('cannot replace the selfie that verified a rider', async () => {
    const user = await newcomer();
    await upload(user, oneFace());

    await upload(user, noFace());

    expect(await selfieOf(user)).toMatchObject({ version: 1, check: 'one_face' });
  });

  test.each([
    ['a PNG', 'selfie_not_jpeg', () => oneFace().resize(100).png().toBuffer()],
    ['nothing', 'selfie_not_jpeg', () => Buffer.alloc(0)],
    [
      'part of a JPEG',
      'selfie_not_jpeg',
      async () => (await oneFace().toBuffer()).subarray(0, 4000),
    ],
    ['641 pixels', 'selfie_too_large', () => threeFaces().resize(641).toBuffer()],
    ['over 200 KB', 'selfie_too_large', () => Buffer.alloc(200 * 1024 + 1)],
  ])('of %s is refused as %s', async (_, reason, bytes) => {
    const user = await newcomer();
    const jpegBase64 = (await bytes()).toString('base64');

    await expectRefusal(callAs(user, UPLOAD_SELFIE, { jpegBase64 }), reason);
    expect(await selfieOf(user)).toBeUndefined();
  });

  test('is refused after ten in a day', async () => {
    const user = await newcomer();
    for (let sent = 0; sent < 10; sent++) await upload(user, oneFace());

    await expectRefusal(upload(user, oneFace()), 'too_many_requests');
  });
});

describe('gender', () => {
  test('can be declared', async () => {
    const user = await createAccount();

    await callAs(user, DECLARE_GENDER, { gender: 'woman' });

    expect(await profileOf(user)).toMatchObject({ gender: 'woman' });
  });

  test('can be repeated', async () => {
    const user = await createAccount({ gender: 'woman' });

    await callAs(user, DECLARE_GENDER, { gender: 'woman' });

    expect(await profileOf(user)).toEqual(user);
  });

  test('cannot be changed by its owner', async () => {
    const user = await createAccount({ gender: 'man' });

    await expectRefusal(
      callAs(user, DECLARE_GENDER, { gender: 'woman' }),
      'gender_already_declared',
    );
  });
});
