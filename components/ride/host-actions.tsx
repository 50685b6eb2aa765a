import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm-button';
import { Text } from '@/components/ui/text';
import { CANCEL_RIDE, START_RIDE } from '@/domain/calls/rides';
import type { Ride } from '@/domain/ride';
import { earliestStart } from '@/domain/ride-rules/allowed';
import { useCall } from '@/hooks/use-call';
import { useNow } from '@/hooks/use-now';
import { formatMoment } from '@/utils/format';

import { EndRideButton } from './end-ride-button';

export function HostActions({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const start = useCall(START_RIDE);
  const cancel = useCall(CANCEL_RIDE);
  const openLiveTrip = (): void => router.navigate(`/ride/${ride.id}/live`);
  const openSettleUp = (): void => router.navigate(`/ride/${ride.id}/settle`);

  // The server's yes can come before the started ride does, and Live trip would send the host back.
  const hasJustStarted = start.isSuccess && ride.status === 'in_progress';
  useEffect(() => {
    if (hasJustStarted) router.navigate(`/ride/${ride.id}/live`);
  }, [hasJustStarted, ride.id]);

  if (ride.status === 'cancelled') return null;
  if (ride.status === 'completed')
    return <Button label={t('settle.title')} onPress={openSettleUp} />;
  if (ride.status === 'in_progress') {
    return (
      <SideBySide>
        <EndRideButton ride={ride} onDone={openSettleUp} />
        <Button label={t('ride.liveTrip')} onPress={openLiveTrip} />
      </SideBySide>
    );
  }

  const isEarly = now < earliestStart(ride);
  return (
    <>
      {isEarly && (
        <Text type="caption" tone="muted" centred>
          {t('hosting.startsFrom', { when: formatMoment(t, earliestStart(ride), now) })}
        </Text>
      )}
      <SideBySide>
        <ConfirmButton
          kind="destructive"
          label={t('hosting.cancel')}
          question={{
            title: t('hosting.cancelTitle'),
            message: t('hosting.cancelMessage'),
            confirmLabel: t('hosting.cancelConfirm'),
            destructive: true,
          }}
          action={cancel}
          input={{ rideId: ride.id }}
        />
        <ConfirmButton
          label={t('hosting.start')}
          disabled={isEarly}
          question={{
            title: t('hosting.startTitle'),
            message: t('hosting.startMessage'),
            confirmLabel: t('hosting.startConfirm'),
          }}
          action={start}
          input={{ rideId: ride.id }}
        />
      </SideBySide>
    </>
  );
}
