import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH, RADIUS, SPACE } from '@/constants/layout';
import { COLOR, tint } from '@/constants/palette';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const INK = {
  primary: COLOR.onAccentPale,
  secondary: COLOR.accentPale,
  destructive: COLOR.bad,
  link: COLOR.accentPale,
  sos: COLOR.onSos,
};

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INK;
  icon?: IconName;
  /** What a screen reader says, where the label alone does not say whom or what it acts on. */
  spokenLabel?: string;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
};

export function Button(props: Props): ReactNode {
  const { label, onPress, kind = 'primary', icon, spokenLabel, compact, busy, disabled } = props;
  const color = INK[kind];

  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], (compact || kind === 'link') && styles.compact]}
    >
      {busy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text type={compact ? 'label' : 'button'} centred style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.wide,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH, borderRadius: RADIUS.row },
  label: { flexShrink: 1 },
  primary: { backgroundColor: COLOR.accentPale },
  secondary: { ...tint('accent'), backgroundColor: 'transparent' },
  destructive: tint('bad'),
  link: {},
  sos: { backgroundColor: COLOR.sos },
});
