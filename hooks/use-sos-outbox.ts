import { useIsMutating, useQuery } from '@tanstack/react-query';

import { type KnownSos, type RaisedSos, withSos } from '@/domain/raised-sos';
import { isRefusal } from '@/domain/refusal';
import type { SosEvent } from '@/domain/sos';
import { SECOND_MS } from '@/domain/time';
import { reportFailure } from '@/services/failures';
import { latestSos, recordSos, sosOutbox } from '@/services/sos';

import { useIsOnline } from './use-is-online';
import { useUser } from './use-profile';
import { useStored } from './use-stored';

const RETRY_MS = 15 * SECOND_MS;

/** Starts the key of every mutation that is itself delivering an SOS. */
export const SOS_KEY = 'sos';

type SosOutbox = {
  waiting: RaisedSos[];
  latest: KnownSos | null;
  /** Writes an SOS, or a change to one, on the phone. */
  keep: (sos: RaisedSos) => Promise<void>;
  deliver: (sos: RaisedSos) => Promise<SosEvent>;
};

export function useSosOutbox(): SosOutbox {
  const user = useUser();
  const [waiting, updateWaiting] = useStored(sosOutbox(user.id));
  const [latest, updateLatest] = useStored(latestSos(user.id));

  async function keep(sos: RaisedSos): Promise<void> {
    // A phone whose storage is full must still send the SOS.
    await Promise.all([
      updateLatest((known) => ({ ...sos, event: known?.id === sos.id ? known.event : null })),
      updateWaiting((all) => withSos(all, sos)),
    ]).catch(reportFailure);
  }

  /** If the rider said "I'm safe" while the SOS was on its way, that is still to be delivered. */
  function forget(sos: RaisedSos): Promise<void> {
    return updateWaiting((all) =>
      all.filter(({ id, isSafe }) => id !== sos.id || isSafe !== sos.isSafe),
    );
  }

  async function keepAnswer(sos: RaisedSos, event: SosEvent): Promise<void> {
    await updateLatest((known) => (known?.id === sos.id ? { ...known, event } : known));
    if (event.smsStatus !== null) await forget(sos);
  }

  async function deliver(sos: RaisedSos): Promise<SosEvent> {
    try {
      const event = await recordSos(sos);
      await keepAnswer(sos, event).catch(reportFailure);
      return event;
    } catch (error) {
      if (isRefusal(error, 'sos_closed', 'ride_unavailable', 'bad_request')) await forget(sos);
      throw error;
    }
  }

  return { waiting, latest, keep, deliver };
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
