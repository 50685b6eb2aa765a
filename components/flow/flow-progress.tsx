import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/boxes';
import { SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';

const SIGN_UP_STEPS = ['phone', 'code', 'name', 'selfie', 'contact'] as const;
export type SignUpStep = (typeof SIGN_UP_STEPS)[number];

/** Sign-up drawn as a route, with a stop for each step. */
export function FlowProgress({ step }: { step: SignUpStep }): ReactNode {
  const { t } = useTranslation();
  const reached = SIGN_UP_STEPS.indexOf(step);
  const label = t('common.stepOf', { step: reached + 1, total: SIGN_UP_STEPS.length });

  return (
    <Row gap="tight" accessible role="progressbar" aria-label={label} style={styles.route}>
      {SIGN_UP_STEPS.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={[styles.line, index <= reached && styles.passed]} />}
          <View
            style={[styles.stop, index < reached && styles.passed, name === step && styles.here]}
          />
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  route: { paddingBottom: SPACE.gap },
  line: { flex: 1, height: 2, backgroundColor: COLOR.outline },
  stop: { width: 10, height: 10, borderRadius: 5, backgroundColor: COLOR.outline },
  passed: { backgroundColor: COLOR.accent },
  here: { backgroundColor: COLOR.accentPale, boxShadow: `0 0 10px 2px ${COLOR.accent}` },
});
