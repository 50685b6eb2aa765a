import type { ReactNode } from 'react';

import { LIST_SELFIES } from '@/domain/calls/console';

import { SelfieCard } from './selfie-card';
import { useList } from '../hooks/use-list';
import { useWords } from '../hooks/use-words';
import { ListPage } from '../ui/list-page';

/** The queue is on no timer, so that a photo does not move while someone is judging it. */
export function SelfiesPage(): ReactNode {
  const { t } = useWords();
  const queue = useList(LIST_SELFIES);
  return (
    <ListPage
      title={t('console:selfies.title')}
      hint={t('console:selfies.hint')}
      empty={{ title: t('console:selfies.noneTitle'), hint: t('console:selfies.noneHint') }}
      list={queue}
      layout="tiles"
    >
      {(selfie) => <SelfieCard key={selfie.version} selfie={selfie} />}
    </ListPage>
  );
}
