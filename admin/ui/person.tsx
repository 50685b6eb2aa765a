import type { ReactNode } from 'react';

import { PhoneLink } from './phone-link';
import { useWords } from '../hooks/use-words';

type Props = { person: { name: string; phone: string } | null; badge?: ReactNode };

export function Person({ person, badge }: Props): ReactNode {
  const { t } = useWords();
  if (!person) return <p className="muted">{t('common.formerRider')}</p>;
  return (
    <div>
      <div className="row">
        <strong>{person.name}</strong>
        {badge}
      </div>
      <PhoneLink phone={person.phone} />
    </div>
  );
}
