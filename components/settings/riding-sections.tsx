import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { localDigits } from '@/domain/locale';
import { hasSubscription } from '@/domain/user';
import { useContacts } from '@/hooks/use-contacts';
import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-profile';

export function SafetySection(): ReactNode {
  const { t } = useTranslation();
  const count = useContacts().data?.length;
  const people = count === undefined ? undefined : t('settings.contactCount', { count });

  return (
    <Section title={t('settings.groups.safety')}>
      <ListRow
        icon="people"
        tone={count === 0 ? 'waiting' : 'accent'}
        title={t('contacts.title')}
        detail={count === 0 ? t('settings.contactNeeded') : people}
        onPress={() => router.push('/contacts')}
      />
      <ListRow icon="ban" title={t('settings.blocked')} onPress={() => router.push('/blocked')} />
    </Section>
  );
}

export function RidesSection(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const user = useUser();
  const isSubscribed = hasSubscription(user, useNow());

  return (
    <Section title={t('settings.groups.rides')}>
      <ListRow
        icon="bookmark"
        title={t('settings.savedPlaces')}
        onPress={() => router.push('/saved-places')}
      />
      <ListRow icon="radio" title={t('settings.alerts')} onPress={() => router.push('/alerts')} />
      <ListRow
        icon="wallet"
        title={t('settings.wallet')}
        detail={user.wallet ? localDigits(user.wallet.number, locale) : t('settings.noWallet')}
        onPress={() => router.push('/wallet')}
      />
      <ListRow
        icon="sparkles"
        title={t('settings.subscription')}
        detail={
          isSubscribed ? t('settings.subscribedUntil', { at: user.subscribedUntil }) : undefined
        }
        onPress={() => router.push('/subscription')}
      />
    </Section>
  );
}
