import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { COLOR } from '@/constants/palette';
import { SOS_HOLD_MS } from '@/domain/sos';

export const RING_SIZE = 48;
const CENTRE = RING_SIZE / 2;
const RADIUS = CENTRE - 3;
const LENGTH = 2 * Math.PI * RADIUS;
const RING = {
  cx: CENTRE,
  cy: CENTRE,
  r: RADIUS,
  fill: 'none',
  stroke: COLOR.onSos,
  strokeWidth: 3,
};

/** The ring tells the time left, so it fills even when motion is reduced. */
const FILLING = { duration: SOS_HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function HoldRing({ isFilling }: { isFilling: boolean }): ReactNode {
  const { t } = useTranslation();
  const filled = useSharedValue(0);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - filled.get()) }));

  useEffect(() => {
    filled.set(isFilling ? withTiming(1, FILLING) : 0);
  }, [filled, isFilling]);

  return (
    <View aria-hidden style={styles.box}>
      <View style={styles.fromTheTop}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING} opacity={0.3} />
          <AnimatedCircle {...RING} strokeDasharray={LENGTH} animatedProps={arc} />
        </Svg>
      </View>
      <Text type="label" locale="en" allowFontScaling={false} style={styles.letters}>
        {t('sos.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  letters: { color: COLOR.onSos },
});
