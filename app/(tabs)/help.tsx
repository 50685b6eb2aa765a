import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicTiles } from '@/components/help/topic-tiles';
import { SupportRow } from '@/components/settings/support-row';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export default function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('common.tabs.help')}>
      <Text tone="muted">{t('help.intro')}</Text>
      <TopicTiles />
      <SupportRow />
      <ListRow
        icon="sparkles"
        title={t('subscription.title')}
        detail={t('help.subscriptionDetail')}
        onPress={() => router.navigate('/subscription')}
      />
    </Screen>
  );
}
