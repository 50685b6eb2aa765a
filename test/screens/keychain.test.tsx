import { deleteApp, getApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';

import { devServer } from '@/dev/functions/dev-server';
import { DEV_PROJECT, LOOPBACK, PORT } from '@/dev/project';
import { createKeychainPersistence } from '@/services/keychain-persistence';

import { keychain } from '../support/devices/keychain';
import { network } from '../support/devices/network';

async function start() {
  const persistence = createKeychainPersistence();
  const auth = initializeAuth(initializeApp(DEV_PROJECT), { persistence });
  connectAuthEmulator(auth, `http://${LOOPBACK}:${PORT.auth}`, { disableWarnings: true });
  await auth.authStateReady();
  return auth;
}

async function startSignedIn() {
  const auth = await start();
  await signInWithCustomToken(auth, await devServer.auth.createCustomToken('rumi'));
  return auth;
}

const restart = () => deleteApp(getApp()).then(start);

afterEach(() => deleteApp(getApp()));

test.each(['online', 'offline'])('a sign-in survives a restart %s', async (mode) => {
  await startSignedIn();
  network.set(mode);

  const auth = await restart();

  expect(auth.currentUser?.uid).toBe('rumi');
});

test('signing out leaves nothing in the keychain', async () => {
  const auth = await startSignedIn();

  await auth.signOut();

  expect(keychain.size).toBe(0);
});
