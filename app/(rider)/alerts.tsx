import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JourneyCard } from '@/components/find/journey-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorBanner } from '@/components/ui/error-banner';
import { IconButton } from '@/components/ui/icon-button';
import { LoadState } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAlerts, useRemoveAlert } from '@/hooks/use-alerts';

export default function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const alerts = useAlerts();
  const remove = useRemoveAlert();

  return (
    <Screen title={t('alerts.title')} footer={remove.error && <ErrorBanner error={remove.error} />}>
      <Text tone="muted">{t('alerts.intro')}</Text>
      <LoadState of={alerts} />
      {alerts.data?.length === 0 && (
        <EmptyState icon="notifications" title={t('alerts.noneTitle')} hint={t('alerts.noneHint')}>
          <Button label={t('find.title')} onPress={() => router.navigate('/find')} />
        </EmptyState>
      )}
      {alerts.data?.map(({ id, journey }) => (
        <JourneyCard
          key={id}
          journey={journey}
          action={
            <IconButton
              icon="trash"
              tone="bad"
              label={t('alerts.remove')}
              disabled={remove.isPending}
              onPress={() => remove.mutate(id)}
            />
          }
        />
      ))}
    </Screen>
  );
}
