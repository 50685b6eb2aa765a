import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { wasRidden } from '@/domain/commute';
import { isTripOver } from '@/domain/trip-share';
import { useRecentRides } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';
import { useRidesAhead } from '@/hooks/use-ride';

/** One tap back to the ride under way, or to one that has just ended and still has SOS. */
export function TripStrip(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const underWay = useRidesAhead().data?.find((ride) => ride.phase === 'travelling');
  // A joiner whom the host marks as a no-show may be in the vehicle all the same.
  const justLeft = useRecentRides()
    .filter((ride) => wasRidden(ride) || ride.seatStatus === 'no_show')
    .find((ride) => !isTripOver(ride, now));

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
  return (
    justLeft && (
      <ListRow
        icon="flag"
        title={t('home.lastRide')}
        detail={t('home.lastRideHint')}
        onPress={() => router.navigate(`/ride/${justLeft.rideId}/settle`)}
      />
    )
  );
}
