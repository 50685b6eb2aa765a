import { useEffect, useState } from 'react';

/** Turns true once the component has been mounted for this long. */
export function useHasLasted(ms: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);

  return hasLasted;
}
