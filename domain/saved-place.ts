import { z } from 'zod';

import { chosenPinSchema, labelSchema } from './pin';
import type { Pin } from './point';

/** Firestore rules cannot count documents, so the limit on saved places is a set of fixed ids. */
export const SAVED_PLACE_IDS = ['home', 'work', '1', '2', '3', '4', '5', '6', '7', '8'] as const;

export type SavedPlace = Pin & {
  id: (typeof SAVED_PLACE_IDS)[number];
  /** The owner's private name for it, such as "Gym". Empty for Home and Work. Other riders see only `label`. */
  name: string;
};

export function hasOwnName(id: SavedPlace['id']): boolean {
  return id !== 'home' && id !== 'work';
}

export function savedPlaceFormSchema(
  id: SavedPlace['id'],
): z.ZodType<SavedPlace, { name: string; pin: Pin | null }> {
  return z
    .object({ name: hasOwnName(id) ? labelSchema : z.string(), pin: chosenPinSchema })
    .transform(({ name, pin }) => ({ ...pin, id, name }));
}
