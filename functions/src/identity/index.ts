import type { Action } from '../action';
import { declareGender } from './declare-gender';
import { uploadSelfie } from './upload-selfie';

export const identityActions: Action[] = [uploadSelfie, declareGender];
