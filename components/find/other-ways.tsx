import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { isRefusal } from '@/domain/refusal';
import type { Journey } from '@/domain/search/journey';
import { useJourneyAlert } from '@/hooks/use-alerts';
import { offerJourneyLink } from '@/utils/links';

/** What a searcher can do when no ride suits: offer the route, or wait for one. */
export function OtherWays({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const { isSet, create } = useJourneyAlert(journey);
  const seeAlerts = { label: t('alerts.see'), onPress: () => router.navigate('/alerts') };

  return (
    <>
      <Button
        label={t('find.offerRoute')}
        onPress={() => router.navigate(offerJourneyLink(journey, Date.now()))}
      />
      {isSet ? (
        <Banner tone="good" icon="notifications" message={t('alerts.set')} action={seeAlerts} />
      ) : (
        <Button
          kind="secondary"
          icon="notifications"
          label={t('find.tellMe')}
          busy={create.isPending}
          onPress={create.mutate}
        />
      )}
      <ErrorBanner
        error={create.error}
        action={isRefusal(create.error, 'too_many_alerts') ? seeAlerts : undefined}
      />
    </>
  );
}
