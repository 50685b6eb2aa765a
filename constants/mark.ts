/** Pothmil's mark, on a 100 × 100 grid: two paths that meet and go on as one. */
export const MARK = {
  strokeWidth: 9,
  joiningPath: 'M12 74 C38 74 30 50 56 50',
  mainPath: 'M12 26 C38 26 30 50 56 50 L70 50',
  joiningStart: { cx: 12, cy: 74, r: 8 },
  mainStart: { cx: 12, cy: 26, r: 8 },
  destination: { cx: 81, cy: 50, r: 10 },
} as const;
