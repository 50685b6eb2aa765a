import type { CasePerson } from '@/domain/sos';

import type { Server } from '../server';
import { loadUsers } from '../users/load-users';

/** Names and numbers are copied into a case, so that deleting an account does not hide it from operators. */
export async function casePeople(
  server: Server,
  userIds: string[],
): Promise<{ people: CasePerson[]; personIds: string[] }> {
  const users = await loadUsers(server, userIds);
  const people = [...users.values()].map(({ id, name, phone }) => ({ id, name, phone }));
  return { people, personIds: [...users.keys()] };
}
