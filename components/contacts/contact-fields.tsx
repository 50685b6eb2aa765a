import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/boxes';
import { SwitchRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import type { ContactForm } from '@/hooks/use-contact-form';

export function ContactFields({ form }: { form: ContactForm }): ReactNode {
  const { t } = useTranslation();
  const { control, focusPhone } = form;
  // Autofill is off, as it would offer the user's own name and number.
  return (
    <Column gap="tight">
      <TextField
        control={control}
        name="name"
        label={t('contacts.nameLabel')}
        icon="person"
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusPhone}
      />
      <TextField
        control={control}
        name="phone"
        label={t('contacts.phoneLabel')}
        placeholder={t('signIn.phoneExample')}
        icon="call"
        autoComplete="off"
        inputMode="tel"
      />
      <Controller
        control={control}
        name="isTrusted"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            icon="heart"
            title={t('contacts.trusted')}
            detail={t('contacts.trustedHint')}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </Column>
  );
}
