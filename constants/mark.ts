/** Pothmil's mark, on a 100 × 100 grid: two paths that meet and go on as one. */
export const MARK = {
  strokeWidth: 9,
  joiningPath: 'M74 80 C74 58 50 66 50 42',
  mainPath: 'M26 80 C26 58 50 66 50 42 L50 32',
  joiningStart: { cx: 74, cy: 80, r: 8 },
  mainStart: { cx: 26, cy: 80, r: 8 },
  destination: { cx: 50, cy: 22, r: 10 },
} as const;
