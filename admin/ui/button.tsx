import type { ComponentProps, ReactNode } from 'react';

export type ButtonKind = 'primary' | 'secondary' | 'destructive' | 'link';

type Props = ComponentProps<'button'> & { kind?: ButtonKind; busy?: boolean };

export function Button({ kind = 'primary', busy, disabled, children, ...rest }: Props): ReactNode {
  return (
    <button
      type="button"
      className={`button ${kind}`}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
    >
      {busy && <span className="spinner" />}
      {children}
    </button>
  );
}
