import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { tint, type Tone } from '@/constants/palette';

import { Row } from './boxes';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { label: string; tone?: Tone; icon?: IconName };

/** A fact to read. For a choice to tap, use a Chip. */
export function Badge({ label, tone = 'muted', icon }: Props): ReactNode {
  return (
    <Row gap="tight" style={[styles.badge, tint(tone)]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text type="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.gap,
    paddingVertical: 2,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
