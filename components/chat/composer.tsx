import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Column, Row } from '@/components/ui/boxes';
import { Chip } from '@/components/ui/chip';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextBox } from '@/components/ui/text-box';
import { MESSAGE_MAX_LENGTH } from '@/domain/message';

const QUICK_REPLIES = ['here', 'onMyWay', 'late', 'where'] as const;

export function Composer({ onSend }: { onSend: (body: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const body = typed.trim();
  const excess = body.length - MESSAGE_MAX_LENGTH;

  const send = (): void => {
    onSend(body);
    setTyped('');
  };

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <Row>
          {QUICK_REPLIES.map((key) => t(`chat.quick.${key}`)).map((reply) => (
            <Chip key={reply} label={reply} onPress={() => onSend(reply)} />
          ))}
        </Row>
      </ScrollView>
      {excess > 0 && (
        <Text type="label" tone="bad" role="alert">
          {t('chat.tooLong', { limit: MESSAGE_MAX_LENGTH, excess })}
        </Text>
      )}
      <Row>
        <Column fills>
          <TextBox
            label={t('chat.message')}
            placeholder={t('chat.message')}
            multiline
            invalid={excess > 0}
            value={typed}
            onChangeText={setTyped}
          />
        </Column>
        <IconButton
          icon="send"
          tone="accent"
          label={t('chat.send')}
          disabled={body === '' || excess > 0}
          onPress={send}
        />
      </Row>
      <DiscardGuard when={body !== ''} />
    </>
  );
}
