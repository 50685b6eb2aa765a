import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  CREATE_TRIP_LINK,
  REVOKE_TRIP_LINKS,
  TEXT_TRIP_LINK,
  type TripLink,
} from '@/domain/calls/safety';
import type { EmergencyContact } from '@/domain/contact';
import { isRefusal } from '@/domain/refusal';
import { unreached } from '@/domain/sos';
import { callServer } from '@/services/call-server';
import { copyText } from '@/services/clipboard';
import { readStored, updateStored } from '@/services/storage';
import { openComposer } from '@/services/telephony';
import { keptTripLink, openShareSheet } from '@/services/trip-links';

import type { Mutation } from './use-call';
import { useUser } from './use-profile';

export type LinkAction = 'text' | 'share' | 'copy' | 'revoke';
type Outcome = 'texted' | 'notTexted' | 'copied' | 'revoked' | null;

/** No link exists until the rider first sends or copies one. */
export function useTripLink(
  rideId: string,
  trusted: EmergencyContact[],
): Mutation<LinkAction, Outcome> {
  const { t } = useTranslation();
  const user = useUser();
  const kept = keptTripLink(user.id);
  const messageFor = ({ url }: TripLink): string =>
    t('safetySms.tripLink', { name: user.name, url });

  async function getLink(): Promise<TripLink> {
    const earlier = await readStored(kept);
    if (earlier?.rideId === rideId) return earlier;
    const link = await callServer(CREATE_TRIP_LINK, { rideId });
    await updateStored(kept, () => ({ ...link, rideId }));
    return link;
  }

  /** Returns whoever is left to text. */
  async function textThroughServer({ token }: TripLink): Promise<{ phone: string }[]> {
    try {
      return unreached(await callServer(TEXT_TRIP_LINK, { token }));
    } catch (error) {
      if (isRefusal(error, 'unreachable')) return trusted;
      if (isRefusal(error, 'link_revoked')) await updateStored(kept, () => null);
      throw error;
    }
  }

  const actions: Record<LinkAction, () => Promise<Outcome>> = {
    async text() {
      const link = await getLink();
      const left = await textThroughServer(link);
      if (left.length === 0) return 'texted';
      await openComposer({ to: left, text: messageFor(link) });
      return 'notTexted';
    },
    async share() {
      await openShareSheet(messageFor(await getLink()));
      return null;
    },
    async copy() {
      await copyText((await getLink()).url);
      return 'copied';
    },
    async revoke() {
      // Forgotten first: if the reply is lost, a dead link must not be shared again.
      await updateStored(kept, () => null);
      await callServer(REVOKE_TRIP_LINKS, { rideId });
      return 'revoked';
    },
  };

  return useMutation({ mutationFn: (action: LinkAction) => actions[action]() });
}
