// Runs index.tsx itself. Only the native modules under its parts are replaced.
import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { scheduleNotificationAsync } from 'expo-notifications';
import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';

import { connectToEmulators } from '@/dev/emulated-firebase';
import { db, devServer } from '@/dev/functions/dev-server';
import { lastCodeSentTo } from '@/dev/functions/sms-outbox';
import { DEV_PROJECT, LOOPBACK } from '@/dev/project';
import { createRider } from '@/dev/seed/riders';
import { bookedRide } from '@/dev/seed/rides';
import { MINUTE_MS } from '@/domain/time';
import { parts } from '@/services/parts';
import { signInWithToken, signOut } from '@/services/sign-in';
import { useSession } from '@/stores/session';

import { expectText, tap, typeInto } from '../support/gestures';
import { dhakaMoment } from '../support/moments';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn() }));
jest.mock('@infinitered/react-native-mlkit-face-detection', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
}));

async function startAs(user) {
  if (user) await signInWithToken(await devServer.auth.createCustomToken(user.id));
  else await signOut();
  useSession.setState({ userId: user?.id ?? null, locale: 'en' });

  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = DEV_PROJECT.apiKey;
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = DEV_PROJECT.projectId;
  jest.requireActual('@/index');
  connectToEmulators(parts().firebase, LOOPBACK);
});

afterAll(async () => {
  await terminate(parts().firebase.db);
  await deleteApp(parts().firebase.db.app);
});

test('a returning rider signs in and reaches Home, which has the native map and no ad', async () => {
  const { phone } = await createRider();
  await startAs(null);

  await tap('English');
  await typeInto('Mobile number', phone);
  await tap('Send code');
  await expectText('What is the code?');
  await typeInto('6-digit code', await lastCodeSentTo(db, phone));

  await expectText('Find a ride');
  expect(screen.UNSAFE_getByType('NativeMap')).toBeOnTheScreen();
  expect(screen.queryByText('Advertisement')).toBeNull();
});

test('a reminder is handed to the phone’s own scheduler, to fire with the app closed', async () => {
  const departAt = dhakaMoment(1, 8);

  await startAs((await bookedRide({ departAt })).joiner);

  await waitFor(() =>
    expect(scheduleNotificationAsync.mock.lastCall).toMatchObject([
      {
        content: { title: 'Your ride leaves in 30 minutes' },
        trigger: { type: 'date', date: departAt - 30 * MINUTE_MS },
      },
    ]),
  );
});

test('the subscription is not on sale', async () => {
  await startAs(await createRider());

  await tap('Settings', 'tab');
  await tap('Subscription');

  await expectText('Not on sale yet');
});
