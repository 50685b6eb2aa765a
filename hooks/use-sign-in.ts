// Neither call is retried by itself: a second guess would cost an attempt, and a second request an SMS.
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { isRefusal } from '@/domain/refusal';
import { announcedWait, CODE_LENGTH, type CodeWait } from '@/domain/sign-in-code';
import { SECOND_MS } from '@/domain/time';
import { askForCode, signInWithToken, tradeCodeForToken } from '@/services/sign-in';

import type { Mutation } from './use-call';
import { useLocale } from './use-locale';
import { useNow } from './use-now';

export function useAskForCode(): Mutation<string, CodeWait> {
  const locale = useLocale();
  return useMutation({ mutationFn: (phone: string) => askForCode(phone, locale), retry: false });
}

/** What is left of a wait, second by second, and a way to begin another. */
function useCountdown(first: CodeWait): [CodeWait, (wait: CodeWait) => void] {
  const now = useNow(SECOND_MS);
  const [wait, setWait] = useState({ ...first, since: now });
  const waitMs = Math.max(0, wait.waitMs - Math.max(0, now - wait.since));
  return [{ waitMs, isLocked: wait.isLocked }, (next) => setWait({ ...next, since: Date.now() })];
}

export type CodeEntry = CodeWait & {
  code: string;
  error: Error | null;
  isChecking: boolean;
  isResending: boolean;
  wasResent: boolean;
  /** A lock has run out. It took the code with it, so a new one is needed. */
  wasLocked: boolean;
  /** Takes the digits so far, and submits them once there are six. */
  type: (code: string) => void;
  submit: () => void;
  resend: () => void;
};

export function useCodeEntry(phone: string, firstWait: CodeWait): CodeEntry {
  const locale = useLocale();
  const [code, setCode] = useState('');
  const [wait, beginWait] = useCountdown(firstWait);
  const resending = useAskForCode();
  // A code works once, so its token is kept in case the network drops before Firebase has taken it.
  const token = useRef<string | null>(null);

  const guess = useMutation({
    async mutationFn(digits: string) {
      token.current ??= await tradeCodeForToken(phone, digits, locale);
      await signInWithToken(token.current);
    },
    retry: false,
    onMutate: resending.reset,
    onError(error) {
      if (isRefusal(error, 'code_wrong', 'code_expired', 'code_locked')) setCode('');
      const lock = announcedWait(error);
      if (lock) beginWait(lock);
    },
  });

  return {
    waitMs: wait.waitMs,
    isLocked: wait.isLocked && wait.waitMs > 0,
    wasLocked: wait.isLocked && wait.waitMs === 0,
    code,
    error: guess.error ?? resending.error,
    isChecking: guess.isPending,
    isResending: resending.isPending,
    wasResent: resending.data?.isLocked === false,
    type(digits) {
      if (digits === code || guess.isPending) return;
      setCode(digits);
      if (digits.length === CODE_LENGTH) guess.mutate(digits);
    },
    submit: () => guess.mutate(code),
    resend() {
      token.current = null;
      setCode('');
      guess.reset();
      resending.mutate(phone, { onSuccess: beginWait });
    },
  };
}
