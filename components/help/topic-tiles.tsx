import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/ui/boxes';
import { IconTile } from '@/components/ui/icon-tile';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';
import { STACK_ABOVE_SCALE } from '@/constants/typography';
import { HELP_TOPICS } from '@/domain/help';

const LOOK = {
  rides: { icon: 'car', tone: 'accent' },
  fares: { icon: 'wallet', tone: 'good' },
  safety: { icon: 'shield-checkmark', tone: 'info' },
  guides: { icon: 'footsteps', tone: 'waiting' },
} as const;

export function TopicTiles(): ReactNode {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().fontScale > STACK_ABOVE_SCALE;

  return (
    <Row wraps gap="wide" style={styles.grid}>
      {HELP_TOPICS.map((topic) => (
        <Tappable
          key={topic}
          onPress={() => router.navigate(`/help/${topic}`)}
          style={[styles.tile, isStacked ? styles.oneARow : styles.twoARow]}
        >
          <IconTile {...LOOK[topic]} size={44} />
          <Column gap="tight">
            <Text type="strong">{t(`help.topics.${topic}.title`)}</Text>
            <Text type="caption" tone="muted">
              {t(`help.topics.${topic}.detail`)}
            </Text>
          </Column>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    gap: SPACE.wide,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.card,
  },
  oneARow: { flexBasis: '100%' },
  twoARow: { flexBasis: '40%' },
});
