import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReportSheet } from '@/components/safety/report-sheet';
import { Column, Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { COLOR, tint } from '@/constants/palette';
import type { Message } from '@/domain/message';
import type { OutgoingMessage } from '@/hooks/use-chat-outbox';

type OwnProps = { body: string; caption: string; children?: ReactNode };

export function OwnBubble({ body, caption, children }: OwnProps): ReactNode {
  return (
    <Column gap="tight" style={[styles.bubble, styles.own]}>
      <Text selectable>{body}</Text>
      <Text type="caption" tone={children ? 'bad' : 'muted'}>
        {caption}
      </Text>
      {children}
    </Column>
  );
}

type OutgoingProps = { message: OutgoingMessage; onRetry: () => void; onDiscard: () => void };

export function OutgoingBubble({ message, onRetry, onDiscard }: OutgoingProps): ReactNode {
  const { t } = useTranslation();
  if (!message.hasFailed) return <OwnBubble body={message.body} caption={t('chat.sending')} />;
  return (
    <OwnBubble body={message.body} caption={t('chat.notSent')}>
      <Row wraps>
        <Button kind="secondary" compact label={t('chat.sendAgain')} onPress={onRetry} />
        <Button kind="link" compact label={t('common.discard')} onPress={onDiscard} />
      </Row>
    </OwnBubble>
  );
}

type TheirProps = { message: Message; name: string; caption: string };

export function TheirBubble({ message, name, caption }: TheirProps): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setReporting] = useState(false);

  return (
    <Row gap="none">
      <Column gap="tight" style={[styles.bubble, styles.theirs]}>
        <Text type="label" tone="accent">
          {name}
        </Text>
        <Text selectable>{message.body}</Text>
        <Text type="caption" tone="muted">
          {caption}
        </Text>
      </Column>
      <Tappable
        aria-label={t('chat.report')}
        onPress={() => setReporting(true)}
        style={styles.report}
      >
        <Icon name="flag-outline" tone="muted" size={16} />
      </Tappable>
      {isReporting && (
        <ReportSheet
          rideId={message.rideId}
          rider={{ id: message.senderId, name }}
          messageId={message.id}
          onClose={() => setReporting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: SPACE.wide,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.button,
  },
  own: { ...tint('accent'), alignSelf: 'flex-end', borderBottomRightRadius: SPACE.tight },
  theirs: { backgroundColor: COLOR.raised, borderBottomLeftRadius: SPACE.tight },
  report: { alignItems: 'center', justifyContent: 'center' },
});
