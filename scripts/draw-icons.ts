// Redraws the app's icons and splash image from the mark.
import sharp from 'sharp';

import { MARK } from '@/constants/mark';
import { COLOR } from '@/constants/palette';

type Picture = { file: string; sidePx: number; margin: number; ground?: boolean; ink?: string };

const PICTURES: Picture[] = [
  { file: 'icon.png', sidePx: 1024, margin: 22, ground: true },
  // Android crops an adaptive icon to its middle two thirds.
  { file: 'adaptive-icon.png', sidePx: 1024, margin: 45 },
  { file: 'splash.png', sidePx: 512, margin: 5 },
  { file: 'notification-icon.png', sidePx: 96, margin: 0, ink: 'white' },
];

function circle({ cx, cy, r }: Record<'cx' | 'cy' | 'r', number>, paint: string): string {
  return `<circle cx="${cx}" cy="${cy}" r="${r}" ${paint}/>`;
}

function draw({ sidePx, margin, ground, ink }: Picture): string {
  const main = ink ?? COLOR.accentPale;
  const joining = ink ?? COLOR.accent;
  const side = 100 + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}" viewBox="${-margin} ${-margin} ${side} ${side}">
    <radialGradient id="glow"><stop stop-color="${COLOR.accentDeep}"/><stop offset="1" stop-color="${COLOR.page}"/></radialGradient>
    <rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" fill="${ground ? 'url(#glow)' : 'none'}"/>
    <g fill="none" stroke-width="${MARK.strokeWidth}" stroke-linecap="round">
      <path d="${MARK.joiningPath}" stroke="${joining}"/>
      <path d="${MARK.mainPath}" stroke="${main}"/>
      ${circle(MARK.destination, `stroke="${main}"`)}
    </g>
    ${circle(MARK.joiningStart, `fill="${joining}"`)}
    ${circle(MARK.mainStart, `fill="${main}"`)}
  </svg>`;
}

for (const picture of PICTURES) {
  void sharp(Buffer.from(draw(picture))).toFile(`assets/${picture.file}`);
}
