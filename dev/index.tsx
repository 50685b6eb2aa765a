// The app's dev entry: the same app as ../index.tsx, with stand-ins handed in.
import { createApp } from '@/create-app';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createEmulatedFirebase } from './emulated-firebase';
import { withDevMenu } from './menu/with-dev-menu';
import type * as Phone from './phone';
import { SUPPORT_PHONE } from './project';
import { PlaceholderAd } from './stand-ins/ad-slot';
import { fakeBilling } from './stand-ins/billing';
import { terminalCrashReporter } from './stand-ins/crash-reporter';
import { fakeFaceCounter } from './stand-ins/face-counter';
import { createFakePush } from './stand-ins/push';
import { simulatedDrive } from './stand-ins/simulated-drive';

// Required and not imported, because each side's modules throw when loaded on the other.
/* eslint-disable @typescript-eslint/no-require-imports */
const { device }: typeof Phone =
  Platform.OS === 'web' ? require('./preview/browser') : require('./phone');

const push = createFakePush();

const App = createApp(
  {
    firebase: createEmulatedFirebase(device.emulatorHost, device.persistence),
    push,
    billing: fakeBilling,
    crashReporter: terminalCrashReporter,
    faceCounter: fakeFaceCounter,
    tracker: simulatedDrive,
    supportPhone: SUPPORT_PHONE,
  },
  { ...device.views, AdSlot: PlaceholderAd },
);

// Screenshots are drawn from an exported bundle, where `__DEV__` is false.
registerRootComponent(__DEV__ ? withDevMenu(App, push) : App);
