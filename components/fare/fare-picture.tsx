import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Column, Row } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { COLOR } from '@/constants/palette';
import { toSharedRide } from '@/domain/fare';
import { cutSegments, type Segment } from '@/domain/fare-split';
import type { Ride } from '@/domain/ride';
import { useUser } from '@/hooks/use-profile';
import { formatDistance, formatName, formatTaka } from '@/utils/format';

/** A short segment is drawn wider than true, so that its cost fits under it. */
const MIN_SEGMENT_WIDTH = 42;
const CUT_WIDTH = 3;

/** The route as a bar cut at every stop: a lane for each rider, and under each segment its cost and how many share it. */
export function FarePicture({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const minWidth = MIN_SEGMENT_WIDTH * useWindowDimensions().fontScale;
  const segments = cutSegments(toSharedRide(ride));
  const widthOf = ({ fromM, toM }: Segment): ViewStyle => ({ flex: toM - fromM, minWidth });
  const costOf = ({ fromM, toM }: Segment): number =>
    Math.round((ride.fareTotal * (toM - fromM)) / ride.distanceM);
  const lanes = [
    {
      riderId: ride.hostId,
      name: ride.host.name,
      fromM: 0,
      toM: ride.distanceM,
      share: ride.hostShare,
    },
    ...ride.joiners,
  ];

  return (
    <Card>
      <Text type="strong">
        {t('fare.total', { amount: ride.fareTotal, distance: formatDistance(t, ride.distanceM) })}
      </Text>
      <ScrollView
        horizontal
        contentContainerStyle={[
          styles.scroller,
          { minWidth: segments.length * (minWidth + CUT_WIDTH) },
        ]}
      >
        <Column fills>
          {lanes.map(({ riderId, name, fromM, toM, share }) => {
            const isMine = riderId === user.id;
            const who = isMine ? t('common.you') : formatName(t, name);
            const distance = formatDistance(t, toM - fromM);
            const aboard = isMine ? styles.mine : styles.theirs;
            return (
              <Column
                key={riderId}
                gap="tight"
                accessible
                aria-label={t('fare.lane', { who, distance, share })}
              >
                <Row>
                  <Text tone={isMine ? 'accent' : 'plain'} style={styles.who}>
                    {who}{' '}
                    <Text type="caption" tone="muted">
                      · {distance}
                    </Text>
                  </Text>
                  <Text type="strong" tone={isMine ? 'accent' : 'plain'}>
                    {formatTaka(t, share)}
                  </Text>
                </Row>
                <Row style={styles.cut}>
                  {segments.map((segment) => (
                    <View
                      key={segment.fromM}
                      style={[
                        styles.bar,
                        widthOf(segment),
                        segment.fromM >= fromM && segment.toM <= toM && aboard,
                      ]}
                    />
                  ))}
                </Row>
              </Column>
            );
          })}
          <Row style={styles.cut}>
            {segments.map((segment) => (
              <View key={segment.fromM} style={[styles.cost, widthOf(segment)]}>
                <Text type="label" centred>
                  {t('fare.segmentCost', { amount: costOf(segment) })}
                </Text>
                <Text type="caption" tone="muted" centred>
                  {t('fare.dividedBy', { people: segment.headcount })}
                </Text>
              </View>
            ))}
          </Row>
        </Column>
      </ScrollView>
      <Text type="caption" tone="muted">
        {t('fare.explained')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  scroller: { width: '100%' },
  who: { flex: 1 },
  cut: { gap: CUT_WIDTH },
  bar: { height: 10, borderRadius: 3, backgroundColor: COLOR.raised },
  mine: { backgroundColor: COLOR.accentPale },
  theirs: { backgroundColor: COLOR.accent },
  cost: { paddingTop: 2, borderTopWidth: 2, borderColor: COLOR.outline },
});
