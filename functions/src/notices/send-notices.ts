import { isWanted, type Notice } from '@/domain/notice';

import { finishAll } from '../finish-all';
import type { Server } from '../server';
import { loadUsers } from '../users/load-users';

/** Sends each notice whose reader has not turned its kind off. Call it after the commit. */
export async function sendNotices(server: Server, notices: Notice[]): Promise<void> {
  const readers = await loadUsers(
    server,
    notices.map((notice) => notice.userId),
  );
  const wanted = notices.filter((notice) => {
    const reader = readers.get(notice.userId);
    return reader && isWanted(notice, reader.notifications);
  });
  await finishAll(wanted.map((notice) => server.push.schedule(notice)));
}
