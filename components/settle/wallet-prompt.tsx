import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

export function WalletPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="wallet"
      tone="info"
      title={t('wallet.prompt')}
      detail={t('wallet.promptHint')}
      onPress={() => router.navigate('/wallet')}
    />
  );
}
