import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorBanner } from '@/components/ui/error-banner';
import { isRefusal } from '@/domain/refusal';
import type { Journey } from '@/domain/search/journey';
import { useCreateAlert } from '@/hooks/use-alerts';
import { offerJourneyLink } from '@/utils/links';

export function NoRides({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const alert = useCreateAlert(journey);
  const seeAlerts = { label: t('alerts.see'), onPress: () => router.push('/alerts') };

  return (
    <EmptyState icon="trail-sign" title={t('find.noneTitle')} hint={t('find.noneHint')}>
      <Button
        label={t('find.offerRoute')}
        onPress={() => router.push(offerJourneyLink(journey, Date.now()))}
      />
      {alert.isSuccess ? (
        <Banner tone="good" icon="notifications" message={t('alerts.set')} action={seeAlerts} />
      ) : (
        <Button
          kind="secondary"
          icon="notifications"
          label={t('find.tellMe')}
          busy={alert.isPending}
          onPress={alert.mutate}
        />
      )}
      <ErrorBanner
        error={alert.error}
        action={isRefusal(alert.error, 'too_many_alerts') ? seeAlerts : undefined}
      />
    </EmptyState>
  );
}
