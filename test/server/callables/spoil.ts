const HUGE_TEXT = 'x'.repeat(1_000_000);

/** Each takes a part of a valid request and its name, and returns the bad values to try there. */
export const SPOILERS = {
  missing: () => [undefined],
  'of the wrong type': (value) => [typeof value === 'string' ? 7 : '7', [[]]],
  'a path in place of an id': (_, name) => (/(^id|Id)$/.test(name) ? ['a/seats/b', '..', ''] : []),
  oversized: (value) => {
    if (typeof value === 'string') return [HUGE_TEXT];
    if (typeof value === 'number') return [Number.MAX_VALUE, -Number.MAX_VALUE];
    return Array.isArray(value) ? [Array(1000).fill(value).flat()] : [];
  },
};

/** Every copy of `value` with one part spoiled, at any depth, and the whole of it spoiled too. */
export function spoiledCopies(value, spoil, name = 'request') {
  const whole = spoil(value, name).map((copy) => ({ where: name, copy }));
  if (typeof value !== 'object' || value === null) return whole;

  const inParts = Object.entries(value).flatMap(([key, part]) =>
    spoiledCopies(part, spoil, key).map(({ where, copy }) => ({
      where: `${name}.${where}`,
      copy: Array.isArray(value) ? value.with(key, copy) : { ...value, [key]: copy },
    })),
  );
  return [...whole, ...inParts];
}
