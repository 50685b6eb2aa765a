import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { COLOR, tint, TONE, type Tone } from '@/constants/palette';

import { Column, Row } from './boxes';
import { Text } from './text';

export type TimelineStop = { label: string; detail?: string; tone?: Tone };

/** Stops down a line, the last one filled. */
export function Timeline({ stops }: { stops: TimelineStop[] }): ReactNode {
  return (
    <View>
      {stops.map(({ label, detail, tone = 'accent' }, index) => {
        const isLast = index === stops.length - 1;
        const fill = isLast ? TONE[tone] : COLOR.card;
        return (
          <Row key={index} gap="wide" style={styles.stop}>
            <View style={styles.rail}>
              <View style={[styles.dot, { borderColor: TONE[tone], backgroundColor: fill }]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column gap="none" fills style={!isLast && styles.spaced}>
              <Text type="strong">{label}</Text>
              {detail !== undefined && (
                <Text type="caption" tone="muted">
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { alignItems: 'stretch' },
  rail: { alignItems: 'center', top: 6 },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 2 },
  line: { flex: 1, width: 2, backgroundColor: tint('accent').borderColor },
  spaced: { paddingBottom: SPACE.gap },
});
