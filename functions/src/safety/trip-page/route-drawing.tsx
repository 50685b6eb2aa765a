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
      <g fill={COLOR.text} textAnchor="middle">
        <text {...toXy(northEnd)} dy={LABEL_DY.above}>
          {northEnd.label}
        </text>
        <text {...toXy(southEnd)} dy={LABEL_DY.below}>
          {southEnd.label}
        </text>
      </g>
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
