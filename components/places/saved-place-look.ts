import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/icon';
import type { SavedPlace } from '@/domain/saved-place';

export function savedPlaceLook(
  t: TFunction,
  { id, name }: Pick<SavedPlace, 'id' | 'name'>,
): { icon: IconName; title: string } {
  if (id === 'home') return { icon: 'home', title: t('savedPlaces.home') };
  if (id === 'work') return { icon: 'briefcase', title: t('savedPlaces.work') };
  return { icon: 'star', title: name };
}
