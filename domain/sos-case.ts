// What operators do to an SOS case. Each rule returns the case unchanged when repeated.
import { Refusal } from './refusal';
import type { SosCase } from './sos';
import { MINUTE_MS } from './time';

/** In the order that a case passes through them, which is also the order of the log. */
export const SOS_STATUSES: SosCase['status'][] = ['open', 'acknowledged', 'closed'];

const MAX_NOTES_A_CASE = 100;
/** The same words from the same operator within this time are a retry, not a second note. */
const RETRY_WINDOW_MS = MINUTE_MS;

/** A case only moves forward, so a late "acknowledge" cannot reopen it. */
export function advanceCase(
  sosCase: SosCase,
  status: SosCase['status'],
  operatorId: string,
): SosCase {
  if (SOS_STATUSES.indexOf(status) <= SOS_STATUSES.indexOf(sosCase.status)) return sosCase;
  // Anyone on the ride may be the danger.
  if (sosCase.personIds.includes(operatorId)) throw new Refusal('own_case');
  return { ...sosCase, status };
}

export function addNote(sosCase: SosCase, note: SosCase['notes'][number]): SosCase {
  const isRetry = sosCase.notes.some(
    ({ operatorId, text, at }) =>
      operatorId === note.operatorId && text === note.text && note.at - at < RETRY_WINDOW_MS,
  );
  if (isRetry) return sosCase;
  if (sosCase.status === 'closed') throw new Refusal('case_closed');
  if (sosCase.notes.length >= MAX_NOTES_A_CASE) throw new Refusal('too_many_notes');
  return { ...sosCase, notes: [...sosCase.notes, note] };
}
