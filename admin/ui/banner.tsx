import type { ReactNode } from 'react';

import { tint, TONE } from '@/constants/palette';
import { toRefusal } from '@/domain/refusal';

import { useWords } from '../hooks/use-words';

type Props = { tone: 'good' | 'bad'; children: ReactNode };

export function Banner({ tone, children }: Props): ReactNode {
  return (
    <div
      role={tone === 'bad' ? 'alert' : 'status'}
      className="banner"
      style={{ ...tint(tone), color: TONE[tone] }}
    >
      {children}
    </div>
  );
}

export function ErrorBanner(props: { error: Error | null; children?: ReactNode }): ReactNode {
  const { t } = useWords();
  if (!props.error) return null;
  const { reason, facts } = toRefusal(props.error);
  return (
    <Banner tone="bad">
      {t(`refusals.${reason}`, { replace: facts })} {props.children}
    </Banner>
  );
}
