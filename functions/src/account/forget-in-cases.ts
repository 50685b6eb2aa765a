// An open SOS or report keeps a deleted person's name and number for operators. A closed one must not.
import { paths } from '@/domain/paths';
import type { Report } from '@/domain/report';
import type { CasePerson, SosCase, SosEvent } from '@/domain/sos';

import { finishAll } from '../finish-all';
import type { Server } from '../server';
import { dataOf, listOf } from '../snapshots';
import { loadUsers } from '../users/load-users';

async function stillHere(server: Server, people: CasePerson[]): Promise<CasePerson[]> {
  const live = await loadUsers(
    server,
    people.map(({ id }) => id),
  );
  return people.filter(({ id }) => live.has(id));
}

/** Takes deleted people out of a closed SOS. Free text can name them, so the notes go too. */
export async function forgetInSos(server: Server, sosCase: SosCase): Promise<void> {
  const people = await stillHere(server, sosCase.people);
  if (people.length === sosCase.people.length) return;

  const caseRef = server.db.collection(paths.sosCases).doc(sosCase.id);
  const eventRef = server.db.collection(paths.sosEvents).doc(sosCase.id);
  const event = dataOf<SosEvent>(await eventRef.get());
  const personIds = people.map(({ id }) => id);
  if (event && personIds.includes(event.riderId)) {
    await caseRef.update({ people, personIds, notes: [], plate: '' });
  } else {
    await server.db.batch().delete(eventRef).delete(caseRef).commit();
  }
}

/** Takes deleted people out of a closed report, with the free text that can name them. */
export async function forgetInReport(server: Server, report: Report): Promise<void> {
  const people = await stillHere(server, report.people);
  if (people.length === report.people.length) return;

  await server.db
    .collection(paths.reports)
    .doc(report.id)
    .update({ people, personIds: people.map(({ id }) => id), details: '', messageBody: null });
}

export async function forgetInClosedCases(server: Server, userId: string): Promise<void> {
  const [sosCases, reports] = await Promise.all(
    [paths.sosCases, paths.reports].map((path) =>
      server.db
        .collection(path)
        .where('personIds', 'array-contains', userId)
        .where('status', '==', 'closed')
        .get(),
    ),
  );
  await finishAll([
    ...listOf<SosCase>(sosCases).map((sosCase) => forgetInSos(server, sosCase)),
    ...listOf<Report>(reports).map((report) => forgetInReport(server, report)),
  ]);
}
