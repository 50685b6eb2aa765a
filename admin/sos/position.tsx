import type { ReactNode } from 'react';

import type { SosEntry } from '@/domain/console';
import { mapLink } from '@/domain/sos-text';

import { useWords } from '../hooks/use-words';
import { Badge } from '../ui/badge';
import { Fact } from '../ui/fact';

function Nearness({ place, awayM }: { place: string; awayM: number }): ReactNode {
  const { t } = useWords();
  const metres = Math.round(awayM / 10) * 10;
  if (metres === 0) return t('console:sos.atPlace', { place });
  if (metres < 1000) return t('console:sos.metresFrom', { place, metres });
  return t('console:sos.kilometresFrom', { place, kilometres: Math.round(awayM / 100) / 10 });
}

export function Position({ position }: Pick<SosEntry, 'position'>): ReactNode {
  const { t, locale } = useWords();
  return (
    <Fact title={t('console:sos.position')}>
      {position?.isOld && (
        <Badge tone="waiting">{t('console:sos.oldPosition', { at: position.at })}</Badge>
      )}
      {position ? (
        <div>
          <strong>
            <Nearness place={position.place.name[locale]} awayM={position.awayM} />
          </strong>
          <p className="muted">{position.place.area[locale]}</p>
          <p className="muted">
            {position.lat.toFixed(5)}, {position.lng.toFixed(5)}
          </p>
          <a href={mapLink(position)} target="_blank" rel="noreferrer">
            {t('console:sos.map')}
          </a>
        </div>
      ) : (
        <p>{t('console:sos.noPosition')}</p>
      )}
    </Fact>
  );
}
