// Every callable has the same wrapper, and each one called starts a process, so one stands for all.
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken, signOut } from 'firebase/auth';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import { devServer } from '@/dev/functions/dev-server';
import { DEV_PROJECT, emulatedFunctionUrl, LOOPBACK, PORT } from '@/dev/project';
import { bookedRide } from '@/dev/seed/rides';
import { EDIT_MEETING } from '@/domain/calls/rides';
import { paths } from '@/domain/paths';
import { toRefusal } from '@/domain/refusal';

import { keepScene } from '../support/kept-scene';
import { stored, wholeDatabase } from '../support/whole-database';

const ADDRESS = emulatedFunctionUrl(EDIT_MEETING.name);
const app = initializeApp(DEV_PROJECT);
const auth = getAuth(app);
connectAuthEmulator(auth, `http://${LOOPBACK}:${PORT.auth}`, { disableWarnings: true });

const scene = keepScene(bookedRide);

async function editMeetingAs(user, details = {}) {
  if (user) await signInWithCustomToken(auth, await devServer.auth.createCustomToken(user.id));
  else await signOut(auth);
  const request = { rideId: scene.rideId, note: 'গেটের সামনে', plate: '', ...details };
  return httpsCallableFromURL(getFunctions(app), ADDRESS)(request);
}

async function expectRefused(attempt, reason) {
  expect(await attempt.catch(toRefusal)).toMatchObject({ reason });
  expect(await wholeDatabase()).toEqual(scene.documents);
}

afterAll(() => deleteApp(app));

test('the host’s token lets his call through', async () => {
  await editMeetingAs(scene.host);

  expect(await stored(paths.meeting(scene.rideId))).toMatchObject({ note: 'গেটের সামনে' });
});

test('the token says who is calling, whatever the request claims', () =>
  expectRefused(editMeetingAs(scene.joiner, { userId: scene.host.id }), 'not_host'));

test('a token with no account behind it is told that it is signed out', () =>
  expectRefused(editMeetingAs({ id: 'deleted' }), 'signed_out'));

test('a call with no token counts as not delivered, so that the phone sends it again', () =>
  expectRefused(editMeetingAs(null), 'unreachable'));

test('a malformed request gets its reason', () =>
  expectRefused(editMeetingAs(scene.host, { rideId: 7 }), 'bad_request'));

test('a note of two megabytes gets its reason', () =>
  expectRefused(editMeetingAs(scene.host, { note: 'x'.repeat(2e6) }), 'note_too_long'));

test('a note that ends in half an emoji is still saved', async () => {
  await editMeetingAs(scene.host, { note: 'Gate 🙂'.slice(0, -1) });

  expect((await stored(paths.meeting(scene.rideId))).note).toBe('Gate \uFFFD');
});
