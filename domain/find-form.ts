import { z } from 'zod';

import { chosenPinSchema } from './pin';
import { journeySchema } from './search/journey';

export const findFormSchema = z
  .object({ ...journeySchema.shape, pickup: chosenPinSchema, drop: chosenPinSchema })
  .pipe(journeySchema);

export type FindForm = z.input<typeof findFormSchema>;

export const BLANK_FIND_FORM: FindForm = {
  pickup: null,
  drop: null,
  window: null,
  womenOnly: false,
};
