import type { ReactNode } from 'react';

/** One titled part of a card. */
export function Fact({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <div className="fact">
      <h3>{title}</h3>
      {children}
    </div>
  );
}
