import { type Instant, MINUTE_MS } from '../time';
import type { TimeWindow } from './journey';

/** Time is cut into numbered slots three times over, each four times as long as the last. */
const SLOT_MINUTES = { shortSlot: 5, mediumSlot: 20, longSlot: 80 };

/**
 * Firestore allows 100 filters and orders once `in` is multiplied out. A search has four filters
 * for each slot, and this leaves room for the order by document id that Firestore adds to each.
 */
const MAX_SLOTS = 19;

type SlotField = keyof typeof SLOT_MINUTES;
export type Slots = Record<SlotField, number>;
export type SlotFilter = { field: SlotField; slots: number[] };

function slotAt(at: Instant, field: SlotField): number {
  return Math.floor(at / (SLOT_MINUTES[field] * MINUTE_MS));
}

export function slotsOf(at: Instant): Slots {
  return {
    shortSlot: slotAt(at, 'shortSlot'),
    mediumSlot: slotAt(at, 'mediumSlot'),
    longSlot: slotAt(at, 'longSlot'),
  };
}

export function slotsCovering({ from, to }: TimeWindow, field: SlotField): number[] {
  const first = slotAt(from, field);
  return Array.from({ length: slotAt(to, field) - first + 1 }, (_, index) => first + index);
}

/** The shortest slots that cover the window in one query. Long ones cover the longest window allowed. */
export function slotFilter(window: TimeWindow): SlotFilter {
  for (const field of ['shortSlot', 'mediumSlot'] as const) {
    const slots = slotsCovering(window, field);
    if (slots.length <= MAX_SLOTS) return { field, slots };
  }
  return { field: 'longSlot', slots: slotsCovering(window, 'longSlot') };
}
