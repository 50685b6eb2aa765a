// The production persistence under Firebase's React Native build, which the other tests leave out.
import { deleteApp, getApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';

import { devServer } from '@/dev/functions/dev-server';
import { DEV_PROJECT, LOOPBACK, PORT } from '@/dev/project';
import { createKeychainPersistence } from '@/services/keychain-persistence';

import { network } from '../support/devices/network';

const mockKeychain = new Map();

jest.mock('firebase/auth', () => {
  const manifest = require.resolve('@firebase/auth/package.json');
  const build = jest.requireActual(manifest)['react-native'];
  return jest.requireActual(manifest.replace('package.json', build));
});

jest.mock('expo-secure-store', () => {
  const secureStore = jest.requireActual('expo-secure-store');
  return {
    async setItemAsync(key, value) {
      // With no phone under it, the library only checks the key and the value.
      await secureStore.setItemAsync(key, value);
      mockKeychain.set(key, value);
    },
    getItemAsync: async (key) => mockKeychain.get(key) ?? null,
    deleteItemAsync: async (key) => void mockKeychain.delete(key),
  };
});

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

afterEach(async () => {
  await deleteApp(getApp());
  mockKeychain.clear();
});

test.each(['online', 'offline'])('a sign-in survives a restart %s', async (mode) => {
  await startSignedIn();
  network.set(mode);

  const auth = await restart();

  expect(auth.currentUser?.uid).toBe('rumi');
});

test('signing out leaves nothing in the keychain', async () => {
  const auth = await startSignedIn();

  await auth.signOut();

  expect(mockKeychain.size).toBe(0);
});
