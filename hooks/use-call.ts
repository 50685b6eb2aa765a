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

/**
 * Runs an action and then a next step. A listener often redraws the screen before the reply arrives,
 * and `mutate` drops its callback once its button is gone. A failure is left in `action.error`.
 */
export function runThen<Input>(action: Mutation<Input>, input: Input, next: () => void): void {
  action.mutateAsync(input).then(next, () => {});
}
