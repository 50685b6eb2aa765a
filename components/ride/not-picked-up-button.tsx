import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/confirm-button';
import { MARK_SEAT } from '@/domain/calls/seats';
import type { Seat } from '@/domain/ride';
import { useCall } from '@/hooks/use-call';

export function NotPickedUpButton({
  rideId,
  riderId,
}: Pick<Seat, 'rideId' | 'riderId'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      kind="link"
      label={t('joining.notPickedUp')}
      question={{
        title: t('joining.notPickedUp'),
        message: t('joining.notPickedUpMessage'),
        confirmLabel: t('joining.notPickedUpConfirm'),
        destructive: true,
      }}
      action={useCall(MARK_SEAT)}
      input={{ rideId, riderId, status: 'no_show' }}
    />
  );
}
