import { MIN_TOUCH, RADIUS, SPACE } from '@/constants/layout';
import { COLOR, tint } from '@/constants/palette';
import { LINE_HEIGHT, TYPE } from '@/constants/typography';

/** Type is set in rem, so that it follows the browser's text size. */
const POINTS_A_REM = 16;

/** Hands the app's tokens to the stylesheets, as `--color-card`, `--space-gap`, `--type-body` and so on. */
export function applyTheme({ style }: HTMLElement): void {
  const set = (name: string, value: string): void => style.setProperty(`--${name}`, value);

  for (const [name, colour] of Object.entries(COLOR)) set(`color-${name}`, colour);
  for (const [name, size] of Object.entries(RADIUS)) set(`radius-${name}`, `${size}px`);
  for (const [name, size] of Object.entries(SPACE)) set(`space-${name}`, `${size}px`);
  for (const [name, height] of Object.entries(LINE_HEIGHT)) set(`line-${name}`, String(height));
  for (const [name, { size }] of Object.entries(TYPE)) {
    set(`type-${name}`, `${size / POINTS_A_REM}rem`);
  }
  for (const tone of ['accent', 'bad'] as const) {
    set(`fill-${tone}`, tint(tone).backgroundColor);
    set(`hairline-${tone}`, tint(tone).borderColor);
  }
  set('min-touch', `${MIN_TOUCH}px`);
}
