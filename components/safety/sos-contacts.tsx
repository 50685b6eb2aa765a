import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Column, Row } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toLocalPhone } from '@/domain/phone';
import type { ContactResult } from '@/domain/sos';
import { useContacts } from '@/hooks/use-contacts';

/** Whom an SOS goes to, with each one's result once the server has answered. */
export function SosContacts({ results }: { results: ContactResult[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const contacts = useContacts().data;
  const rows = results ?? contacts?.map((contact) => ({ ...contact, smsStatus: null }));

  if (!rows) return null;
  if (rows.length === 0) {
    const add = { label: t('sos.addContact'), onPress: () => router.push('/contacts') };
    return <Banner tone="waiting" icon="people" message={t('sos.noContacts')} action={add} />;
  }
  return (
    <Card>
      <Text type="label" tone="muted" role="heading">
        {t('sos.contacts')}
      </Text>
      {rows.map(({ name, phone, smsStatus }, index) => (
        <Row key={index} accessible>
          <Column gap="none" fills>
            <Text type="strong">{name}</Text>
            <Text tone="muted">{toLocalPhone(phone)}</Text>
          </Column>
          {smsStatus && (
            <Badge
              tone={smsStatus === 'sent' ? 'good' : 'bad'}
              label={t(`sos.result.${smsStatus}`)}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}
