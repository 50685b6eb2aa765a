import { useIsMutating, useQuery } from '@tanstack/react-query';

import { isSameMessage, type KnownSos, type RaisedSos, withSos } from '@/domain/raised-sos';
import { isRefusal } from '@/domain/refusal';
import { SECOND_MS } from '@/domain/time';
import { reportFailure } from '@/services/failures';
import { latestSos, recordSos, sosOutbox } from '@/services/sos';

import { useIsOnline } from './use-is-online';
import { useUser } from './use-profile';
import { useRemembered } from './use-remembered';

const RETRY_MS = 15 * SECOND_MS;

/** Starts the key of every mutation that is itself delivering an SOS. */
export const SOS_KEY = 'sos';

type SosOutbox = {
  waiting: RaisedSos[];
  latest: KnownSos | null;
  readLatest: () => Promise<KnownSos | null>;
  /** Writes an SOS, or a change to one, on the phone. */
  keep: (sos: RaisedSos) => Promise<void>;
  deliver: (sos: RaisedSos) => Promise<void>;
};

export function useSosOutbox(): SosOutbox {
  const user = useUser();
  const waiting = useRemembered(sosOutbox(user.id));
  const latest = useRemembered(latestSos(user.id));

  async function keep(sos: RaisedSos): Promise<void> {
    await Promise.all([
      latest.update((known) => ({ ...sos, event: known?.id === sos.id ? known.event : null })),
      waiting.update((all) => withSos(all, sos)),
    ]);
  }

  function forget(sos: RaisedSos): Promise<void> {
    return waiting.update((all) => all.filter((other) => !isSameMessage(other, sos)));
  }

  async function deliver(sos: RaisedSos): Promise<void> {
    try {
      const event = await recordSos(sos);
      // An earlier try is still waiting for the gateway, so the next one fetches the results.
      if (event.smsStatus === null) return;
      await latest.update((known) =>
        known && isSameMessage(known, sos) ? { ...known, event } : known,
      );
      await forget(sos);
    } catch (error) {
      if (isRefusal(error, 'sos_closed', 'ride_unavailable', 'bad_request')) await forget(sos);
      throw error;
    }
  }

  return { waiting: waiting.value, latest: latest.value, readLatest: latest.read, keep, deliver };
}

/** Keeps trying whatever the server has not answered, from any screen and across restarts. */
export function useSosDelivery(): void {
  const { waiting, deliver } = useSosOutbox();
  const isOnline = useIsOnline();
  const isBeingSent = useIsMutating({ mutationKey: [SOS_KEY] }) > 0;

  useQuery({
    queryKey: ['sos-delivery'],
    enabled: waiting.length > 0 && isOnline && !isBeingSent,
    refetchInterval: RETRY_MS,
    refetchIntervalInBackground: true,
    queryFn: async () => {
      for (const sos of waiting) await deliver(sos).catch(reportFailure);
      return null;
    },
  });
}
