import type { CrashReporter } from '@/services/crash-reporter';

export const terminalCrashReporter: CrashReporter = {
  report: (error, rideId) => console.log(`Crash report (ride: ${rideId ?? 'none'})`, error),
};
