import type { ReactNode } from 'react';

import { Mark } from './mark';

export function EmptyState({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <div className="state">
      <Mark size={56} />
      <h2>{title}</h2>
      <p className="muted">{hint}</p>
    </div>
  );
}
