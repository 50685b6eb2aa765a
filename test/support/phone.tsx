// One phone running the whole app against the emulators.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import { View } from 'react-native';

import { NativeTimePicker } from '@/components/time/native-time-picker';
import { createApp } from '@/create-app';
import { createEmulatedFirebase } from '@/dev/emulated-firebase';
import { devServer } from '@/dev/functions/dev-server';
import { LOOPBACK, SUPPORT_PHONE } from '@/dev/project';
import { PlaceholderAd } from '@/dev/stand-ins/ad-slot';
import { fakeBilling } from '@/dev/stand-ins/billing';
import { useStandInChoices } from '@/dev/stand-ins/choices';
import { fakeFaceCounter } from '@/dev/stand-ins/face-counter';
import { createFakePush } from '@/dev/stand-ins/push';
import { locationTracker } from '@/services/location-tracker';
import { useSession } from '@/stores/session';

import { silentCrashReporter } from './crash-reporter';
import { network } from './devices/network';

/** The phone's copy is written at most once a second. */
const PHONE_COPY_DELAY_MS = 1200;

const VIEWS = {
  MapView: (props) => <View testID="map" {...props} />,
  TimePicker: NativeTimePicker,
  AdSlot: PlaceholderAd,
};

/** The parts that the running app was handed. */
export const phone = { parts: null };

/** Cuts or restores both of the phone's channels: calls, and Firestore's listeners. */
export async function setNetwork(mode) {
  act(() => network.set(mode));
  await (mode === 'online' ? enableNetwork : disableNetwork)(phone.parts.firebase.db);
}

async function boot(userId, parts, networkMode = 'online') {
  network.set('online');
  const firebase = createEmulatedFirebase(LOOPBACK, inMemoryPersistence);
  if (userId) {
    await signInWithCustomToken(firebase.auth, await devServer.auth.createCustomToken(userId));
  } else {
    // In-memory persistence outlives the app, and would bring back the last test's user.
    await firebase.auth.signOut();
  }
  phone.parts = { ...parts, firebase };
  if (networkMode !== 'online') await setNetwork(networkMode);

  const App = createApp(phone.parts, VIEWS);
  render(<App />);
}

/** Ends the app's process: everything but the phone's storage is forgotten. */
async function kill() {
  cleanup();
  const { db } = phone.parts.firebase;
  await terminate(db);
  await deleteApp(db.app);

  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useSession.setState(useSession.getInitialState(), true);
  await AsyncStorage.multiSet(kept);
}

/** Starts the app, signed in as `user` or signed out. `parts` replace the usual stand-ins. */
export async function launchApp(user = null, parts = {}) {
  useSession.setState({ userId: user?.id ?? null, locale: user?.locale ?? 'en' });
  await boot(user?.id, {
    push: createFakePush(),
    billing: fakeBilling,
    crashReporter: silentCrashReporter,
    faceCounter: fakeFaceCounter,
    tracker: locationTracker,
    supportPhone: SUPPORT_PHONE,
    ...parts,
  });
}

export async function goTo(href) {
  await screen.findAllByRole('tab');
  if (href) act(() => router.navigate(href));
}

/** Starts the app as someone who has finished signing up, and goes from Home to `href`. */
export async function openApp(user, href = null, parts = {}) {
  await launchApp(user, parts);
  await goTo(href);
}

export async function restartApp(networkMode = 'online') {
  const userId = phone.parts.firebase.auth.currentUser?.uid;
  await new Promise((resolve) => setTimeout(resolve, PHONE_COPY_DELAY_MS));
  await kill();
  await boot(userId, phone.parts, networkMode);
}

/** Starts the app again on the same phone, online, with someone else signed in. */
export async function switchAccount(user) {
  await kill();
  await boot(user.id, phone.parts);
}

afterEach(async () => {
  if (phone.parts) await kill();
  phone.parts = null;
});

beforeEach(async () => {
  await AsyncStorage.clear();
  useStandInChoices.setState(useStandInChoices.getInitialState());
});
