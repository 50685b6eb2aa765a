import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { tint } from '@/constants/palette';
import { LANGUAGE_NAME } from '@/constants/translations';
import { useChooseLocale, useLocale } from '@/hooks/use-locale';

/** Names the other language in that language, for someone who cannot read this one. */
export function LanguageSwitch(): ReactNode {
  const other = useLocale() === 'bn' ? 'en' : 'bn';
  const chooseLocale = useChooseLocale();

  return (
    <Tappable
      aria-label={LANGUAGE_NAME[other]}
      accessibilityLanguage={other}
      onPress={() => chooseLocale(other)}
      style={styles.chip}
    >
      <Icon name="language" tone="accent" size={16} />
      <Text type="label" tone="accent" locale={other}>
        {LANGUAGE_NAME[other]}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...tint('accent'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.wide,
    borderRadius: RADIUS.chip,
  },
});
