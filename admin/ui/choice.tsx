import type { ComponentProps, ReactNode } from 'react';

type Props = ComponentProps<'input'> & { label: string };

export function Choice({ label, ...input }: Props): ReactNode {
  return (
    <label className="choice">
      <input type="radio" {...input} />
      {label}
    </label>
  );
}
