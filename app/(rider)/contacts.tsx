import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactCard } from '@/components/contacts/contact-card';
import { ContactSheet } from '@/components/contacts/contact-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadState } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CONTACT_IDS } from '@/domain/contact';
import { useContacts } from '@/hooks/use-contacts';

export default function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const contacts = useContacts();
  const [isAdding, setAdding] = useState(false);
  const count = contacts.data?.length;
  const isFull = count === CONTACT_IDS.length;

  return (
    <Screen
      title={t('contacts.title')}
      footer={
        !isFull && (
          <Button
            icon="person-add"
            label={t('contacts.add')}
            // The form needs the others, to know whether one is already trusted.
            disabled={count === undefined}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <LoadState of={contacts} />
      {count === 0 && (
        <EmptyState icon="people" title={t('contacts.noneTitle')} hint={t('contacts.noneHint')} />
      )}
      {Boolean(count) && (
        <Text tone="muted">{t(isFull ? 'refusals.contacts_full' : 'contacts.about')}</Text>
      )}
      {contacts.data?.map((contact) => (
        <ContactCard key={contact.id} contact={contact} isOnlyOne={count === 1} />
      ))}
      {isAdding && <ContactSheet contact={null} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
