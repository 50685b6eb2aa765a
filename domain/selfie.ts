import { z } from 'zod';

import { because } from './refusal';
import type { Instant } from './time';

export const SELFIE_MAX_SIDE_PX = 640;
export const SELFIE_MAX_BYTES = 200 * 1024;
/** Bounds what one account can cost in face detection. */
export const DAILY_SELFIES = 10;
/** Once the phone has refused this many photos, the user may send one all the same. */
export const REFUSALS_BEFORE_OPERATOR = 3;

const CLEAR_FACE_CONFIDENCE = 0.8;
/** Any narrower, and the face is someone in the distance. */
const CLEAR_FACE_WIDTH_SHARE = 0.15;

/** Base64 spends four characters on three bytes. */
export const jpegBase64Schema = z
  .string()
  .max(Math.floor(SELFIE_MAX_BYTES / 3) * 4, because('selfie_too_large'));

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

/** Both run from 0 to 1. `widthShare` is the face's width over the photo's. */
export type Face = { confidence: number; widthShare: number };

export type FaceFault = 'no_face' | 'several_faces';

/** A count of null means that the detector failed, which is no fault of the photo. */
export function faceFault(faceCount: number | null): FaceFault | null {
  if (faceCount === null || faceCount === 1) return null;
  return faceCount === 0 ? 'no_face' : 'several_faces';
}

export function judgeFaces(faces: Face[]): SelfieCheck {
  const fault = faceFault(faces.length);
  if (fault) return fault;
  const [{ confidence, widthShare }] = faces;
  const isClear = confidence >= CLEAR_FACE_CONFIDENCE && widthShare >= CLEAR_FACE_WIDTH_SHARE;
  return isClear ? 'one_face' : 'unclear';
}
