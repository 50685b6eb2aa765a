import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tint, type Tone } from '@/constants/palette';

import { Icon, type IconName } from './icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'accent', size = 38 }: Props): ReactNode {
  return (
    <View style={[styles.tile, tint(tone), { width: size, height: size, borderRadius: size / 3 }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
