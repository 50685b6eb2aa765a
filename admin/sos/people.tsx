import type { ReactNode } from 'react';

import type { SosEntry } from '@/domain/console';
import type { ContactResult } from '@/domain/sos';

import { useWords } from '../hooks/use-words';
import { Badge } from '../ui/badge';
import { Fact } from '../ui/fact';
import { Person } from '../ui/person';

const SMS_TONE = { sent: 'good', failed: 'bad', unknown: 'waiting' } as const;

export function Contacts({ contacts }: { contacts: ContactResult[] }): ReactNode {
  const { t } = useWords();
  return (
    <Fact title={t('console:sos.contacts')}>
      {contacts.length === 0 && <p>{t('console:sos.noContacts')}</p>}
      {contacts.map((contact, index) => {
        const result = contact.smsStatus ?? 'unknown';
        const badge = <Badge tone={SMS_TONE[result]}>{t(`console:sos.sms.${result}`)}</Badge>;
        return <Person key={index} person={contact} badge={badge} />;
      })}
    </Fact>
  );
}

export function CoRiders({ sos }: { sos: SosEntry }): ReactNode {
  const { t } = useWords();
  const hostBadge = <Badge tone="accent">{t('console:sos.host')}</Badge>;
  return (
    <Fact title={t('console:sos.coRiders')}>
      {sos.coRiders.length === 0 && <p>{t('console:sos.noCoRiders')}</p>}
      {sos.coRiders.map((person) => (
        <Person key={person.id} person={person} badge={person.id === sos.hostId && hostBadge} />
      ))}
      <p>
        <span className="muted">{t('console:sos.vehicle')}: </span>
        {t(`vehicles.${sos.vehicleType}`)}
      </p>
      {sos.plate && <strong>{sos.plate}</strong>}
    </Fact>
  );
}
