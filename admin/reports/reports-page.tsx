import type { ReactNode } from 'react';

import { LIST_REPORTS } from '@/domain/calls/console';
import { MINUTE_MS } from '@/domain/time';

import { ReportCard } from './report-card';
import { useList } from '../hooks/use-list';
import { useWords } from '../hooks/use-words';
import { ListPage } from '../ui/list-page';

const REFRESH_MS = MINUTE_MS;

export function ReportsPage(): ReactNode {
  const { t } = useWords();
  const reports = useList(LIST_REPORTS, REFRESH_MS);
  return (
    <ListPage
      title={t('console:reports.title')}
      hint={t('console:reports.hint')}
      empty={{ title: t('console:reports.noneTitle'), hint: t('console:reports.noneHint') }}
      list={reports}
      layout="stack"
    >
      {(report) => <ReportCard report={report} />}
    </ListPage>
  );
}
