import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { Call } from '@/domain/calls/call';

import { callServer } from '../firebase';
import { useFirebase } from './use-firebase';

/** Makes a change on the server, and stays pending until the page shows it. */
export function useChange<Schema extends z.ZodType>(
  call: Call<Schema, void>,
): UseMutationResult<void, Error, z.input<Schema>> {
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: z.input<Schema>) => callServer(firebase, call, request),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
