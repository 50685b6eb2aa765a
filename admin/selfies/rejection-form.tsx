import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { rejectionSchema } from '@/domain/calls/console';
import { type Rejection, REJECTION_REASONS } from '@/domain/user';

import { useWords } from '../hooks/use-words';
import { Button } from '../ui/button';
import { Choice } from '../ui/choice';
import { FieldNote } from '../ui/field-note';
import { TextField } from '../ui/text-field';

type Props = { busy: boolean; onReject: (rejection: Rejection) => void; onCancel: () => void };

export function RejectionForm({ busy, onReject, onCancel }: Props): ReactNode {
  const { t } = useWords();
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(rejectionSchema) });

  return (
    <form className="stack" onSubmit={handleSubmit(onReject)}>
      <fieldset className="field">
        <legend>{t('console:selfies.reason')}</legend>
        {REJECTION_REASONS.map((reason, index) => (
          <Choice
            key={reason}
            label={t(`console:selfies.reasons.${reason}`)}
            value={reason}
            autoFocus={index === 0}
            {...register('reason')}
          />
        ))}
        <FieldNote problem={formState.errors.reason} />
      </fieldset>
      <TextField
        label={t('console:selfies.note')}
        hint={t('console:selfies.noteHint')}
        problem={formState.errors.note}
        {...register('note')}
      />
      <div className="actions">
        <Button kind="secondary" disabled={busy} onClick={onCancel}>
          {t('console:shell.cancel')}
        </Button>
        <Button kind="destructive" type="submit" busy={busy}>
          {t('console:selfies.confirmReject')}
        </Button>
      </div>
    </form>
  );
}
