import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';

import type { RefusalReason } from '@/domain/refusal';

import { useWords } from '../hooks/use-words';

type Props = { id?: string; hint?: string; problem?: FieldError };

/** The line under a field: what is wrong with it, or else its hint. */
export function FieldNote({ id, hint, problem }: Props): ReactNode {
  const { t } = useWords();
  return (
    <p id={id} aria-live="polite" className={problem ? 'field-note problem' : 'field-note'}>
      {problem ? t(`refusals.${problem.message as RefusalReason}`) : hint}
    </p>
  );
}
