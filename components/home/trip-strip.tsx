import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { wasRidden } from '@/domain/commute';
import { AFTER_RIDE_MS } from '@/domain/schedule';
import { useRecentRides } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';
import { useRidesAhead } from '@/hooks/use-ride';

/** One tap back to the ride under way, or to one that has just ended and still has SOS. */
export function TripStrip(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const underWay = useRidesAhead().data?.find((ride) => ride.phase === 'travelling');
  const justLeft = useRecentRides().find(
    (ride) => wasRidden(ride) && now - (ride.endedAt ?? now) <= AFTER_RIDE_MS,
  );

  if (underWay) {
    return (
      <ListRow
        icon="navigate"
        tone="good"
        title={t('home.backToTrip')}
        detail={underWay.pins[underWay.pins.length - 1].label}
        onPress={() => router.push(`/ride/${underWay.rideId}/live`)}
      />
    );
  }
  return (
    justLeft && (
      <ListRow
        icon="flag"
        title={t('home.lastRide')}
        detail={t('home.lastRideHint')}
        onPress={() => router.push(`/ride/${justLeft.rideId}/settle`)}
      />
    )
  );
}
