import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RideDetail } from '@/components/ride/ride-detail';
import { RideHeaderActions } from '@/components/ride/ride-header-actions';
import { ErrorBanner } from '@/components/ui/error-banner';
import { LoadState } from '@/components/ui/loaded';
import { Screen, ScreenFrame } from '@/components/ui/screen';
import { stretchSchema } from '@/domain/pin';
import { isRefusal } from '@/domain/refusal';
import { useJsonParam } from '@/hooks/use-json-param';
import { useOwnSeat, useRideId } from '@/hooks/use-ride';
import { useRideView } from '@/hooks/use-ride-view';
import { findLink } from '@/utils/links';

export default function RideScreen(): ReactNode {
  const { t } = useTranslation();
  const rideId = useRideId();
  const searched = useJsonParam('stretch', stretchSchema);
  const view = useRideView(rideId, searched !== null);
  const ownSeat = useOwnSeat(rideId);
  const ride = view.data;
  const seat = ownSeat.data;

  if (isRefusal(view.error, 'ride_full', 'ride_unavailable')) {
    const search = searched ? findLink({ ...searched, window: null, womenOnly: false }) : '/find';
    return (
      <Screen title={t('ride.title')}>
        <ErrorBanner
          error={view.error}
          action={{ label: t('joining.findAnother'), onPress: () => router.replace(search) }}
        />
      </Screen>
    );
  }

  if (ride === undefined || seat === undefined) {
    return (
      <Screen title={t('ride.title')}>
        <LoadState of={ride ? ownSeat : view} />
      </Screen>
    );
  }
  return (
    <ScreenFrame title={t('ride.title')} actions={<RideHeaderActions ride={ride} seat={seat} />}>
      <RideDetail view={view} ride={ride} seat={seat} searched={searched} />
    </ScreenFrame>
  );
}
