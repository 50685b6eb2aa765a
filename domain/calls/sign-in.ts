import { z } from 'zod';

import { LOCALES } from '../locale';
import { phoneSchema } from '../phone';
import { codeSchema } from '../sign-in-code';
import { defineCall } from './call';

/** Known and unknown numbers get the same reply. */
export const REQUEST_CODE = defineCall()(
  'requestCode',
  'anyone',
  z.object({ phone: phoneSchema, locale: z.enum(LOCALES) }),
);

/** `locale` becomes the language of a new account. */
export const VERIFY_CODE = defineCall<{ token: string }>()(
  'verifyCode',
  'anyone',
  z.object({ phone: phoneSchema, code: codeSchema, locale: z.enum(LOCALES) }),
);
