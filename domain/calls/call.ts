import { z } from 'zod';

/**
 * Who may make a call.
 * - `anyone`: signed in or not.
 * - `account`: a live account, even a suspended one (SOS, finishing a ride, deleting the account).
 * - `rider`: a live account that is not suspended.
 * - `operator`: a rider who also holds the operator role.
 */
export type Caller = 'anyone' | 'account' | 'rider' | 'operator';

/** The contract of one callable, shared by the server and its clients. */
export type Call<Schema extends z.ZodType = z.ZodType, Response = unknown> = {
  name: string;
  caller: Caller;
  request: Schema;
  /** Never set. It carries the response's type. */
  response?: Response;
};

/** A document id. It cannot hold a slash or Firestore's reserved `__x__` form, so it is safe in a path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
