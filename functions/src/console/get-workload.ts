import { GET_WORKLOAD } from '@/domain/calls/console';
import { MAX_COUNTED } from '@/domain/console';
import { paths } from '@/domain/paths';
import type { Query } from 'firebase-admin/firestore';

import { defineAction } from '../action';

async function count(query: Query): Promise<number> {
  return (await query.limit(MAX_COUNTED).count().get()).data().count;
}

export const getWorkload = defineAction(GET_WORKLOAD, async ({ server: { db }, user }) => {
  const [sos, selfies, reports] = await Promise.all([
    count(db.collection(paths.sosCases).where('status', '==', 'open')),
    count(db.collection(paths.selfies).where('awaitsReview', '==', true)),
    count(db.collection(paths.reports).where('status', '==', 'open')),
  ]);
  return { operatorName: user.name, waiting: { sos, selfies, reports } };
});
