import { collection, getDocsFromServer, limit, orderBy, query, where } from 'firebase/firestore';

import type { Notice } from '@/domain/notice';
import { paths } from '@/domain/paths';
import type { Instant } from '@/domain/time';

import { type Pager, queryPager } from './pages';
import { parts } from './parts';
import { querySource, type Source } from './sources';
import { save } from './writes';

const MARKED_AT_ONCE = 200;

/** Reminders written ahead, and whatever arrives after `since`. Newest first. */
export function noticesAfterSource(userId: string, since: Instant): Source<Notice[]> {
  return querySource(paths.notices(userId), `after-${since}`, [
    where('dueAt', '>', since),
    orderBy('dueAt', 'desc'),
  ]);
}

export function noticePager(userId: string, until: Instant): Pager<Notice> {
  return queryPager(paths.notices(userId), 'inbox', [
    where('dueAt', '<=', until),
    orderBy('dueAt', 'desc'),
  ]);
}

/** If the earliest unread notice is not due yet, none is. */
export function earliestUnreadSource(userId: string): Source<Notice[]> {
  return querySource(paths.notices(userId), 'earliest-unread', [
    where('isRead', '==', false),
    orderBy('dueAt'),
    limit(1),
  ]);
}

export async function markNoticesRead(userId: string, until: Instant): Promise<void> {
  const { docs } = await getDocsFromServer(
    query(
      collection(parts().firebase.db, paths.notices(userId)),
      where('isRead', '==', false),
      where('dueAt', '<=', until),
      limit(MARKED_AT_ONCE),
    ),
  );
  await save(...docs.map(({ ref }) => ({ path: ref.path, update: { isRead: true } })));
}
