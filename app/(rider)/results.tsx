import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JourneyCard } from '@/components/find/journey-card';
import { OtherWays } from '@/components/find/other-ways';
import { ResultCard } from '@/components/find/result-card';
import { Column } from '@/components/ui/boxes';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { LoadState } from '@/components/ui/loaded';
import { ListScreen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { type Journey, journeySchema } from '@/domain/search/journey';
import { useJsonParam } from '@/hooks/use-json-param';
import { useNow } from '@/hooks/use-now';
import { useSearch } from '@/hooks/use-search';
import { findLink, joinLink } from '@/utils/links';

function Results({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const results = useSearch(journey);
  const hasPassed = journey.window !== null && journey.window.to <= now;
  const change = (
    <IconButton
      icon="pencil"
      label={t('find.change')}
      onPress={() => router.dismissTo(findLink(journey))}
    />
  );

  return (
    <ListScreen
      title={t('find.resultsTitle')}
      actions={<IconButton icon="refresh" label={t('find.refresh')} onPress={results.retry} />}
      list={{
        data: results.data,
        keyExtractor: (result) => result.rideId,
        renderItem: ({ item }) => (
          <ResultCard
            result={item}
            now={now}
            onPress={() => router.navigate(joinLink(item.rideId, journey))}
          />
        ),
        ListHeaderComponent: (
          <Column>
            <JourneyCard journey={journey} action={change} />
            <LoadState of={results} />
          </Column>
        ),
        ListEmptyComponent: results.data && (
          <EmptyState
            icon="trail-sign"
            title={t('find.noneTitle')}
            hint={hasPassed ? t('refusals.window_passed') : t('find.noneHint')}
          >
            <OtherWays journey={journey} />
          </EmptyState>
        ),
        ListFooterComponent: results.data?.length ? (
          <Section title={t('find.noneSuits')}>
            <OtherWays journey={journey} />
          </Section>
        ) : null,
      }}
    />
  );
}

export default function ResultsScreen(): ReactNode {
  const journey = useJsonParam('journey', journeySchema);
  return journey ? <Results journey={journey} /> : <Redirect href="/find" />;
}
