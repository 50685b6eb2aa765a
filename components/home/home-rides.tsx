import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { RideBlocker } from '@/components/ride/ride-blocker';
import { SummaryCard } from '@/components/ride/summary-card';
import { Column } from '@/components/ui/boxes';
import { LoadState } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { latestCommutes } from '@/domain/commute';
import type { RideSummary } from '@/domain/ride';
import { useRecentRides } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';
import { useRidesAhead } from '@/hooks/use-ride';
import { useRideBlocker } from '@/hooks/use-ride-blocker';
import { type QueuedRide, useRideQueue } from '@/hooks/use-ride-queue';

import { QueuedRideCard } from './queued-ride-card';

/** Posts that wait to be sent, the rides ahead, and the latest commutes to ride again. */
export function HomeRides(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const blocker = useRideBlocker();
  const ahead = useRidesAhead();
  const commutes = latestCommutes(useRecentRides());
  const posted = ahead.data ?? [];
  // A post whose reply was lost is in both lists until its retry is answered.
  const queued = useRideQueue().entries.filter(
    (entry) => !posted.some((ride) => ride.rideId === entry.rideId),
  );

  const sections: { title: string; data: (QueuedRide | RideSummary)[] }[] = [
    { title: t('home.upcoming'), data: [...queued, ...posted] },
    { title: t('home.commute'), data: commutes },
  ];
  const hint = (
    <Text tone="muted" centred>
      {t('home.noRides')}
    </Text>
  );

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(item) => item.rideId}
      stickySectionHeadersEnabled={false}
      initialNumToRender={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column>
          {blocker && <RideBlocker reason={blocker} />}
          {ahead.data && <LoadState of={ahead} />}
        </Column>
      }
      // With nothing loaded the state is tall, and must not push a waiting post out of sight.
      ListFooterComponent={ahead.data ? null : <LoadState of={ahead} />}
      ListEmptyComponent={ahead.data && !blocker ? hint : null}
      renderSectionHeader={({ section }) => (
        <Text type="label" tone="muted" role="heading">
          {section.title}
        </Text>
      )}
      renderItem={({ item }) =>
        'offer' in item ? (
          <QueuedRideCard entry={item} now={now} />
        ) : (
          <SummaryCard ride={item} now={now} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.gap },
});
