import { type ComponentProps, type ReactNode, useId } from 'react';
import type { FieldError } from 'react-hook-form';

import { FieldNote } from './field-note';

type Props = ComponentProps<'input'> & { label: string; hint?: string; problem?: FieldError };

export function TextField({ label, hint, problem, ...input }: Props): ReactNode {
  const id = useId();
  const noteId = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        className="text-box"
        autoComplete="off"
        aria-invalid={Boolean(problem)}
        aria-describedby={noteId}
        {...input}
      />
      <FieldNote id={noteId} hint={hint} problem={problem} />
    </div>
  );
}
