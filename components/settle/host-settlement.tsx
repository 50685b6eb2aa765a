import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { LoadState } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { sum } from '@/domain/fare-split';
import type { Ride } from '@/domain/ride';
import { sharesFare } from '@/domain/ride-rules/allowed';
import { useSeats } from '@/hooks/use-ride';

import { PayerCard } from './payer-card';
import { ShareHero } from './share-hero';
import { WalletPrompt } from './wallet-prompt';

export function HostSettlement({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const seats = useSeats(ride.id);
  const payers = seats.data?.filter((seat) => sharesFare(seat.status)) ?? [];
  const owing = payers.filter(
    (seat) => seat.paymentStatus !== 'confirmed' && seat.rider.name !== null,
  );
  const amount = sum(owing.map((seat) => seat.shareAmount));

  return (
    <>
      <ShareHero
        amount={ride.hostShare}
        caption={t('settle.ofFare', { amount: ride.fareTotal })}
        badge={amount > 0 && <Badge tone="waiting" label={t('settle.toCollect', { amount })} />}
      />
      {ride.joiners.length > 0 && (
        <Section title={t('settle.joiners')}>
          <LoadState of={seats} />
          {payers.map((seat) => (
            <PayerCard key={seat.riderId} seat={seat} />
          ))}
          {ride.cashOnly && amount > 0 && <WalletPrompt />}
        </Section>
      )}
    </>
  );
}
