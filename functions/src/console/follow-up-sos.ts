import { ADD_SOS_NOTE, ADVANCE_SOS } from '@/domain/calls/console';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import type { SosCase } from '@/domain/sos';
import { addNote, advanceCase } from '@/domain/sos-case';

import { forgetInSos } from '../account/forget-in-cases';
import { defineAction } from '../action';
import type { Server } from '../server';
import { dataOf } from '../snapshots';

function changeCase(
  { db }: Server,
  sosId: string,
  rule: (sosCase: SosCase) => SosCase,
): Promise<SosCase> {
  const ref = db.collection(paths.sosCases).doc(sosId);
  return db.runTransaction(async (tx) => {
    const before = dataOf<SosCase>(await tx.get(ref));
    if (!before) throw new Refusal('case_gone');
    const after = rule(before);
    if (after !== before) tx.set(ref, after);
    return after;
  });
}

export const advanceSos = defineAction(ADVANCE_SOS, async ({ server, user, request }) => {
  const advanced = await changeCase(server, request.sosId, (sosCase) =>
    advanceCase(sosCase, request.status, user.id),
  );
  if (advanced.status === 'closed') await forgetInSos(server, advanced);
});

export const addSosNote = defineAction(ADD_SOS_NOTE, async ({ server, user, request, now }) => {
  const note = { operatorId: user.id, text: request.text, at: now };
  await changeCase(server, request.sosId, (sosCase) => addNote(sosCase, note));
});
