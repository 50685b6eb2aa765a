import { LIST_SELFIES } from '@/domain/calls/console';
import { paths } from '@/domain/paths';
import type { Selfie } from '@/domain/selfie';

import { defineAction } from '../action';
import { readPage } from './read-page';
import { loadUsers } from '../users/load-users';

/** Small, because each entry carries its photo. */
export const SELFIES_A_PAGE = 6;

export const listSelfies = defineAction(LIST_SELFIES, async ({ server, request }) => {
  const queue = server.db.collection(paths.selfies).where('awaitsReview', '==', true);
  const { entries: selfies, next } = await readPage<Selfie>(
    { groups: [queue], timeField: 'uploadedAt', direction: 'asc', pageSize: SELFIES_A_PAGE },
    request.after,
  );
  const riders = await loadUsers(
    server,
    selfies.map(({ userId }) => userId),
  );

  const entries = selfies.flatMap(({ userId, jpegBase64, version, check, uploadedAt }) => {
    const rider = riders.get(userId);
    if (!rider) return [];
    const { id, name, phone } = rider;
    return { id, name, phone, jpegBase64, version, check, uploadedAt };
  });
  return { entries, next };
});
