import { createContext, use } from 'react';

import type { Firebase } from '../firebase';

export const FirebaseContext = createContext<Firebase | null>(null);

export function useFirebase(): Firebase {
  const firebase = use(FirebaseContext);
  if (!firebase) throw new Error('The console must be drawn by createConsole.');
  return firebase;
}
