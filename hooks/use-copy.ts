import { useMutation } from '@tanstack/react-query';

import { copyText } from '@/services/clipboard';

import type { Mutation } from './use-call';

export function useCopy(): Mutation<string, boolean> {
  return useMutation({ mutationFn: (text: string) => copyText(text) });
}
