import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { EmergencyContact } from '@/domain/contact';
import { localDigits } from '@/domain/locale';
import { toLocalPhone } from '@/domain/phone';
import { useRemoveContact } from '@/hooks/use-contacts';
import { useLocale } from '@/hooks/use-locale';

import { ContactSheet } from './contact-sheet';

type Props = { contact: EmergencyContact; isOnlyOne: boolean };

export function ContactCard({ contact, isOnlyOne }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const removal = useRemoveContact();
  const [sheet, setSheet] = useState<'edit' | 'remove' | null>(null);
  const close = (): void => setSheet(null);
  const { name } = contact;

  return (
    <Card>
      <Row>
        <Column gap="none" fills>
          <Text type="header">{name}</Text>
          <Text tone="muted">{localDigits(toLocalPhone(contact.phone), locale)}</Text>
        </Column>
        <IconButton
          icon="pencil"
          label={t('contacts.editNamed', { name })}
          onPress={() => setSheet('edit')}
        />
        <IconButton
          icon="trash"
          tone="bad"
          label={t('contacts.removeNamed', { name })}
          onPress={() => setSheet('remove')}
        />
      </Row>
      {contact.isTrusted && (
        <Row>
          <Badge tone="accent" icon="heart" label={t('contacts.trusted')} />
        </Row>
      )}

      {sheet === 'edit' && <ContactSheet contact={contact} onClose={close} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={t('contacts.removeTitle', { name })}
          message={t(isOnlyOne ? 'contacts.removeLastMessage' : 'contacts.removeMessage')}
          confirmLabel={t('common.remove')}
          destructive
          progress={removal}
          onConfirm={() => removal.mutate(contact, { onSuccess: close })}
          onClose={close}
        />
      )}
    </Card>
  );
}
