import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { GradientBand } from '@/components/flow/gradient-band';
import { LanguageChoice } from '@/components/sign-in/language-choice';
import { Column } from '@/components/ui/boxes';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { type Locale, LOCALES } from '@/domain/locale';
import { useChooseLocale } from '@/hooks/use-locale';

export default function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const chooseLocale = useChooseLocale();

  const begin = (locale: Locale): void => {
    chooseLocale(locale);
    router.push('/phone');
  };

  return (
    <SafeAreaView style={styles.page}>
      <GradientBand />
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="gutter" style={styles.brand}>
          <Mark size={104} />
          {LOCALES.map((lng) => (
            <Column key={lng} gap="none">
              <Text type={lng === 'bn' ? 'amount' : 'title'} locale={lng} role="heading">
                {t('common.appName', { lng })}
              </Text>
              <Text tone="muted" locale={lng}>
                {t('welcome.promise', { lng })}
              </Text>
            </Column>
          ))}
        </Column>
        {LOCALES.map((locale) => (
          <LanguageChoice key={locale} locale={locale} onPress={() => begin(locale)} />
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.wide, padding: SPACE.flow },
  brand: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACE.gutter },
});
