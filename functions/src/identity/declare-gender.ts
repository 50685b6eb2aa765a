import { DECLARE_GENDER } from '@/domain/calls/identity';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';

import { defineAction } from '../action';
import { liveUser } from '../users/load-users';

export const declareGender = defineAction(
  DECLARE_GENDER,
  async ({ server: { db }, user: { id }, request: { gender } }) => {
    const ref = db.doc(paths.user(id));
    await db.runTransaction(async (tx) => {
      const user = liveUser(await tx.get(ref));
      if (!user) throw new Refusal('signed_out');
      if (user.gender === gender) return;
      if (user.gender !== null) throw new Refusal('gender_already_declared');
      tx.update(ref, { gender });
    });
  },
);
