import type { Views } from '@/components/handed-views';
import { NativeMapView } from '@/components/map/native-map-view';
import { NativeTimePicker } from '@/components/time/native-time-picker';
import { createKeychainPersistence } from '@/services/keychain-persistence';
import Constants from 'expo-constants';
import type { Persistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { LOOPBACK } from './project';

/** What differs between a phone and the browser preview. */
export type Device = {
  emulatorHost: string;
  persistence: Persistence;
  views: Omit<Views, 'AdSlot'>;
};

/** An Android emulator's name for its computer's loopback. */
const ANDROID_LOOPBACK = '10.0.2.2';

/** The Firebase emulators run on the computer that serves the bundle. */
function findEmulatorHost(): string {
  const [host] = (Constants.expoConfig?.hostUri ?? LOOPBACK).split(':');
  const isLoopback = host === LOOPBACK || host === 'localhost';
  return isLoopback && Platform.OS === 'android' ? ANDROID_LOOPBACK : host;
}

export const device: Device = {
  emulatorHost: findEmulatorHost(),
  persistence: createKeychainPersistence(),
  views: { MapView: NativeMapView, TimePicker: NativeTimePicker },
};
