import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/boxes';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { tint } from '@/constants/palette';
import { localDigits } from '@/domain/locale';
import { useLocale } from '@/hooks/use-locale';

const DISC_SIZE = 30;

/** Numbered steps, joined by a line. */
export function Ladder({ steps }: { steps: ReactNode[] }): ReactNode {
  const locale = useLocale();
  return (
    <View role="list">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} gap="wide" accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={styles.disc}>
                <Text type="label" tone="accent">
                  {localDigits(index + 1, locale)}
                </Text>
              </View>
              {!isLast && <View style={styles.line} />}
            </View>
            <Column fills style={[styles.words, !isLast && styles.spaced]}>
              {step}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  disc: {
    ...tint('accent'),
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, backgroundColor: tint('accent').borderColor },
  words: { paddingTop: SPACE.tight },
  spaced: { paddingBottom: SPACE.gutter },
});
