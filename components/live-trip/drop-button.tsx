import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/confirm-button';
import { DROP_SEAT } from '@/domain/calls/seats';
import { useGetOff } from '@/hooks/use-live-trip';

export function DropButton({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  const drop = useGetOff(DROP_SEAT);
  return (
    <ConfirmButton
      label={t('liveTrip.dropped')}
      question={{
        title: t('liveTrip.dropTitle'),
        message: t('liveTrip.dropMessage'),
        confirmLabel: t('liveTrip.dropConfirm'),
      }}
      action={drop}
      input={rideId}
    />
  );
}
