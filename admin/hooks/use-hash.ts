import { useSyncExternalStore } from 'react';

function watchHash(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

/** What follows the # in the address. */
export function useHash(): string {
  return useSyncExternalStore(watchHash, () => location.hash.slice(1));
}
