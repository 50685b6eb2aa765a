import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { COLOR, tint } from '@/constants/palette';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** `radio` for one of several, `checkbox` for any of several. Both need `chosen`. */
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
};

export function Chip({ label, onPress, icon, role, chosen }: Props): ReactNode {
  const tone = chosen ? 'accent' : 'plain';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text type="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.wide,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.raised,
  },
  chosen: { ...tint('accent'), borderColor: COLOR.accent },
  label: { flexShrink: 1 },
});
