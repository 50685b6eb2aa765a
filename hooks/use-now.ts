import { useEffect, useState } from 'react';

import { type Instant, SECOND_MS } from '@/domain/time';
import { watchForeground } from '@/services/connection';

/** The time, refreshed on a beat and on returning from the background, where timers stop. */
export function useNow(everyMs = 30 * SECOND_MS): Instant {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const refresh = (): void => setNow(Date.now());
    const timer = setInterval(refresh, everyMs);
    const stopWatching = watchForeground(refresh);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [everyMs]);

  return now;
}
