import { useQuery } from '@tanstack/react-query';

import { HOUR_MS } from '@/domain/time';
import { isClockWrong } from '@/services/clock';

/** A check can renew the token, which makes every listener reconnect. */
const TRUSTED_FOR_MS = 12 * HOUR_MS;

/** A wrong clock is checked again on each return to the app, as from the phone's settings. */
export function useIsClockWrong(): boolean {
  const { data } = useQuery({
    queryKey: ['is-clock-wrong'],
    queryFn: () => isClockWrong().catch(() => null),
    staleTime: ({ state }) => (state.data === false ? TRUSTED_FOR_MS : 0),
    meta: { keep: true },
  });
  return data === true;
}
