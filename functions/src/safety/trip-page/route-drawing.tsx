import { COLOR } from '@/constants/palette';
import { fitToFrame } from '@/domain/flat-map';
import type { Point } from '@/domain/point';
import type { ReactNode } from 'react';

import type { Trip } from './load-trip';

const MAP = { top: 0, width: 280, height: 150 };
const PADDING = 30;
const VIEW_BOX = [-PADDING, -PADDING, MAP.width + 2 * PADDING, MAP.height + 2 * PADDING].join(' ');
const MARGIN_M = 100;
const LABEL_DY = { above: -14, below: 24 };
const LABEL_MAX_LETTERS = 18;

type LabelProps = { x: number; y: number; dy: number; label: string };

/** SVG text does not wrap, so a label grows away from the nearer edge, and a long one is cut. */
function StopLabel({ label, ...place }: LabelProps): ReactNode {
  const letters = Array.from(new Intl.Segmenter().segment(label), ({ segment }) => segment);
  const isLong = letters.length > LABEL_MAX_LETTERS;
  return (
    <text {...place} fill={COLOR.text} textAnchor={place.x < MAP.width / 2 ? 'start' : 'end'}>
      {isLong ? `${letters.slice(0, LABEL_MAX_LETTERS).join('')}…` : label}
    </text>
  );
}

export function RouteDrawing({ trip, label }: { trip: Trip; label: string }): ReactNode {
  const { route, ownStops, fix } = trip;
  const { toXy } = fitToFrame([...route, ...ownStops, ...(fix ? [fix] : [])], MARGIN_M, MAP);
  const centre = (point: Point): { cx: number; cy: number } => ({
    cx: toXy(point).x,
    cy: toXy(point).y,
  });
  const line = route.map(toXy).flatMap(({ x, y }) => [x, y]);
  const [northEnd, southEnd] = [route[0], route[route.length - 1]].sort((a, b) => b.lat - a.lat);

  return (
    <svg role="img" aria-label={label} viewBox={VIEW_BOX} className="card">
      <polyline points={line.join(' ')} fill="none" stroke={COLOR.accent} strokeWidth={4} />
      {route.map((stop, index) => (
        <circle key={index} {...centre(stop)} r={5} fill={COLOR.accentPale} />
      ))}
      {ownStops.map((stop, index) => (
        <circle key={index} {...centre(stop)} r={5} fill={COLOR.waiting} />
      ))}
      <StopLabel {...toXy(northEnd)} dy={LABEL_DY.above} label={northEnd.label} />
      <StopLabel {...toXy(southEnd)} dy={LABEL_DY.below} label={southEnd.label} />
      {fix && (
        <circle
          id="position"
          {...centre(fix)}
          r={8}
          fill={COLOR.info}
          stroke={COLOR.info}
          strokeOpacity={0.3}
          strokeWidth={14}
        />
      )}
    </svg>
  );
}
