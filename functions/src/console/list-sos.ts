import { LIST_SOS } from '@/domain/calls/console';
import type { SosEntry } from '@/domain/console';
import { nearestPlace } from '@/domain/nearby-places';
import { paths } from '@/domain/paths';
import { isStale } from '@/domain/ping';
import { fixOf, isLate, type SosCase, type SosEvent } from '@/domain/sos';
import { SOS_STATUSES } from '@/domain/sos-case';

import { defineAction } from '../action';
import type { Server } from '../server';
import { dataOf } from '../snapshots';
import { readPage } from './read-page';
import { loadUsers } from '../users/load-users';

export const SOS_CASES_A_PAGE = 10;

function positionOf(event: SosEvent): SosEntry['position'] {
  const fix = fixOf(event);
  return fix && { ...fix, ...nearestPlace(fix), isOld: isStale(fix, event.createdAt) };
}

/** Null for a case whose event the sweep has just deleted. */
async function toEntry(server: Server, sosCase: SosCase): Promise<SosEntry | null> {
  const { id, status, people, hostId, vehicleType, plate, notes } = sosCase;
  const event = dataOf<SosEvent>(await server.db.collection(paths.sosEvents).doc(id).get());
  if (!event) return null;
  const operators = await loadUsers(
    server,
    notes.map(({ operatorId }) => operatorId),
  );

  return {
    id,
    status,
    hostId,
    vehicleType,
    plate,
    createdAt: event.createdAt,
    recordedLateAt: isLate(event) ? event.recordedAt : null,
    contacts: event.contacts,
    safeAt: event.safeAt,
    position: positionOf(event),
    rider: people.find((person) => person.id === event.riderId) ?? null,
    coRiders: people.filter((person) => person.id !== event.riderId),
    notes: notes.map(({ operatorId, text, at }) => ({
      operatorName: operators.get(operatorId)?.name ?? null,
      text,
      at,
    })),
  };
}

export const listSos = defineAction(LIST_SOS, async ({ server, request }) => {
  const cases = server.db.collection(paths.sosCases);
  const groups = SOS_STATUSES.map((status) => cases.where('status', '==', status));
  const page = await readPage<SosCase>(
    { groups, timeField: 'createdAt', direction: 'desc', pageSize: SOS_CASES_A_PAGE },
    request.after,
  );
  const entries = await Promise.all(page.entries.map((sosCase) => toEntry(server, sosCase)));
  return { entries: entries.filter((entry) => entry !== null), next: page.next };
});
