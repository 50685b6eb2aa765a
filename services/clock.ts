import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { parts } from './parts';

const TOLERANCE_MS = 5 * MINUTE_MS;

/** Compares the phone's clock with the server's, which a new sign-in token carries. */
export async function isClockWrong(): Promise<boolean> {
  const { auth } = parts().firebase;
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) return false;

  const differsFromToken = async ({ renew }: { renew: boolean }): Promise<boolean> => {
    const { claims } = await user.getIdTokenResult(renew);
    return Math.abs(Date.now() - Number(claims.iat) * SECOND_MS) > TOLERANCE_MS;
  };

  return (await differsFromToken({ renew: false })) && differsFromToken({ renew: true });
}
