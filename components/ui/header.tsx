import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH, SPACE } from '@/constants/layout';

import { Row } from './boxes';
import { IconButton } from './icon-button';
import { OfflineMark } from './offline-mark';
import { Text } from './text';

export type HeaderProps = {
  title?: string;
  /** Null on a screen with nothing behind it, such as a tab. */
  onBack?: (() => void) | null;
  actions?: ReactNode;
};

/** A screen opened from a notification or a link has nothing behind it, so Home stands in. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({ title, onBack = goBack, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  return (
    <Row style={[styles.header, { paddingTop: top + SPACE.gap }]}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      {/* Beside chat and SOS a narrow screen has no room for both, so the mark drops under the title. */}
      <Row fills wraps style={styles.words}>
        <Text type={onBack ? 'header' : 'title'} role="heading" style={styles.title}>
          {title}
        </Text>
        <OfflineMark />
      </Row>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    boxSizing: 'content-box',
    minHeight: MIN_TOUCH,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.gap,
    pointerEvents: 'box-none',
  },
  words: { justifyContent: 'space-between', rowGap: 0, paddingLeft: SPACE.tight },
  title: { flexShrink: 1 },
});
