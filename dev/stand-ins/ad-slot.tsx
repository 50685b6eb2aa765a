import { Row } from '@/components/ui/boxes';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import { COLOR } from '@/constants/palette';
import { useLocale } from '@/hooks/use-locale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const STANDARD_BANNER_HEIGHT = 50;
const LABEL = { en: 'Advertisement', bn: 'বিজ্ঞাপন' };

export function PlaceholderAd(): ReactNode {
  const locale = useLocale();
  return (
    <Row style={styles.banner}>
      <Icon name="megaphone-outline" tone="muted" size={16} />
      <Text type="caption" tone="muted">
        {LABEL[locale]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: STANDARD_BANNER_HEIGHT,
    justifyContent: 'center',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLOR.outline,
    backgroundColor: COLOR.card,
  },
});
