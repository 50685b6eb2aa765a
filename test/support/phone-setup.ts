// Replaces the native modules that a phone has and Node lacks. The app's own code is all real.
import './devices/network';
import './devices/location';
import './devices/camera';
import './devices/keychain';
import './devices/telephony';
import './devices/time-picker';
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

// Reanimated's stock mock leaves this hook out.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

// `require.context` is Metro's. Expo Router's own stand-in reads the same folder.
jest.mock('@/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

// The first call to an emulated function has to start its process.
configure({ asyncUtilTimeout: 20_000 });

// Listeners update the screen whenever the server answers, which no `act` can wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
