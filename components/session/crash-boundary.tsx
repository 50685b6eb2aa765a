import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Screen } from '@/components/ui/screen';
import { useCrashReport } from '@/hooks/use-crash-report';
import { useEmergencyCall } from '@/hooks/use-sos';

/**
 * Drawn in place of the root navigator. Retrying builds a new one, which opens on Home.
 * The broken screen may be the one with SOS on it, so 999 is offered here.
 */
export function CrashBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const call = useEmergencyCall();
  useCrashReport(error);

  return (
    <Screen title={t('common.appName')} onBack={null}>
      <EmptyState icon="construct" tone="waiting" title={t('crash.title')} hint={t('crash.hint')}>
        <Button icon="home" label={t('crash.goHome')} onPress={retry} />
        <Button kind="secondary" icon="call" label={t('sos.call')} onPress={call.mutate} />
        <ErrorBanner error={call.error} />
      </EmptyState>
    </Screen>
  );
}
