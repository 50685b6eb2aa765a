import { useMutation } from '@tanstack/react-query';

import { SAVED_PLACE_IDS, type SavedPlace } from '@/domain/saved-place';
import { removePlace, savedPlacesSource, savePlace } from '@/services/saved-places';

import type { Mutation } from './use-call';
import { type Loadable, useLive } from './use-live';
import { useUser } from './use-profile';

/** Home and Work first. */
export function useSavedPlaces(): Loadable<SavedPlace[]> {
  const { data, ...state } = useLive(savedPlacesSource(useUser().id), { keep: true });
  const ordered = data && SAVED_PLACE_IDS.flatMap((id) => data.filter((place) => place.id === id));
  return { ...state, data: ordered };
}

export function useSavePlace(): Mutation<SavedPlace> {
  const { id } = useUser();
  return useMutation({ mutationFn: (place: SavedPlace) => savePlace(id, place) });
}

export function useRemovePlace(): Mutation<SavedPlace['id']> {
  const { id } = useUser();
  return useMutation({ mutationFn: (placeId: SavedPlace['id']) => removePlace(id, placeId) });
}
