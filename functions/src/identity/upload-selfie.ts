// Every function loads this file, so sharp and the detector are imported only once a selfie arrives.
import { UPLOAD_SELFIE } from '@/domain/calls/identity';
import { accountNotice } from '@/domain/notice';
import { paths } from '@/domain/paths';
import { DAILY_SELFIES, type Selfie, type SelfieCheck } from '@/domain/selfie';
import type { Instant } from '@/domain/time';
import * as logger from 'firebase-functions/logger';

import { defineAction } from '../action';
import { sendNotices } from '../notices/send-notices';
import { spendDailyAllowance } from '../rate-limit';
import type { Server } from '../server';
import { dataOf } from '../snapshots';
import { liveUser } from '../users/load-users';

/** Null if the account is already verified, or gone. */
async function queueForOperators(
  { db }: Server,
  userId: string,
  jpeg: Buffer,
  now: Instant,
): Promise<Selfie | null> {
  return db.runTransaction(async (tx) => {
    const [profile, earlier] = await tx.getAll(
      db.doc(paths.user(userId)),
      db.doc(paths.selfie(userId)),
    );
    const user = liveUser(profile);
    if (!user || user.verification === 'verified') return null;

    const selfie: Selfie = {
      userId,
      jpegBase64: jpeg.toString('base64'),
      version: (dataOf<Selfie>(earlier)?.version ?? 0) + 1,
      check: 'not_checked',
      awaitsReview: true,
      uploadedAt: now,
    };
    tx.set(earlier.ref, selfie);
    tx.update(profile.ref, {
      selfieUrl: earlier.ref.path,
      verification: 'pending',
      rejection: null,
    });
    return selfie;
  });
}

async function tryCheck(jpeg: Buffer): Promise<SelfieCheck> {
  try {
    const { checkFaces } = await import('./check-faces');
    return await checkFaces(jpeg);
  } catch (error) {
    logger.error('The face detector failed', error);
    return 'not_checked';
  }
}

/** Says whether the check verified the user. A newer photo or an operator's decision overrules it. */
async function recordCheck(
  { db }: Server,
  { userId, version }: Selfie,
  check: SelfieCheck,
): Promise<boolean> {
  return db.runTransaction(async (tx) => {
    const ref = db.doc(paths.selfie(userId));
    const current = dataOf<Selfie>(await tx.get(ref));
    if (current?.version !== version || !current.awaitsReview) return false;

    const isVerified = check === 'one_face';
    tx.update(ref, { check, awaitsReview: !isVerified });
    if (isVerified) tx.update(db.doc(paths.user(userId)), { verification: 'verified' });
    return isVerified;
  });
}

export const uploadSelfie = defineAction(
  UPLOAD_SELFIE,
  async ({ server, user, request, now }) => {
    await spendDailyAllowance(server, `selfies of ${user.id}`, DAILY_SELFIES, now);
    const { cleanJpeg } = await import('./clean-jpeg');
    const jpeg = await cleanJpeg(Buffer.from(request.jpegBase64, 'base64'));

    // Queued before it is checked, so that it reaches an operator even if the detector ends the process.
    const selfie = await queueForOperators(server, user.id, jpeg, now);
    if (!selfie) return;

    const isVerified = await recordCheck(server, selfie, await tryCheck(jpeg));
    if (!isVerified) return;
    await sendNotices(server, [accountNotice(user.id, 'selfie_verified', selfie.version, now)]);
  },
  // The detector takes about 400 MB, and a whole processor while it runs.
  { memory: '1GiB', concurrency: 1 },
);
