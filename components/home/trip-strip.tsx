import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { wasRidden } from '@/domain/commute';
import { useRidesAhead } from '@/hooks/use-ride';
import { useRideJustLeft } from '@/hooks/use-ride-just-left';

/** One tap back to the ride under way, or to one that has just ended and still has SOS. */
export function TripStrip(): ReactNode {
  const { t } = useTranslation();
  const underWay = useRidesAhead().data?.find((ride) => ride.phase === 'travelling');
  const justLeft = useRideJustLeft();

  if (underWay) {
    return (
      <ListRow
        icon="navigate"
        tone="good"
        title={t('home.backToTrip')}
        detail={underWay.pins[underWay.pins.length - 1].label}
        onPress={() => router.navigate(`/ride/${underWay.rideId}/live`)}
      />
    );
  }
  if (!justLeft) return null;

  const { rideId, rideStatus, seatStatus } = justLeft;
  const status = rideStatus === 'cancelled' ? rideStatus : (seatStatus ?? rideStatus);
  return (
    <ListRow
      icon="flag"
      title={t('home.lastRide')}
      detail={wasRidden(justLeft) ? t('home.lastRideHint') : t(`statuses.${status}`)}
      onPress={() => router.navigate(`/ride/${rideId}${wasRidden(justLeft) ? '/settle' : ''}`)}
    />
  );
}
