import { where } from 'firebase/firestore';

import { paths } from '@/domain/paths';
import type { Rating } from '@/domain/rating';

import { querySource, type Source } from './sources';

export function givenRatingsSource(userId: string, rideId: string): Source<Rating[]> {
  return querySource(paths.ratings, `${userId}-${rideId}`, [
    where('fromId', '==', userId),
    where('rideId', '==', rideId),
  ]);
}
