import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/ride/ride-badges';
import { Banner } from '@/components/ui/banner';
import type { Ride, Seat } from '@/domain/ride';
import { canSettle, sharesFare } from '@/domain/ride-rules/allowed';
import { formatName } from '@/utils/format';

import { PaymentMethods } from './payment-methods';
import { ShareHero } from './share-hero';

type Props = { ride: Ride; seat: Seat };

function NextStep({ ride, seat }: Props): ReactNode {
  const { t } = useTranslation();
  if (seat.paymentStatus === 'confirmed' || !sharesFare(seat.status)) {
    return <Banner tone="good" icon="checkmark-circle" message={t('settle.nothingToPay')} />;
  }
  if (ride.host.name === null) {
    return <Banner tone="info" icon="information-circle" message={t('settle.hostGone')} />;
  }
  if (seat.paymentStatus === 'paid') {
    return <Banner tone="info" icon="hourglass" message={t('settle.awaitingHost')} />;
  }
  if (!canSettle(ride, seat.riderId)) {
    return <Banner tone="waiting" icon="hourglass" message={t('settle.notFinal')} />;
  }
  return <PaymentMethods seat={seat} />;
}

export function JoinerSettlement({ ride, seat }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ShareHero
        amount={seat.shareAmount}
        caption={t('settle.payTo', { name: formatName(t, ride.host.name) })}
        badge={<StatusBadge status={sharesFare(seat.status) ? seat.paymentStatus : seat.status} />}
      />
      {seat.leftAtM !== null && <Banner tone="info" icon="walk" message={t('settle.leftEarly')} />}
      <NextStep ride={ride} seat={seat} />
    </>
  );
}
