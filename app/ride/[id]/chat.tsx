import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { OutgoingBubble, OwnBubble, TheirBubble } from '@/components/chat/bubbles';
import { Composer } from '@/components/chat/composer';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadState } from '@/components/ui/loaded';
import { pagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { SPACE } from '@/constants/layout';
import type { Message } from '@/domain/message';
import { useChat } from '@/hooks/use-chat';
import { type OutgoingMessage, useChatOutbox } from '@/hooks/use-chat-outbox';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-profile';
import { useRide, useRideId } from '@/hooks/use-ride';
import { useMarkChatSeen } from '@/hooks/use-unread-chat';
import { formatMemberName, formatMoment } from '@/utils/format';

export default function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const rideId = useRideId();
  const ride = useRide(rideId).data;
  const chat = useChat(rideId);
  const thread = chat.data ?? [];
  const { outgoing, send, retry, discard } = useChatOutbox(rideId, thread);
  const messages = [...outgoing, ...thread];
  useMarkChatSeen(rideId, thread.at(0)?.sentAt);

  const renderMessage: ListRenderItem<Message | OutgoingMessage> = ({ item }) => {
    if ('hasFailed' in item) {
      return (
        <OutgoingBubble
          message={item}
          onRetry={() => retry(item)}
          onDiscard={() => discard(item)}
        />
      );
    }
    const caption = formatMoment(t, item.sentAt, now);
    if (item.senderId === user.id) return <OwnBubble body={item.body} caption={caption} />;
    const name = ride ? formatMemberName(t, ride, item.senderId) : '';
    return <TheirBubble message={item} name={name} caption={caption} />;
  };

  return (
    <ScreenFrame title={t('chat.title')} footer={<Composer onSend={send} />}>
      <View style={styles.status}>
        <LoadState of={chat} />
        {chat.data && messages.length === 0 && (
          <EmptyState icon="chatbubbles" title={t('chat.noneTitle')} hint={t('chat.noneHint')} />
        )}
      </View>
      <FlatList
        {...pagedList(chat)}
        inverted
        data={messages}
        renderItem={renderMessage}
        keyboardShouldPersistTaps="handled"
        style={styles.thread}
        contentContainerStyle={styles.bubbles}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: SPACE.gutter },
  thread: { flex: 1 },
  bubbles: { gap: SPACE.gap, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gap },
});
