import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { RideBlocker } from '@/components/ride/ride-blocker';
import { SummaryCard } from '@/components/ride/summary-card';
import { Column } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { LoadState } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { latestCommutes, NEXT_RIDES_SHOWN, ridesToWatch } from '@/domain/commute';
import type { RideSummary } from '@/domain/ride';
import { useRecentRides } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';
import { useRidesAhead } from '@/hooks/use-ride';
import { useRideBlocker } from '@/hooks/use-ride-blocker';
import { type QueuedRide, useRideQueue } from '@/hooks/use-ride-queue';

import { ClockWarning } from './clock-warning';
import { QueuedRideCard } from './queued-ride-card';

/**
 * Posts that wait to be sent, the rides ahead, and the latest commutes to ride again. `children` go
 * first and scroll with them, as with large text they would leave the rides no room.
 */
export function HomeRides({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const blocker = useRideBlocker();
  const ahead = useRidesAhead();
  const commutes = latestCommutes(useRecentRides());
  const posted = ahead.data ?? [];
  // A post whose reply was lost is in both lists until its retry is answered.
  const queued = useRideQueue().entries.filter(
    (entry) => !posted.some((ride) => ride.rideId === entry.rideId),
  );

  // A repeating ride is a month of cards, which would bury everything else.
  const all = [...queued, ...posted];
  const few = [...queued.slice(0, NEXT_RIDES_SHOWN), ...ridesToWatch(posted)];
  const fold = few.length < all.length && (
    <Button
      kind="link"
      compact
      label={showsAll ? t('home.showFewer') : t('home.showAll', { rides: all.length })}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  const sections: { key: string; title: string; data: (QueuedRide | RideSummary)[] }[] = [
    { key: 'upcoming', title: t('home.upcoming'), data: showsAll ? all : few },
    { key: 'commute', title: t('home.commute'), data: commutes },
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
      // A card with a chat listens to it for as long as it is drawn.
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column>
          {children}
          <ClockWarning />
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
      renderSectionFooter={({ section }) => (section.key === 'upcoming' && fold) || null}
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
