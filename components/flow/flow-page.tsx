import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/boxes';
import { Footer } from '@/components/ui/footer';
import { Header, type HeaderProps } from '@/components/ui/header';
import { KeyboardSafe } from '@/components/ui/keyboard-safe';
import { Text } from '@/components/ui/text';
import { NARROW_WIDTH, SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';

import { FlowProgress, type SignUpStep } from './flow-progress';
import { GradientBand } from './gradient-band';
import { LanguageSwitch } from './language-switch';

type Props = Pick<HeaderProps, 'onBack'> & {
  /** Left out when the page is opened on its own, after sign-up. */
  step?: SignUpStep;
  question: string;
  reason: string;
  footer: ReactNode;
  children: ReactNode;
};

/** One question, one line of reason, one answer. */
export function FlowPage({ step, question, reason, onBack, footer, children }: Props): ReactNode {
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const gutter = isNarrow ? SPACE.gutter : SPACE.flow;

  return (
    <KeyboardSafe style={styles.page}>
      <GradientBand />
      <Header onBack={onBack} actions={<LanguageSwitch />} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        <Column>
          <Text type={isNarrow ? 'narrowQuestion' : 'question'} role="heading">
            {question}
          </Text>
          <Text tone="muted">{reason}</Text>
        </Column>
        <Column gap="wide">{children}</Column>
      </ScrollView>
      <Footer gutter={gutter}>
        {step && <FlowProgress step={step} />}
        {footer}
      </Footer>
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLOR.page },
  content: { gap: SPACE.section, paddingVertical: SPACE.gutter },
});
