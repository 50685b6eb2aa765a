import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Glass } from '@/components/ui/glass';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { bottomRest, SPACE, TAB_BAR_HEIGHT } from '@/constants/layout';
import { COLOR } from '@/constants/palette';

const MARKER_WIDTH = 32;
/** Four labels share the narrowest screen, so they scale less than other text. */
const LABEL_SCALE_LIMIT = 1.2;

export const TABS = {
  index: { icon: 'home', label: 'common.tabs.home' },
  history: { icon: 'time', label: 'common.tabs.history' },
  help: { icon: 'help-circle', label: 'common.tabs.help' },
  settings: { icon: 'settings', label: 'common.tabs.settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabWidth = (useWindowDimensions().width - 2 * SPACE.gutter) / state.routes.length;
  const markerX = (state.index + 0.5) * tabWidth - MARKER_WIDTH / 2;
  // Reanimated skips the spring when the system asks for reduced motion.
  const marker = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(markerX) }] }));

  return (
    <Glass role="tablist" style={[styles.bar, { bottom: bottomRest(insets.bottom) }]}>
      <Animated.View style={[styles.marker, marker]} />
      {state.routes.map((route, index) => {
        const { icon, label } = TABS[route.name as keyof typeof TABS];
        const isActive = index === state.index;
        const tone = isActive ? 'accent' : 'muted';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-label={t(label)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} tone={tone} size={22} />
            <Text type="label" tone={tone} maxFontSizeMultiplier={LABEL_SCALE_LIMIT}>
              {t(label)}
            </Text>
          </Tappable>
        );
      })}
    </Glass>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
  },
  marker: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MARKER_WIDTH,
    height: 3,
    borderRadius: 2,
    backgroundColor: COLOR.accentPale,
    boxShadow: `0 0 12px 2px ${COLOR.accent}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
