import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BAND_GRADIENT } from '@/constants/palette';

/** The glow behind the top of a page. */
export function GradientBand(): ReactNode {
  return <LinearGradient colors={BAND_GRADIENT} style={styles.band} />;
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, left: 0, right: 0, height: 360, pointerEvents: 'none' },
});
