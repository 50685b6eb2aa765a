import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { KnownSos } from '@/domain/raised-sos';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMarkSafe } from '@/hooks/use-sos';

/**
 * It asks first, so that a stray touch cannot call off the help. It asks in place, because a sheet
 * would hide "Call 999", and on iOS a composer that opens over a sheet closes with it.
 */
export function SafeButton({ sos }: { sos: KnownSos }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const markSafe = useMarkSafe();
  useAnnouncement(isAsking ? t('sos.safeQuestion') : null);

  if (!isAsking) {
    return (
      <Button
        kind="secondary"
        icon="shield-checkmark"
        label={t('sos.safe')}
        onPress={() => setAsking(true)}
      />
    );
  }
  return (
    <>
      <Text type="strong" aria-live="polite" centred>
        {t('sos.safeQuestion')}
      </Text>
      <Button label={t('sos.safeConfirm')} onPress={() => markSafe.mutate(sos)} />
      <Button kind="link" label={t('common.notNow')} onPress={() => setAsking(false)} />
    </>
  );
}
