/** The work's result, or null if it fails or takes too long. The work itself carries on. */
export function within<T>(ms: number, work: Promise<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), ms);
    void work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
