import type { Action } from '../action';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

export const signInActions: Action[] = [requestCode, verifyCode];
