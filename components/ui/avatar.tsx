import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tint } from '@/constants/palette';

import { Icon } from './icon';
import { Text } from './text';

type Props = { name: string | null; size?: number };

/** A rider's initial. Selfies are never shown to other riders. */
export function Avatar({ name, size = 40 }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      {name ? (
        <Text type="header" tone="accent" allowFontScaling={false}>
          {[...name][0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" tone="muted" size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { ...tint('accent'), alignItems: 'center', justifyContent: 'center' },
});
