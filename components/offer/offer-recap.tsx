import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { estimateFare, typedFareSchema } from '@/domain/fare';
import { routeLengthM } from '@/domain/route';
import type { OfferFormHandle } from '@/hooks/use-offer-form';

/** On a small screen these choices are below the fold, and nobody should post a fare unseen. */
export function OfferRecap({ control }: Pick<OfferFormHandle, 'control'>): ReactNode {
  const { t } = useTranslation();
  const [from, vias, to, vehicleType, seatsTotal, typedFare] = useWatch({
    control,
    name: ['from', 'vias', 'to', 'vehicleType', 'seatsTotal', 'typedFare'],
  });
  if (!from || !to) return null;

  const amount =
    typedFare === null
      ? estimateFare(routeLengthM([from, ...vias, to]))
      : typedFareSchema.safeParse(typedFare).data;
  const facts = [t(`vehicles.${vehicleType}`), t('units.seats', { count: seatsTotal })];
  if (amount !== undefined) facts.push(t('offer.inAll', { amount }));

  return (
    <Text type="label" tone="accent" centred>
      {facts.join(' · ')}
    </Text>
  );
}
