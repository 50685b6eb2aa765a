import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { SwitchRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSaveProfile, useUser } from '@/hooks/use-profile';

const SWITCHES = [
  { choice: 'rides', icon: 'car' },
  { choice: 'reminders', icon: 'alarm' },
  { choice: 'account', icon: 'shield-checkmark' },
] as const;

export function NotificationsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const saved = useUser().notifications;
  const saving = useSaveProfile();
  // A switch moves at once, and moves back if the save fails.
  const shown = saving.isError ? saved : (saving.variables?.notifications ?? saved);

  return (
    <Sheet
      title={t('settings.notifications')}
      onClose={onClose}
      footer={<ErrorBanner error={saving.error} />}
    >
      {SWITCHES.map(({ choice, icon }) => (
        <SwitchRow
          key={choice}
          icon={icon}
          title={t(`settings.choices.${choice}.title`)}
          detail={t(`settings.choices.${choice}.detail`)}
          value={shown[choice]}
          onChange={(isOn) => saving.mutate({ notifications: { ...shown, [choice]: isOn } })}
        />
      ))}
      <Text type="caption" tone="muted" centred>
        {t('settings.notificationsHint')}
      </Text>
      <Button kind="link" label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
    </Sheet>
  );
}
