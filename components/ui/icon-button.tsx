import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH } from '@/constants/layout';
import { COLOR, type Tone } from '@/constants/palette';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Marks something unread. The label must say so too. */
  hasDot?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone, hasDot, disabled }: Props): ReactNode {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.disc}>
      <Icon name={icon} tone={tone} />
      {hasDot && <View style={styles.dot} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH / 2,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.glass,
  },
  dot: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: COLOR.waiting,
  },
});
