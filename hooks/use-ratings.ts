import type { Rating } from '@/domain/rating';
import { givenRatingsSource } from '@/services/ratings';

import { type Loadable, useLive } from './use-live';
import { useUser } from './use-profile';

export function useGivenRatings(rideId: string): Loadable<Rating[]> {
  return useLive(givenRatingsSource(useUser().id, rideId));
}
