import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { KnownSos } from '@/domain/raised-sos';
import { useMarkSafe } from '@/hooks/use-sos';

/** It asks first, so that a stray touch cannot call off the help. */
export function SafeButton({ sos }: { sos: KnownSos }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const markSafe = useMarkSafe();
  const close = (): void => setAsking(false);

  return (
    <>
      {!sos.isSafe && (
        <Button
          kind="secondary"
          icon="shield-checkmark"
          label={t('sos.safe')}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t('sos.safeTitle')}
          message={t('sos.safeMessage')}
          confirmLabel={t('sos.safeConfirm')}
          progress={markSafe}
          onConfirm={() => markSafe.mutate(sos, { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}
