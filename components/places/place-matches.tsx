import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { isInBangladesh } from '@/domain/bangladesh';
import { parseCoordinates } from '@/domain/coordinates';
import { placePin } from '@/domain/nearby-places';
import { type Place, searchPlaces } from '@/domain/places';
import type { Pin } from '@/domain/point';
import { useLocale } from '@/hooks/use-locale';
import { usePointLabel } from '@/hooks/use-point-label';

/** About a screenful above the keyboard, twice over. Typing on narrows the rest. */
const MATCHES_SHOWN = 10;

const KIND_ICON: Record<Place['kind'], IconName> = {
  junction: 'git-network',
  stop: 'bus',
  metro: 'subway',
  campus: 'school',
  landmark: 'location',
  town: 'business',
};

type Props = { typed: string; onPick: (pin: Pin) => void };

/** What typed text could mean: pasted coordinates, or places in the bundled list. */
export function PlaceMatches({ typed, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const labelOf = usePointLabel();

  const point = parseCoordinates(typed);
  if (point && !isInBangladesh(point)) {
    return <Banner tone="bad" icon="earth" message={t('refusals.outside_bangladesh')} />;
  }
  if (point) {
    const pin = { ...point, label: labelOf(point) };
    return (
      <ListRow
        icon="pin"
        title={t('places.coordinates')}
        detail={pin.label}
        onPress={() => onPick(pin)}
      />
    );
  }

  const places = searchPlaces(typed).slice(0, MATCHES_SHOWN);
  if (places.length === 0) {
    return <EmptyState icon="search" title={t('places.noneTitle')} hint={t('places.noneHint')} />;
  }
  return places.map((place) => (
    <ListRow
      key={place.id}
      icon={KIND_ICON[place.kind]}
      title={place.name[locale]}
      detail={place.area[locale]}
      onPress={() => onPick(placePin(place, locale))}
    />
  ));
}
