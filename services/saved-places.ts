import { paths } from '@/domain/paths';
import type { SavedPlace } from '@/domain/saved-place';

import { querySource, type Source } from './sources';
import { save } from './writes';

export function savedPlacesSource(userId: string): Source<SavedPlace[]> {
  return querySource(paths.savedPlaces(userId), 'all', []);
}

export function savePlace(userId: string, place: SavedPlace): Promise<void> {
  return save({ path: `${paths.savedPlaces(userId)}/${place.id}`, set: place });
}

export function removePlace(userId: string, placeId: SavedPlace['id']): Promise<void> {
  return save({ path: `${paths.savedPlaces(userId)}/${placeId}`, remove: true });
}
