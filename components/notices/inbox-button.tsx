import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useHasUnreadNotices } from '@/hooks/use-notices';

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const hasUnread = useHasUnreadNotices();
  return (
    <IconButton
      icon="notifications-outline"
      label={hasUnread ? t('notices.unread') : t('notices.title')}
      hasDot={hasUnread}
      onPress={() => router.navigate('/notices')}
    />
  );
}
