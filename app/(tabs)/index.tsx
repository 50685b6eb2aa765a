import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUser } from '@/hooks/use-profile';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('common.appName')}>
      <Text>{useUser().name}</Text>
    </Screen>
  );
}
