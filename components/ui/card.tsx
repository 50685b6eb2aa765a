import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { COLOR, HERO_GRADIENT, tint, type Tone } from '@/constants/palette';

export function Card({ tone, style, ...props }: ViewProps & { tone?: Tone }): ReactNode {
  return <View style={[styles.card, tone && tint(tone), style]} {...props} />;
}

/** The gradient card that carries a screen's one big fact. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <LinearGradient
      colors={HERO_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, styles.hero]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.wide,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.card,
  },
  hero: { gap: SPACE.tight, padding: SPACE.section, borderColor: tint('accent').borderColor },
});
