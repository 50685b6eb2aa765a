import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { hasSubscription } from '@/domain/user';
import { useBalance } from '@/hooks/use-balance';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-profile';

/** The money at stake in deleting the account. None of it prevents the deletion. */
export function DeletionWarnings(): ReactNode {
  const { t } = useTranslation();
  const isSubscribed = hasSubscription(useUser(), useNow());
  const { owes = 0, owed = 0 } = useBalance().data ?? {};
  const seeShares = {
    label: t('deleteAccount.seeShares'),
    onPress: () => router.dismissTo('/history'),
  };

  return (
    <>
      {owes > 0 && (
        <Banner
          tone="waiting"
          icon="cash"
          message={t('deleteAccount.owes', { amount: owes })}
          action={seeShares}
        />
      )}
      {owed > 0 && (
        <Banner
          tone="waiting"
          icon="cash"
          message={t('deleteAccount.owed', { amount: owed })}
          action={seeShares}
        />
      )}
      {isSubscribed && (
        <Banner tone="waiting" icon="sparkles" message={t('deleteAccount.subscribed')} />
      )}
    </>
  );
}
