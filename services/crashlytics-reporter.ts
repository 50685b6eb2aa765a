// Only the production entry imports this file, as Crashlytics throws where its native module is missing.
import { getCrashlytics, recordError, setAttribute } from '@react-native-firebase/crashlytics';

import { rideOnScreen, scrubError } from './crash-context';
import type { CrashReporter } from './crash-reporter';

export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  const tagRide = (rideId: string | null): void =>
    void setAttribute(crashlytics, 'rideId', rideId ?? '');

  // `getCrashlytics` has just installed a handler that sends an uncaught error word for word, and
  // then passes it to React Native's, which repeats it in a native crash. Ours goes in front of both.
  const sendAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    tagRide(rideOnScreen());
    sendAndCrash(scrubError(error), isFatal);
  });

  return {
    report(error, rideId) {
      tagRide(rideId);
      recordError(crashlytics, error);
    },
  };
}
