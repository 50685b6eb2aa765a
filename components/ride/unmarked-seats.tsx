import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmButton } from '@/components/ui/confirm-button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Text } from '@/components/ui/text';
import { MARK_SEAT } from '@/domain/calls/seats';
import type { Joiner, Ride } from '@/domain/ride';
import { isUnmarked } from '@/domain/ride-rules/allowed';
import { useCall } from '@/hooks/use-call';
import { formatName } from '@/utils/format';

function UnmarkedSeat({ rideId, joiner }: { rideId: string; joiner: Joiner }): ReactNode {
  const { t } = useTranslation();
  const markAboard = useCall(MARK_SEAT);
  const markAbsent = useCall(MARK_SEAT);
  const seat = { rideId, riderId: joiner.riderId };
  const name = formatName(t, joiner.name);

  return (
    <Card tone="waiting">
      <Text type="strong">{t('hosting.isAboard', { name })}</Text>
      <ErrorBanner error={markAboard.error} />
      <SideBySide>
        <ConfirmButton
          kind="destructive"
          compact
          label={t('hosting.noShow')}
          spokenLabel={`${t('hosting.noShow')}: ${name}`}
          question={{
            title: t('hosting.noShowTitle', { name }),
            message: t('hosting.noShowMessage'),
            confirmLabel: t('hosting.noShowConfirm'),
            destructive: true,
          }}
          action={markAbsent}
          input={{ ...seat, status: 'no_show' }}
        />
        <Button
          compact
          label={t('hosting.aboard')}
          spokenLabel={`${t('hosting.aboard')}: ${name}`}
          busy={markAboard.isPending}
          onPress={() => markAboard.mutate({ ...seat, status: 'aboard' })}
        />
      </SideBySide>
    </Card>
  );
}

/** For the host: each joiner who is marked neither aboard nor absent. */
export function UnmarkedSeats({ ride }: { ride: Ride }): ReactNode {
  return ride.joiners
    .filter((joiner) => isUnmarked(ride, joiner))
    .map((joiner) => <UnmarkedSeat key={joiner.riderId} rideId={ride.id} joiner={joiner} />);
}
