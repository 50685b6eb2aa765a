import type { ReactNode } from 'react';

import { LIST_SOS } from '@/domain/calls/console';
import { SECOND_MS } from '@/domain/time';

import { SosCard } from './sos-card';
import { useList } from '../hooks/use-list';
import { useWords } from '../hooks/use-words';
import { ListPage } from '../ui/list-page';

const REFRESH_SECONDS = 5;

export function SosPage(): ReactNode {
  const { t } = useWords();
  const log = useList(LIST_SOS, REFRESH_SECONDS * SECOND_MS);
  return (
    <ListPage
      title={t('console:sos.title')}
      hint={t('console:sos.hint', { seconds: REFRESH_SECONDS })}
      empty={{ title: t('console:sos.noneTitle'), hint: t('console:sos.noneHint') }}
      list={log}
      layout="stack"
    >
      {(sos) => <SosCard sos={sos} />}
    </ListPage>
  );
}
