import { z } from 'zod';

import { because } from './refusal';
import { toOneLine } from './typed-text';

const NAME_MIN_LENGTH = 2;
export const NAME_MAX_LENGTH = 40;

export const nameFormSchema = z.object({
  name: z
    .string()
    .overwrite(toOneLine)
    .max(NAME_MAX_LENGTH, because('name_length'))
    // Spread into characters, because a single emoji has a `length` of two.
    .refine((name) => [...name].length >= NAME_MIN_LENGTH, because('name_length')),
});

export type NameForm = z.output<typeof nameFormSchema>;
