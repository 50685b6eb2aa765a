import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { tint } from '@/constants/palette';

import { Column } from './boxes';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { icon: IconName; title: string; reason: string };

export function PermissionDenied({ icon, title, reason }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="wide">
      <View style={styles.halo}>
        <View style={styles.halo}>
          <Icon name={icon} tone="accent" size={36} />
        </View>
      </View>
      <Text type="title" role="heading" centred>
        {title}
      </Text>
      <Text tone="muted" centred>
        {reason}
      </Text>
      <Button label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
    </Column>
  );
}

const styles = StyleSheet.create({
  halo: { ...tint('accent'), alignSelf: 'center', padding: SPACE.gutter, borderRadius: 999 },
});
