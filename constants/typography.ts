/** How far the system's text size may scale each role. Text in a fixed shape stops first. */
const SCALE_LIMIT = { chip: 1.35, title: 1.5, body: 1.6 } as const;

/** Past this text scale, things that sit side by side are stacked. */
export const STACK_ABOVE_SCALE = 1.35;

export const TYPE = {
  amount: { size: 44, weight: '800', scaleLimit: SCALE_LIMIT.chip },
  question: { size: 36, weight: '800', scaleLimit: SCALE_LIMIT.chip },
  narrowQuestion: { size: 28, weight: '800', scaleLimit: SCALE_LIMIT.chip },
  title: { size: 22, weight: '800', scaleLimit: SCALE_LIMIT.title },
  header: { size: 17, weight: '700', scaleLimit: SCALE_LIMIT.title },
  button: { size: 16, weight: '700', scaleLimit: SCALE_LIMIT.title },
  strong: { size: 15, weight: '700', scaleLimit: SCALE_LIMIT.body },
  body: { size: 15, weight: '400', scaleLimit: SCALE_LIMIT.body },
  label: { size: 13, weight: '700', scaleLimit: SCALE_LIMIT.chip },
  caption: { size: 12, weight: '400', scaleLimit: SCALE_LIMIT.body },
} as const;

export type TypeRole = keyof typeof TYPE;

/** Bangla's vowel signs sit above and below the line, and are clipped by Latin leading. */
export const LINE_HEIGHT = { en: 1.3, bn: 1.5 } as const;

/** Android picks a bundled font's weight by family name, not by `fontWeight`. */
export const BANGLA_FONT = {
  '400': 'HindSiliguri_400Regular',
  '700': 'HindSiliguri_700Bold',
  '800': 'HindSiliguri_700Bold',
} as const;
