import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';
import { SOS_HOLD_MS } from '@/domain/sos';
import { useHold } from '@/hooks/use-hold';
import { useRaiseSos, useSos } from '@/hooks/use-sos';

import { HoldRing, RING_SIZE } from './hold-ring';

/** How far a finger may slide off the button on a rough road and still be holding it. */
const SLIDE_ALLOWED = 60;
const HINT_WIDTH = 180;

type Props = {
  rideId: string;
  /** A full-width bar with words, in place of the disc that fits a header. */
  large?: boolean;
};

export function SosButton({ rideId, large }: Props): ReactNode {
  const { t } = useTranslation();
  const raise = useRaiseSos(rideId);
  const { sos } = useSos(rideId);
  const isOpen = sos !== null && !sos.isSafe;
  const label = isOpen ? t('sos.open') : t('sos.hold');
  const show = (): void => router.navigate(`/ride/${rideId}/sos`);

  function send(): void {
    raise();
    show();
  }

  const { state, ...press } = useHold(SOS_HOLD_MS, send);
  const words = (
    <Text type={large ? 'button' : 'label'} aria-live="polite" style={styles.words}>
      {state === 'idle' ? label : t('sos.keepHolding')}
    </Text>
  );

  return (
    <View>
      {!large && state !== 'idle' && <View style={styles.hint}>{words}</View>}
      <Pressable
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'sendSos', label: t('sos.send') }]}
        onAccessibilityAction={send}
        onPress={isOpen ? show : undefined}
        cancelable={false}
        pressRetentionOffset={SLIDE_ALLOWED}
        style={large ? styles.bar : styles.disc}
        {...press}
      >
        <HoldRing isFilling={state === 'holding'} />
        {large && words}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RING_SIZE / 2, backgroundColor: COLOR.sos },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.wide,
    padding: SPACE.gap,
    borderRadius: RADIUS.button,
    backgroundColor: COLOR.sos,
  },
  words: { flexShrink: 1, color: COLOR.onSos },
  hint: {
    position: 'absolute',
    right: RING_SIZE + SPACE.gap,
    width: HINT_WIDTH,
    minHeight: RING_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.wide,
    borderRadius: RADIUS.row,
    backgroundColor: COLOR.sos,
    pointerEvents: 'none',
  },
});
