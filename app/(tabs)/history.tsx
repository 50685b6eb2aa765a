import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from '@/components/history/balance-card';
import { SummaryCard } from '@/components/ride/summary-card';
import { Column, Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadState } from '@/components/ui/loaded';
import { pagedList } from '@/components/ui/paged-list';
import { ListScreen } from '@/components/ui/screen';
import { type HistoryFilter, useHistory } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';

const FILTERS: HistoryFilter[] = ['all', 'owes', 'owed'];

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const rides = useHistory(filter);

  const header = (
    <Column gap="wide">
      <BalanceCard />
      <Row wraps>
        {FILTERS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`history.filters.${name}`)}
            chosen={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </Row>
      <LoadState of={rides} />
    </Column>
  );
  const empty =
    filter === 'all' ? (
      <EmptyState icon="time" title={t('history.noneTitle')} hint={t('history.noneHint')}>
        <Button label={t('find.title')} onPress={() => router.navigate('/find')} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="checkmark-done"
        tone="good"
        title={t('history.settledTitle')}
        hint={t('history.settledHint')}
      />
    );

  return (
    <ListScreen
      isTab
      title={t('common.tabs.history')}
      list={{
        ...pagedList(rides),
        keyExtractor: (ride) => ride.rideId,
        renderItem: ({ item }) => <SummaryCard ride={item} now={now} />,
        ListHeaderComponent: header,
        ListEmptyComponent: rides.data && empty,
      }}
    />
  );
}
