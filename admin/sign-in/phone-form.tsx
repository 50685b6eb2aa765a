import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { REQUEST_CODE } from '@/domain/calls/sign-in';
import { toLocalPhone } from '@/domain/phone';
import { isRefusal } from '@/domain/refusal';

import { useRequestCode } from '../hooks/use-sign-in';
import { useWords } from '../hooks/use-words';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

const schema = REQUEST_CODE.request.pick({ phone: true });

type Props = { lastPhone: string; onSent: (phone: string) => void };

export function PhoneForm({ lastPhone, onSent }: Props): ReactNode {
  const { t } = useWords();
  const requestCode = useRequestCode();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { phone: toLocalPhone(lastPhone) },
  });

  const send = handleSubmit(({ phone }) =>
    requestCode.mutate(phone, {
      // "Too soon" means that a code went out within the minute, and that one still works.
      onSettled: (_, error) => {
        if (!error || isRefusal(error, 'code_too_soon')) onSent(phone);
      },
    }),
  );

  return (
    <form className="doorway stack" onSubmit={send}>
      <h1>{t('console:signIn.title')}</h1>
      <p className="muted">{t('console:signIn.hint')}</p>
      <TextField
        label={t('console:signIn.phone')}
        type="tel"
        autoComplete="tel"
        autoFocus
        problem={formState.errors.phone}
        {...register('phone')}
      />
      <ErrorBanner error={requestCode.error} />
      <Button type="submit" busy={requestCode.isPending}>
        {t('console:signIn.send')}
      </Button>
    </form>
  );
}
