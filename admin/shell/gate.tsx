import type { ReactNode } from 'react';

import { Desk } from './desk';
import { useWords } from '../hooks/use-words';
import { isTurnedAway, useWorkload } from '../hooks/use-workload';
import { LoadFailed, Loading } from '../ui/loaded';

/** Shows the desk for as long as the server takes this person for an operator. */
export function Gate(): ReactNode {
  const { t } = useWords();
  const { data: workload, error, refetch } = useWorkload();

  if (isTurnedAway(error)) {
    return (
      <div className="doorway stack">
        <h1>{t('console:shell.turnedAwayTitle')}</h1>
        <p className="muted">{t('console:shell.turnedAwayHint')}</p>
      </div>
    );
  }
  if (workload) return <Desk workload={workload} isStale={error !== null} />;
  return error ? <LoadFailed error={error} onRetry={refetch} /> : <Loading />;
}
