import { Activity, type ReactNode } from 'react';

import { MAX_COUNTED, type Workload } from '@/domain/console';
import { formatNumber } from '@/domain/locale';

import { useHash } from '../hooks/use-hash';
import { useWords } from '../hooks/use-words';
import { ReportsPage } from '../reports/reports-page';
import { RidersPage } from '../riders/riders-page';
import { SelfiesPage } from '../selfies/selfies-page';
import { SosPage } from '../sos/sos-page';
import { Badge } from '../ui/badge';

const PAGES = [
  { name: 'sos', Page: SosPage },
  { name: 'selfies', Page: SelfiesPage },
  { name: 'reports', Page: ReportsPage },
  { name: 'riders', Page: RidersPage },
] as const;

function WaitingCount({ count, isSos }: { count: number; isSos: boolean }): ReactNode {
  const { t, locale } = useWords();
  if (count === 0) return null;
  return (
    <Badge tone={isSos ? 'sos' : 'waiting'}>
      {formatNumber(count, locale)}
      {count === MAX_COUNTED && '+'}
      <span className="spoken-only"> {t('console:shell.waiting')}</span>
    </Badge>
  );
}

export function Desk({ workload, isStale }: { workload: Workload; isStale: boolean }): ReactNode {
  const { t } = useWords();
  const { waiting, operatorName } = workload;
  const hash = useHash();
  const shown = PAGES.find(({ name }) => name === hash) ?? PAGES[0];
  const title = waiting.sos > 0 ? 'titleWithSos' : 'title';

  return (
    <div className="desk">
      <title>{t(`console:shell.${isStale ? 'notUpdating' : title}`, { open: waiting.sos })}</title>
      <nav aria-label={t('console:shell.pages')}>
        <div className="tabs">
          {PAGES.map(({ name }) => (
            <a key={name} href={`#${name}`} aria-current={name === shown.name ? 'page' : undefined}>
              {t(`console:${name}.tab`)}
              {name !== 'riders' && <WaitingCount count={waiting[name]} isSos={name === 'sos'} />}
            </a>
          ))}
        </div>
        <p className="operator muted">{operatorName}</p>
        {isStale && <Badge tone="bad">{t('console:shell.notUpdating')}</Badge>}
      </nav>
      {/* A hidden page keeps what was typed on it, and asks the server for nothing. */}
      {PAGES.map(({ name, Page }) => (
        <Activity key={name} mode={name === shown.name ? 'visible' : 'hidden'}>
          <Page />
        </Activity>
      ))}
    </div>
  );
}
