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

/** `defineCall<Response>()(name, caller, schema)`: two steps, so that the response is named and the request inferred. */
export function defineCall<Response = void>() {
  return <Schema extends z.ZodType>(
    name: string,
    caller: Caller,
    request: Schema,
  ): Call<Schema, Response> => ({ name, caller, request });
}

/** A document id. With no slash it is safe in a path, and with no underscore two can be joined by one. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const onRideSchema = z.object({ rideId: idSchema });
export const onSeatSchema = onRideSchema.extend({ riderId: idSchema });
