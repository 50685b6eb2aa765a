import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { localDigits } from '@/domain/locale';
import { type OfferDraft, type OfferForm, offerFormSchema, toOfferForm } from '@/domain/offer-form';
import type { RideOffer } from '@/domain/ride-offer';
import { mayRideWomenOnly } from '@/domain/ride-rules/allowed';

import { useLocale } from './use-locale';
import { useNow } from './use-now';
import { useUser } from './use-profile';
import { useRidesAhead } from './use-ride';
import { useRideQueue } from './use-ride-queue';

export type OfferFormHandle = UseFormReturn<OfferForm, unknown, RideOffer[]>;

export function useOfferForm(draft: OfferDraft): OfferFormHandle {
  const user = useUser();
  const locale = useLocale();
  const now = useNow();
  const hosted = useRidesAhead().data?.filter((ride) => ride.role === 'host') ?? [];
  const queued = useRideQueue().entries.filter((entry) => entry.refusal === null);
  const hostedAt = [
    ...hosted.map((ride) => ride.departAt),
    ...queued.flatMap((entry) => entry.offer.departAt ?? []),
  ];

  const form = toOfferForm(draft);
  return useForm({
    resolver: zodResolver(offerFormSchema(user, hostedAt, now)),
    defaultValues: {
      ...form,
      typedFare: form.typedFare && localDigits(form.typedFare, locale),
      womenOnly: form.womenOnly && mayRideWomenOnly(user),
    },
  });
}
