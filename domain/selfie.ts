import type { Instant } from './time';

export const SELFIE_MAX_SIDE_PX = 640;
export const SELFIE_MAX_BYTES = 200 * 1024;

/** What the server's detector made of the photo. */
export type SelfieCheck = 'one_face' | 'no_face' | 'several_faces' | 'unclear' | 'not_checked';

export type Selfie = {
  userId: string;
  jpegBase64: string;
  /** Rises with each upload, so that a decision on an older photo can be refused. */
  version: number;
  check: SelfieCheck;
  /** True while the photo is in the operators' queue. */
  awaitsReview: boolean;
  uploadedAt: Instant;
};
