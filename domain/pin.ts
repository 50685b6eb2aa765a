import { z } from 'zod';

import { isInBangladesh } from './bangladesh';
import type { Pin } from './point';
import { because } from './refusal';
import { toOneLine } from './typed-text';

export const LABEL_MAX_LENGTH = 80;

export const pointSchema = z
  .object({ lat: z.number(), lng: z.number() })
  .refine(isInBangladesh, because('outside_bangladesh'));

export const labelSchema = z
  .string()
  .overwrite(toOneLine)
  .min(1, because('label_missing'))
  .max(LABEL_MAX_LENGTH, because('label_too_long'));

export const pinSchema = pointSchema.safeExtend({ label: labelSchema });

/** A form's place field, which starts empty. */
export const chosenPinSchema = pinSchema
  .nullable()
  .pipe(z.custom<Pin>((pin) => pin !== null, because('place_missing')));

export const stretchSchema = z.object({ pickup: pinSchema, drop: pinSchema });
