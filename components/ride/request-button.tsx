import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { REQUEST_SEAT } from '@/domain/calls/seats';
import type { Stretch } from '@/domain/point';
import { isRefusal } from '@/domain/refusal';
import type { Ride } from '@/domain/ride';
import { useCall } from '@/hooks/use-call';
import { useRideBlocker } from '@/hooks/use-ride-blocker';

import { RideBlocker } from './ride-blocker';

type Props = { ride: Ride; stretch: Stretch; onFareRaised: () => void };

export function RequestButton({ ride, stretch: { pickup, drop }, onFareRaised }: Props): ReactNode {
  const { t } = useTranslation();
  const blocker = useRideBlocker();
  const request = useCall(REQUEST_SEAT);
  if (blocker) return <RideBlocker reason={blocker} />;

  // The seat's listener can be slower than the reply, and it is what takes this button away.
  const isAsking = request.isPending || request.isSuccess;
  const ask = (): void =>
    request.mutate(
      { rideId: ride.id, pickup, drop, fareSeen: ride.fareTotal },
      { onError: (error) => isRefusal(error, 'fare_raised') && onFareRaised() },
    );

  return (
    <>
      <ErrorBanner error={request.error} />
      <Button label={t('joining.request')} busy={isAsking} onPress={ask} />
    </>
  );
}
