import type { ReactNode } from 'react';

import type { SosEntry } from '@/domain/console';

import { FollowUp } from './follow-up';
import { Contacts, CoRiders } from './people';
import { Position } from './position';
import { useWords } from '../hooks/use-words';
import { Badge } from '../ui/badge';
import { Fact } from '../ui/fact';
import { PhoneLink } from '../ui/phone-link';

const STATUS_TONE = { open: 'sos', acknowledged: 'waiting', closed: 'muted' } as const;

export function SosCard({ sos }: { sos: SosEntry }): ReactNode {
  const { t } = useWords();
  const name = sos.rider?.name ?? t('common.formerRider');

  return (
    <article className="card stack" data-urgent={sos.status === 'open'} aria-label={name}>
      <div>
        <div className="spread">
          <div className="row">
            <Badge tone={STATUS_TONE[sos.status]}>{t(`console:status.${sos.status}`)}</Badge>
            <h2>{name}</h2>
          </div>
          <p className="muted">{t('units.dateAndTime', { at: sos.createdAt })}</p>
        </div>
        <div className="spread">
          {sos.rider && <PhoneLink phone={sos.rider.phone} />}
          {sos.safeAt === null ? (
            <Badge tone="waiting">{t('console:sos.notSafe')}</Badge>
          ) : (
            <Badge tone="good">{t('console:sos.safe', { at: sos.safeAt })}</Badge>
          )}
        </div>
      </div>
      {sos.recordedLateAt !== null && (
        <Badge tone="info">{t('console:sos.late', { at: sos.recordedLateAt })}</Badge>
      )}
      <div className="facts">
        <Position position={sos.position} />
        <Contacts contacts={sos.contacts} />
        <CoRiders sos={sos} />
      </div>
      {sos.notes.length > 0 && (
        <Fact title={t('console:sos.notes')}>
          <ol className="stack">
            {sos.notes.map(({ text, operatorName, at }, index) => (
              <li key={index}>
                <p>{text}</p>
                <small className="muted">
                  {operatorName ?? t('console:sos.formerOperator')} ·{' '}
                  {t('units.dateAndTime', { at })}
                </small>
              </li>
            ))}
          </ol>
        </Fact>
      )}
      <FollowUp sos={sos} />
    </article>
  );
}
