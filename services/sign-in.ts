import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut as signOutOfFirebase,
} from 'firebase/auth';

import { REQUEST_CODE, VERIFY_CODE } from '@/domain/calls/sign-in';
import type { Locale } from '@/domain/locale';
import { announcedWait, type CodeWait, RESEND_GAP_MS } from '@/domain/sign-in-code';

import { callServer } from './call-server';
import { parts } from './parts';

/** "Too soon" is no failure: a code is already on its way, perhaps from a call whose reply was lost. */
export async function askForCode(phone: string, locale: Locale): Promise<CodeWait> {
  try {
    await callServer(REQUEST_CODE, { phone, locale });
    return { waitMs: RESEND_GAP_MS, isLocked: false };
  } catch (error) {
    const wait = announcedWait(error);
    if (!wait) throw error;
    return wait;
  }
}

export async function tradeCodeForToken(
  phone: string,
  code: string,
  locale: Locale,
): Promise<string> {
  return (await callServer(VERIFY_CODE, { phone, code, locale })).token;
}

export async function signInWithToken(token: string): Promise<void> {
  await signInWithCustomToken(parts().firebase.auth, token);
}

export function signOut(): Promise<void> {
  return signOutOfFirebase(parts().firebase.auth);
}

export function watchSignIn(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(parts().firebase.auth, (user) => onChange(user?.uid ?? null));
}
