import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';

import type { Call } from '@/domain/calls/call';
import { callServer } from '@/services/call-server';

export type Mutation<Input = void, Output = void> = UseMutationResult<Output, Error, Input>;

/** Calls the server when asked. A lost connection is retried once, which is safe as repeating an action changes nothing. */
export function useCall<Schema extends z.ZodType, Response>(
  call: Call<Schema, Response>,
): Mutation<z.input<Schema>, Response> {
  return useMutation({ mutationFn: (request: z.input<Schema>) => callServer(call, request) });
}
