import { useEffect, useState } from 'react';

import { useFirebase } from './use-firebase';

/** Null until Firebase has looked for this tab's sign-in. */
export function useIsSignedIn(): boolean | null {
  const { auth } = useFirebase();
  const [isSignedIn, setIsSignedIn] = useState<boolean | null>(null);
  useEffect(() => auth.onAuthStateChanged((user) => setIsSignedIn(user !== null)), [auth]);
  return isSignedIn;
}
