import { z } from 'zod';

import { jpegBase64Schema } from '../selfie';
import { GENDERS } from '../user';
import { defineCall } from './call';

/** The verdict arrives on the user's profile. Someone already verified keeps the selfie that verified them. */
export const UPLOAD_SELFIE = defineCall()(
  'uploadSelfie',
  'rider',
  z.object({ jpegBase64: jpegBase64Schema }),
);

export const DECLARE_GENDER = defineCall()(
  'declareGender',
  'rider',
  z.object({ gender: z.enum(GENDERS) }),
);
