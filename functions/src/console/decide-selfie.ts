import { DECIDE_SELFIE } from '@/domain/calls/console';
import { accountNotice } from '@/domain/notice';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import type { Selfie } from '@/domain/selfie';

import { defineAction } from '../action';
import { sendNotices } from '../notices/send-notices';
import { dataOf } from '../snapshots';
import { liveUser } from '../users/load-users';

export const decideSelfie = defineAction(DECIDE_SELFIE, async ({ server, user, request, now }) => {
  const { userId, version, rejection } = request;
  if (userId === user.id) throw new Refusal('own_case');
  const verification = rejection ? 'rejected' : 'verified';
  const riderRef = server.db.doc(paths.user(userId));
  const selfieRef = server.db.doc(paths.selfie(userId));

  await server.db.runTransaction(async (tx) => {
    const [riderDoc, selfieDoc] = await tx.getAll(riderRef, selfieRef);
    const rider = liveUser(riderDoc);
    const selfie = dataOf<Selfie>(selfieDoc);
    if (!rider || !selfie) throw new Refusal('account_gone');
    if (selfie.version !== version) throw new Refusal('selfie_replaced');
    if (!selfie.awaitsReview) {
      if (rider.verification === verification) return;
      throw new Refusal('selfie_decided');
    }
    tx.update(selfieRef, { awaitsReview: false });
    tx.update(riderRef, { verification, rejection });
  });

  await sendNotices(server, [accountNotice(userId, `selfie_${verification}`, version, now)]);
});
