import { useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { setCrashContext } from '@/services/crash-context';
import { reportCrash } from '@/services/failures';

/** A link can put any text in the route, so only what looks like a ride's id is reported. */
const rideRouteSchema = z.object({ id: z.uuid() });

function useRideIdInRoute(): string | null {
  return rideRouteSchema.safeParse(useGlobalSearchParams()).data?.id ?? null;
}

export function useCrashContext(userName: string): void {
  const rideId = useRideIdInRoute();
  useEffect(() => setCrashContext({ rideId, userName }), [rideId, userName]);
}

/** Reports the error that broke a screen, once. */
export function useCrashReport(error: Error): void {
  const rideId = useRideIdInRoute();
  const report = useEffectEvent(() => reportCrash(error, { rideId }));
  useEffect(() => report(), [error]);
}
