export type CrashReporter = { report: (error: Error, rideId: string | null) => void };
