import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';

import { REQUEST_CODE, VERIFY_CODE } from '@/domain/calls/sign-in';

import { callServer } from '../firebase';
import { useFirebase } from './use-firebase';
import { useWords } from './use-words';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const firebase = useFirebase();
  const { locale } = useWords();
  return useMutation({
    mutationFn: (phone: string) => callServer(firebase, REQUEST_CODE, { phone, locale }),
  });
}

export function useVerifyCode(phone: string): UseMutationResult<void, Error, string> {
  const firebase = useFirebase();
  const { locale } = useWords();
  return useMutation({
    mutationFn: async (code: string) => {
      const { token } = await callServer(firebase, VERIFY_CODE, { phone, code, locale });
      await signInWithCustomToken(firebase.auth, token);
    },
  });
}
