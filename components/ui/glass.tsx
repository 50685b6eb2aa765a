import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { COLOR, tint } from '@/constants/palette';

/** A panel over a map or a page. Android's blur is left off, as it costs frames on a cheap phone. */
export function Glass({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View style={[styles.panel, style]} {...props}>
      <BlurView tint="dark" intensity={40} style={styles.behind}>
        <View style={styles.smoke} />
      </BlurView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: tint('accent').borderColor,
  },
  behind: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  smoke: { flex: 1, backgroundColor: COLOR.glass },
});
