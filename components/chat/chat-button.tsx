import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { useHasUnreadChat } from '@/hooks/use-unread-chat';

export function ChatButton({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  const hasUnread = useHasUnreadChat(rideId);
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={hasUnread ? t('chat.unread') : t('chat.title')}
      hasDot={hasUnread}
      onPress={() => router.navigate(`/ride/${rideId}/chat`)}
    />
  );
}

export function UnreadChatBadge({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    useHasUnreadChat(rideId) && <Badge tone="waiting" icon="chatbubble" label={t('chat.new')} />
  );
}
