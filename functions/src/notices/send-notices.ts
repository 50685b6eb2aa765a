import { isWanted, type Notice } from '@/domain/notice';
import type { User } from '@/domain/user';

import { finishAll } from '../finish-all';
import type { Server } from '../server';
import { loadUsers } from '../users/load-users';

/** Sends each notice whose reader has not turned its kind off. Call it after the commit. */
export async function sendNotices(server: Server, notices: Notice[]): Promise<void> {
  const readers = await loadUsers(
    server,
    notices.map((notice) => notice.userId),
  );
  await sendNoticesTo(server, readers, notices);
}

/** The same, for a caller that has already read the readers' profiles. */
export async function sendNoticesTo(
  server: Server,
  readers: Map<string, User>,
  notices: Notice[],
): Promise<void> {
  const wanted = notices.filter((notice) => {
    const reader = readers.get(notice.userId);
    return reader && isWanted(notice, reader.notifications);
  });
  await finishAll(wanted.map((notice) => server.push.schedule(notice)));
}
