// The app's production entry. app.config.ts has checked the settings by the time this is bundled.
import { registerRootComponent } from 'expo';

import { NativeMapView } from '@/components/map/native-map-view';
import { NativeTimePicker } from '@/components/time/native-time-picker';
import { createCrashlyticsReporter } from '@/services/crashlytics-reporter';
import { createFirebase } from '@/services/firebase';
import { createKeychainPersistence } from '@/services/keychain-persistence';
import { createLocalPush } from '@/services/local-push';
import { locationTracker } from '@/services/location-tracker';
import { mlkitFaceCounter } from '@/services/mlkit-face-counter';

import { createApp } from './create-app';

const project = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

registerRootComponent(
  createApp(
    {
      firebase: createFirebase(project, createKeychainPersistence()),
      push: createLocalPush(),
      billing: null,
      crashReporter: createCrashlyticsReporter(),
      faceCounter: mlkitFaceCounter,
      tracker: locationTracker,
      supportPhone: String(process.env.EXPO_PUBLIC_SUPPORT_PHONE),
    },
    { MapView: NativeMapView, TimePicker: NativeTimePicker, AdSlot: () => null },
  ),
);
