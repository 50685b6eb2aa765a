import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '@/components/settings/language-sheet';
import { NameSheet } from '@/components/settings/name-sheet';
import { NotificationsSheet } from '@/components/settings/notifications-sheet';
import { ProfileCard } from '@/components/settings/profile-card';
import { RidesSection, SafetySection } from '@/components/settings/riding-sections';
import { SignOutSheet } from '@/components/settings/sign-out-sheet';
import { SupportRow } from '@/components/settings/support-row';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { LANGUAGE_NAME } from '@/constants/translations';
import { LEGAL_PAGES } from '@/domain/legal';
import { useLocale } from '@/hooks/use-locale';
import { useUser } from '@/hooks/use-profile';

type SheetName = 'name' | 'language' | 'notifications' | 'signOut';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { name, gender, verification } = useUser();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const close = (): void => setSheet(null);
  const declared = gender && t('gender.selfDeclared', { gender: t(`gender.names.${gender}`) });

  return (
    <Screen isTab title={t('common.tabs.settings')}>
      <ProfileCard />
      <Section title={t('settings.groups.profile')}>
        {verification !== 'verified' && (
          <ListRow
            icon="camera"
            tone="waiting"
            title={t('verification.newSelfie')}
            onPress={() => router.push('/new-selfie')}
          />
        )}
        <ListRow
          icon="person"
          title={t('settings.name')}
          detail={name}
          onPress={() => setSheet('name')}
        />
        <ListRow
          icon="male-female"
          title={t('gender.title')}
          detail={declared ?? t('gender.notGiven')}
          onPress={() => router.push('/gender')}
        />
        <ListRow
          icon="language"
          title={t('settings.language')}
          detail={LANGUAGE_NAME[locale]}
          onPress={() => setSheet('language')}
        />
      </Section>
      <SafetySection />
      <RidesSection />
      <Section title={t('settings.groups.app')}>
        <ListRow
          icon="notifications"
          title={t('settings.notifications')}
          onPress={() => setSheet('notifications')}
        />
        <SupportRow />
        {LEGAL_PAGES.map((page) => (
          <ListRow
            key={page}
            icon="document-text"
            title={t(`legal.${page}.title`)}
            onPress={() => router.push(`/legal/${page}`)}
          />
        ))}
      </Section>
      <Section title={t('settings.groups.account')}>
        <ListRow
          icon="log-out"
          tone="bad"
          title={t('settings.signOut')}
          onPress={() => setSheet('signOut')}
        />
        <ListRow
          icon="trash"
          tone="bad"
          title={t('deleteAccount.title')}
          onPress={() => router.push('/delete-account')}
        />
      </Section>

      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'notifications' && <NotificationsSheet onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
    </Screen>
  );
}
