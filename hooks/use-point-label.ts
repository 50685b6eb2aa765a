import { useTranslation } from 'react-i18next';

import { nearestPlace } from '@/domain/nearby-places';
import type { Point } from '@/domain/point';

import { useLocale } from './use-locale';

/** With no geocoder, a bare point is named after the nearest place in the bundled list. */
export function usePointLabel(): (point: Point) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  return (point) => t('places.near', { place: nearestPlace(point).place.name[locale] });
}
