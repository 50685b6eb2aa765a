import type { ReactNode } from 'react';

import { CLOSE_REPORT } from '@/domain/calls/console';
import type { ReportEntry } from '@/domain/console';

import { useChange } from '../hooks/use-change';
import { useWords } from '../hooks/use-words';
import { Badge } from '../ui/badge';
import { ConfirmButton } from '../ui/confirm-button';
import { Fact } from '../ui/fact';
import { Person } from '../ui/person';
import { SuspensionButton } from '../ui/suspension-button';

export function ReportCard({ report }: { report: ReportEntry }): ReactNode {
  const { t } = useWords();
  const closeReport = useChange(CLOSE_REPORT);
  const { reported, reporter, status } = report;
  const reason = t(`reporting.reasons.${report.reason}`);
  const suspendedBadge = <Badge tone="bad">{t('console:suspension.suspended')}</Badge>;

  return (
    <article className="card stack" aria-label={reason}>
      <div className="spread">
        <div className="row">
          <Badge tone={status === 'open' ? 'waiting' : 'muted'}>
            {t(`console:status.${status}`)}
          </Badge>
          <h2>{reason}</h2>
        </div>
        <p className="muted">{t('units.dateAndTime', { at: report.createdAt })}</p>
      </div>
      <div className="facts">
        <Fact title={t('console:reports.reported')}>
          <Person person={reported} badge={reported?.isSuspended && suspendedBadge} />
        </Fact>
        <Fact title={t('console:reports.reporter')}>
          <Person person={reporter} />
        </Fact>
      </div>
      {report.details && (
        <Fact title={t('console:reports.details')}>
          <blockquote>{report.details}</blockquote>
        </Fact>
      )}
      {report.messageBody && (
        <Fact title={t('console:reports.message')}>
          <blockquote>{report.messageBody}</blockquote>
        </Fact>
      )}
      <div className="actions">
        {reported && <SuspensionButton {...reported} />}
        {status === 'open' && (
          <ConfirmButton
            kind="secondary"
            label={t('console:reports.close')}
            question={t('console:reports.closeQuestion')}
            warning={t('console:reports.closeWarning')}
            onConfirm={() => closeReport.mutateAsync({ reportId: report.id })}
          />
        )}
      </div>
    </article>
  );
}
