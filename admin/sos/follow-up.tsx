import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ADD_SOS_NOTE, ADVANCE_SOS } from '@/domain/calls/console';
import type { SosEntry } from '@/domain/console';

import { useChange } from '../hooks/use-change';
import { useWords } from '../hooks/use-words';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { ConfirmButton } from '../ui/confirm-button';
import { TextField } from '../ui/text-field';

const schema = ADD_SOS_NOTE.request.pick({ text: true });

export function FollowUp({ sos: { id: sosId, status } }: { sos: SosEntry }): ReactNode {
  const { t } = useWords();
  const addNote = useChange(ADD_SOS_NOTE);
  const advance = useChange(ADVANCE_SOS);
  const { control, register, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: '' },
  });
  const draft = useWatch({ control, name: 'text' }).trim();

  const saveNote = handleSubmit(({ text }) =>
    addNote.mutate({ sosId, text }, { onSuccess: () => reset() }),
  );

  async function close(): Promise<void> {
    if (draft) await addNote.mutateAsync({ sosId, text: draft });
    reset();
    await advance.mutateAsync({ sosId, status: 'closed' });
  }

  // A draft stays in sight if another operator closes the case meanwhile.
  if (status === 'closed' && !draft) return null;
  return (
    <>
      <form className="field-and-button" onSubmit={saveNote}>
        <TextField
          label={t('console:sos.note')}
          readOnly={addNote.isPending}
          problem={formState.errors.text}
          {...register('text')}
        />
        <Button kind="secondary" type="submit" busy={addNote.isPending}>
          {t('console:sos.addNote')}
        </Button>
      </form>
      <ErrorBanner error={addNote.error ?? advance.error} />
      <div className="actions">
        {status === 'open' && (
          <Button
            busy={advance.isPending}
            onClick={() => advance.mutate({ sosId, status: 'acknowledged' })}
          >
            {t('console:sos.acknowledge')}
          </Button>
        )}
        <ConfirmButton
          kind="secondary"
          label={t('console:sos.close')}
          question={t('console:sos.closeQuestion')}
          warning={t('console:sos.closeWarning')}
          disabled={status === 'closed'}
          onConfirm={close}
        />
      </div>
    </>
  );
}
