import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { localDigits } from '@/domain/locale';
import { useCopy } from '@/hooks/use-copy';
import { useLocale } from '@/hooks/use-locale';

/** Shows a number in the reader's digits, and copies it in the ASCII ones that wallet apps want. */
export function CopyRow({ label, digits }: { label: string; digits: string }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const action = copy.isSuccess ? t('common.copied') : t('common.copy');

  return (
    <Row>
      <Column gap="none" fills>
        <Text type="caption" tone="muted">
          {label}
        </Text>
        <Text type="header">{localDigits(digits, useLocale())}</Text>
      </Column>
      <Button
        kind="secondary"
        compact
        icon={copy.isSuccess ? 'checkmark' : 'copy-outline'}
        label={action}
        spokenLabel={`${action}: ${label}`}
        onPress={() => copy.mutate(digits)}
      />
    </Row>
  );
}
