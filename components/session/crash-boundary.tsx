import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useCrashReport } from '@/hooks/use-crash-report';

/** Drawn in place of the root navigator. Retrying builds a new one, which opens on Home. */
export function CrashBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useCrashReport(error);

  return (
    <Screen title={t('common.appName')} onBack={null}>
      <EmptyState icon="construct" tone="waiting" title={t('crash.title')} hint={t('crash.hint')}>
        <Button icon="home" label={t('crash.goHome')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
