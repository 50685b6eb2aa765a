import { onlineManager, useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  ANSWER_WAIT_MS,
  bestFix,
  hasReachedAll,
  isRepeat,
  isSameMessage,
  type KnownSos,
  type RaisedSos,
  type SosStage,
  sosStage,
} from '@/domain/raised-sos';
import { EMERGENCY_NUMBER, unreached } from '@/domain/sos';
import { sosText } from '@/domain/sos-text';
import { reportFailure } from '@/services/failures';
import { untilInFront } from '@/services/foreground';
import { newId } from '@/services/ids';
import { parts } from '@/services/parts';
import { dial, openComposer } from '@/services/telephony';
import { within } from '@/utils/within';

import type { Mutation } from './use-call';
import { useContacts } from './use-contacts';
import { useUser } from './use-profile';
import { SOS_KEY, useSosOutbox } from './use-sos-outbox';

const RAISING = { mutationKey: [SOS_KEY, 'raise'] };

/** Opens the composer with the SOS, or with "I'm safe", for whoever the server may not have reached. */
function useComposer(): (sos: KnownSos) => Promise<void> {
  const { t } = useTranslation();
  const user = useUser();
  const contacts = useContacts().data ?? [];

  return (sos) => {
    const results = sos.event?.contacts;
    if (sos.isSafe) {
      return openComposer({
        to: results ?? contacts,
        text: t('safetySms.safe', { name: user.name }),
      });
    }
    const text = sosText(t, user, { fix: bestFix(sos), at: sos.createdAt });
    return openComposer({ to: results ? unreached(results) : contacts, text });
  };
}

/** Sends through the server, and falls back on the composer unless every contact was reached in time. */
function useSend(): (sos: RaisedSos) => Promise<void> {
  const { keep, deliver, readLatest } = useSosOutbox();
  const compose = useComposer();

  // The rider may be calling 999. From behind the dialler, old Androids would cover it and new ones open nothing.
  async function fallBack(sos: RaisedSos): Promise<void> {
    await untilInFront();
    const known = await readLatest();
    if (known && isSameMessage(known, sos) && !hasReachedAll(known)) await compose(known);
  }

  return async (sos) => {
    await keep(sos);
    if (onlineManager.isOnline()) await within(ANSWER_WAIT_MS, deliver(sos));
    fallBack(sos).catch(reportFailure);
  };
}

export function useSos(rideId: string): { sos: KnownSos | null; stage: SosStage } {
  const { latest } = useSosOutbox();
  const isSending = useIsMutating({ mutationKey: [SOS_KEY] }) > 0;
  const sos = latest?.rideId === rideId ? latest : null;
  return { sos, stage: sosStage(sos, isSending) };
}

/** The work outlives the button that starts it, so a change of screen does not stop an SOS. */
export function useRaiseSos(rideId: string): () => void {
  const queryClient = useQueryClient();
  const { sos: earlier } = useSos(rideId);
  const { keep } = useSosOutbox();
  const send = useSend();

  const { mutate } = useMutation({
    ...RAISING,
    mutationFn: async (sos: RaisedSos) => {
      // Kept before the fix comes, in case the phone is switched off meanwhile.
      const [fix] = await Promise.all([parts().tracker.locate(), keep(sos)]);
      await send({ ...sos, fix });
    },
  });

  return () => {
    const now = Date.now();
    if (queryClient.isMutating(RAISING) > 0 || isRepeat(earlier, now)) return;
    mutate({ id: newId(), rideId, createdAt: now, fix: null, isSafe: false });
  };
}

export function useMarkSafe(): Mutation<KnownSos> {
  const send = useSend();
  return useMutation({
    mutationKey: [SOS_KEY, 'safe'],
    mutationFn: ({ event, ...sos }: KnownSos) => send({ ...sos, isSafe: true }),
  });
}

export function useTextFromPhone(): Mutation<KnownSos> {
  return useMutation({ mutationFn: useComposer() });
}

export function useEmergencyCall(): Mutation {
  return useMutation({ mutationFn: () => dial(EMERGENCY_NUMBER) });
}
