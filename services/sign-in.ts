import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut as signOutOfFirebase,
} from 'firebase/auth';

import { VERIFY_CODE } from '@/domain/calls/sign-in';
import type { Locale } from '@/domain/locale';

import { callServer } from './call-server';
import { parts } from './parts';

export async function signInWithCode(phone: string, code: string, locale: Locale): Promise<void> {
  const { token } = await callServer(VERIFY_CODE, { phone, code, locale });
  await signInWithCustomToken(parts().firebase.auth, token);
}

export function signOut(): Promise<void> {
  return signOutOfFirebase(parts().firebase.auth);
}

export function watchSignIn(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(parts().firebase.auth, (user) => onChange(user?.uid ?? null));
}
