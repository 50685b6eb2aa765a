/** Only `services/failures.ts` calls it, with an error that holds no personal data. */
export type CrashReporter = { report: (error: Error, rideId: string | null) => void };
