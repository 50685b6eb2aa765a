import type { ReactNode } from 'react';

import { ErrorBanner } from './banner';
import { Button } from './button';
import { useWords } from '../hooks/use-words';

type Props<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

export function Loading(): ReactNode {
  const { t } = useWords();
  return (
    <div role="status" className="state muted">
      <span className="spinner" />
      {t('common.loading')}
    </div>
  );
}

/** Draws loading and failure. When a refresh fails, the last data stays, under a warning. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useWords();

  if (query.data !== undefined) {
    return (
      <>
        <ErrorBanner error={query.error}>{t('console:shell.stale')}</ErrorBanner>
        {children(query.data)}
      </>
    );
  }
  return query.error ? <LoadFailed error={query.error} onRetry={query.refetch} /> : <Loading />;
}

export function LoadFailed({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useWords();
  return (
    <div className="state">
      <h2>{t('common.loadFailed')}</h2>
      <ErrorBanner error={error} />
      <Button onClick={() => onRetry()}>{t('common.retry')}</Button>
    </div>
  );
}
