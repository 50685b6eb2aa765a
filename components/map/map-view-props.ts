import { COLOR } from '@/constants/palette';
import type { Point } from '@/domain/point';

export const PIN_LOOK = {
  start: { color: COLOR.accentPale, size: 14 },
  via: { color: COLOR.accent, size: 10 },
  end: { color: COLOR.text, size: 14 },
  joiner: { color: COLOR.waiting, size: 12 },
  position: { color: COLOR.info, size: 18 },
} as const;

export type MapPin = Point & { id: string; kind: keyof typeof PIN_LOOK; label?: string };

/** The camera shows at least this much around what it is fitted to. */
export const FOCUS_MARGIN_M = 500;

/** A map fills its parent. */
export type MapViewProps = {
  /** The camera fits these points, and moves only when they change. */
  focus: Point[];
  route?: Point[];
  pins: MapPin[];
  /** How many points of the map lie under a header or a sheet. */
  covered?: { top: number; bottom: number };
  onPress?: (point: Point) => void;
};
