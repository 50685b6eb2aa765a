import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FlowPage } from '@/components/flow/flow-page';
import { LegalLinks } from '@/components/sign-in/legal-links';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { TextField } from '@/components/ui/text-field';
import { REQUEST_CODE } from '@/domain/calls/sign-in';
import { useAskForCode } from '@/hooks/use-sign-in';

const resolver = zodResolver(REQUEST_CODE.request.pick({ phone: true }));

export default function PhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { phone: '' } });
  const asking = useAskForCode();

  const submit = handleSubmit(({ phone }) =>
    asking.mutate(phone, {
      onSuccess: ({ waitMs, isLocked }) =>
        router.navigate({
          pathname: '/code',
          params: { phone, waitMs, isLocked: String(isLocked) },
        }),
    }),
  );

  return (
    <FlowPage
      step="phone"
      question={t('signIn.phoneQuestion')}
      reason={t('signIn.phoneReason')}
      footer={
        <>
          <ErrorBanner error={asking.error} />
          <Button label={t('signIn.sendCode')} busy={asking.isPending} onPress={submit} />
        </>
      }
    >
      <TextField
        control={control}
        name="phone"
        label={t('signIn.phoneLabel')}
        placeholder={t('signIn.phoneExample')}
        icon="call"
        large
        autoFocus
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={() => submit()}
      />
      <LegalLinks />
    </FlowPage>
  );
}
