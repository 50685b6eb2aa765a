import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowPage } from '@/components/flow/flow-page';
import { Column, Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { goBack } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { localDigits } from '@/domain/locale';
import { toLocalPhone } from '@/domain/phone';
import { CODE_LENGTH, type CodeWait } from '@/domain/sign-in-code';
import { useLocale } from '@/hooks/use-locale';
import { useCodeEntry } from '@/hooks/use-sign-in';
import { formatCountdown } from '@/utils/format';

import { CodeInput } from './code-input';
import { CodeStatus } from './code-status';

type Props = { phone: string; firstWait: CodeWait };

export function CodePage({ phone, firstWait }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const entry = useCodeEntry(phone, firstWait);
  const countdown = localDigits(formatCountdown(entry.waitMs), locale);

  if (entry.isLocked) {
    return (
      <FlowPage
        step="code"
        question={t('signIn.lockedTitle')}
        reason={t('refusals.code_locked')}
        footer={<Button kind="secondary" label={t('signIn.otherNumber')} onPress={goBack} />}
      >
        <Card tone="waiting">
          <Row gap="wide">
            <IconTile icon="lock-closed" tone="waiting" />
            <Column fills>
              <Text type="title" tone="waiting" role="timer">
                {t('signIn.lockedFor', { countdown })}
              </Text>
            </Column>
          </Row>
        </Card>
      </FlowPage>
    );
  }

  return (
    <FlowPage
      step="code"
      question={t('signIn.codeQuestion')}
      reason={t('signIn.codeReason', { phone: localDigits(toLocalPhone(phone), locale) })}
      footer={
        <>
          <CodeStatus entry={entry} />
          <Button
            label={t('common.continue')}
            busy={entry.isChecking}
            disabled={entry.code.length < CODE_LENGTH}
            onPress={entry.submit}
          />
        </>
      }
    >
      <CodeInput value={entry.code} onChange={entry.type} />
      <Button
        kind="link"
        label={entry.waitMs > 0 ? t('signIn.resendIn', { countdown }) : t('signIn.resend')}
        busy={entry.isResending}
        disabled={entry.waitMs > 0 || entry.isChecking}
        onPress={entry.resend}
      />
    </FlowPage>
  );
}
