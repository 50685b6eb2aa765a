/** A city at night: a blue-black ground and one luminous colour. LOOK.md says where each is used. */
export const COLOR = {
  page: '#070B10',
  card: '#0E161E',
  raised: '#14202B',
  outline: '#1F3040',
  /** Laid over a blur, and dense enough to read on alone, as Android draws no blur. */
  glass: '#0B1219EB',
  scrim: '#000000A6',

  accent: '#14B8A6',
  accentPale: '#99F6E4',
  onAccentPale: '#042F2E',
  accentDeep: '#0A3A3A',

  text: '#F1F5F9',
  muted: '#9AA8B6',

  good: '#4ADE80',
  waiting: '#FBBF24',
  bad: '#F87171',
  info: '#60A5FA',

  /** For SOS and nothing else. */
  sos: '#DC2626',
  onSos: '#FFFFFF',
} as const;

export const HERO_GRADIENT = [COLOR.accentDeep, COLOR.card] as const;
export const BAND_GRADIENT = [COLOR.accentDeep, COLOR.page] as const;

export const TONE = {
  plain: COLOR.text,
  muted: COLOR.muted,
  accent: COLOR.accentPale,
  good: COLOR.good,
  waiting: COLOR.waiting,
  bad: COLOR.bad,
  info: COLOR.info,
} as const;

export type Tone = keyof typeof TONE;

const ALPHA_12_PERCENT = '1F';
const ALPHA_28_PERCENT = '47';

type Tint = { backgroundColor: string; borderColor: string; borderWidth: number };

/** The one recipe behind chips, badges, banners and icon tiles. Their text or icon takes `TONE[tone]`. */
export function tint(tone: Tone): Tint {
  const base = tone === 'accent' ? COLOR.accent : TONE[tone];
  return {
    backgroundColor: base + ALPHA_12_PERCENT,
    borderColor: base + ALPHA_28_PERCENT,
    borderWidth: 1,
  };
}
