import type { Notice } from '@/domain/notice';
import { paths } from '@/domain/paths';
import { type DocumentReference, type Firestore, GrpcStatus } from 'firebase-admin/firestore';

import type { Push } from './push';

/** With no push vendor, notices go to the reader's inbox, which the phone listens to. */
export function createInboxPush(db: Firestore): Push {
  const refOf = (notice: Notice): DocumentReference =>
    db.collection(paths.notices(notice.userId)).doc(notice.id);

  return {
    async schedule(notice) {
      try {
        await refOf(notice).create(notice);
      } catch (error) {
        if ((error as { code?: number }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
      }
    },
    async withdraw(notice) {
      await refOf(notice).delete();
    },
  };
}
