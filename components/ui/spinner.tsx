import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={COLOR.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACE.section },
});
