import { type Instant, MINUTE_MS } from '../time';
import type { TimeWindow } from './journey';

const FINE_SLOT_MINUTES = 5;
const COARSE_SLOT_MINUTES = 60;

/** Firestore allows 100 filters once `in` is multiplied out, and a search has four for each slot. */
const MAX_SLOTS = 25;

function slotsCovering({ from, to }: TimeWindow, minutes: number): string[] {
  const first = Math.floor(from / (minutes * MINUTE_MS));
  const last = Math.floor(to / (minutes * MINUTE_MS));
  return Array.from({ length: last - first + 1 }, (_, index) => `${minutes}m${first + index}`);
}

export type Slots = { fineSlot: string; coarseSlot: string };

export function slotsOf(at: Instant): Slots {
  const moment = { from: at, to: at };
  return {
    fineSlot: slotsCovering(moment, FINE_SLOT_MINUTES)[0],
    coarseSlot: coarseSlotsCovering(moment)[0],
  };
}

export function coarseSlotsCovering(window: TimeWindow): string[] {
  return slotsCovering(window, COARSE_SLOT_MINUTES);
}

/** Five-minute slots for a window of up to two hours, and hourly ones beyond. */
export function slotFilter(window: TimeWindow): { field: keyof Slots; slots: string[] } {
  const fine = slotsCovering(window, FINE_SLOT_MINUTES);
  if (fine.length <= MAX_SLOTS) return { field: 'fineSlot', slots: fine };
  return { field: 'coarseSlot', slots: coarseSlotsCovering(window) };
}
