import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { VERIFY_CODE } from '@/domain/calls/sign-in';
import { toLocalPhone } from '@/domain/phone';

import { useRequestCode, useVerifyCode } from '../hooks/use-sign-in';
import { useWords } from '../hooks/use-words';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

const schema = VERIFY_CODE.request.pick({ code: true });

export function CodeForm({ phone, onBack }: { phone: string; onBack: () => void }): ReactNode {
  const { t } = useWords();
  const verifyCode = useVerifyCode(phone);
  const requestCode = useRequestCode();
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(schema) });

  const signIn = handleSubmit(({ code }) => {
    requestCode.reset();
    verifyCode.mutate(code);
  });

  function resend(): void {
    verifyCode.reset();
    requestCode.mutate(phone);
  }

  return (
    <form className="doorway stack" onSubmit={signIn}>
      <h1>{t('console:signIn.codeTitle')}</h1>
      <p className="muted">{t('console:signIn.sentTo', { phone: toLocalPhone(phone) })}</p>
      <TextField
        label={t('console:signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        problem={formState.errors.code}
        {...register('code')}
      />
      <ErrorBanner error={verifyCode.error ?? requestCode.error} />
      {requestCode.isSuccess && <Banner tone="good">{t('console:signIn.resent')}</Banner>}
      <Button type="submit" busy={verifyCode.isPending}>
        {t('console:signIn.submit')}
      </Button>
      <div className="spread">
        <Button kind="link" onClick={onBack}>
          {t('console:signIn.changeNumber')}
        </Button>
        <Button kind="link" busy={requestCode.isPending} onClick={resend}>
          {t('console:signIn.resend')}
        </Button>
      </div>
    </form>
  );
}
