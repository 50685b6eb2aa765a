// Only the production entry imports this file, as Crashlytics throws where its native module is missing.
import { getCrashlytics, recordError, setAttribute } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './crash-reporter';

export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  return {
    report(error, rideId) {
      void setAttribute(crashlytics, 'rideId', rideId ?? '');
      recordError(crashlytics, error);
    },
  };
}
