import { isInBangladesh } from './bangladesh';
import type { Point } from './point';
import { toAsciiDigits, toOneLine } from './typed-text';

/** One half of a pair. `axis` is null unless a compass letter came with it. */
type Angle = { degrees: number; axis: keyof Point | null };

const LINK = /geo:|https?:\/\/|\.[a-z]{2,}\//i;

/** Where map links keep a pair. A dropped pin comes before the centre of the view, which can be streets away. */
const PAIRS_IN_LINKS = [
  // Google Maps lists places opened earlier first, so the last pin is the shared one.
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?(-?[\d.]+)[, +]+(-?[\d.]*\d)/,
  /\/(?:place|search|dir\/)\/([^/,+]+)[,+]+([^/?\s]+)/,
  /(?:geo:|@|[?&](?:ll|center)=)(-?[\d.]+),[ +]?(-?[\d.]*\d)/i,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]*\d)/,
];

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const UNDER_SIXTY = String.raw`[0-5]?\d(?:\.\d+)?`;
const WITH_DEGREE_SIGN = `${NUMBER} ?°(?: ?${UNDER_SIXTY} ?'(?: ?${UNDER_SIXTY} ?")?)?`;
const DECIMAL = String.raw`\d{1,3}\.\d+`;
/** A bare whole number is no angle: "10 12" is far more likely to be a house and a road. */
const ANGLE = `[+-]?(?:${WITH_DEGREE_SIGN}|${DECIMAL})`;
const SEPARATOR = '[ ,;/]';

const WRITTEN_PAIRS = [
  new RegExp(`^(${ANGLE})${SEPARATOR}+(${ANGLE})$`),
  new RegExp(`^(${ANGLE} ?[NSEW])${SEPARATOR}*(${ANGLE} ?[NSEW])$`, 'i'),
  new RegExp(`^([NSEW] ?${ANGLE})${SEPARATOR}*([NSEW] ?${ANGLE})$`, 'i'),
];

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    // A link cut off in the middle of an escape may still hold its pair.
    return link;
  }
}

function pairsInLink(link: string): string[] {
  const decoded = decodeLink(link);
  return PAIRS_IN_LINKS.flatMap((pattern) => decoded.match(pattern)?.slice(1).join(',') ?? []);
}

function toPlainPair(text: string): string {
  return toOneLine(
    text
      .replace(/\b(?:latitude|longitude|lat|long|lon|lng) ?[:=]?/gi, ' ')
      .replace(/[()[\]{}<>]|[.,;।]$/g, ' ')
      .replace(/[º˚]/g, '°')
      .replace(/[′‘’]/g, "'")
      .replace(/[″“”]|''/g, '"')
      .replace(/−/g, '-'),
  );
}

function readAxis(text: string): Angle['axis'] {
  if (/[NS]/i.test(text)) return 'lat';
  return /[EW]/i.test(text) ? 'lng' : null;
}

function readAngle(text: string): Angle {
  const [degrees, minutes = 0, seconds = 0] = (text.match(/[\d.]+/g) ?? []).map(Number);
  const sign = /[-SW]/i.test(text) ? -1 : 1;
  return { degrees: sign * (degrees + minutes / 60 + seconds / 3600), axis: readAxis(text) };
}

function isOnEarth({ lat, lng }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

function toPoint(first: Angle, second: Angle): Point {
  const latFirst = { lat: first.degrees, lng: second.degrees };
  const lngFirst = { lat: second.degrees, lng: first.degrees };
  if (first.axis) return first.axis === 'lat' ? latFirst : lngFirst;
  return isInBangladesh(lngFirst) || !isOnEarth(latFirst) ? lngFirst : latFirst;
}

function readPair(text: string): Point | null {
  const plain = toPlainPair(text);
  const match = WRITTEN_PAIRS.map((pattern) => plain.match(pattern)).find(Boolean);
  if (!match) return null;

  const [first, second] = match.slice(1).map(readAngle);
  if (first.axis && first.axis === second.axis) return null;
  const point = toPoint(first, second);
  return isOnEarth(point) ? point : null;
}

/** The point in pasted coordinates or a map link. It may be abroad, so that the picker can say why it is refused. */
export function parseCoordinates(typed: string): Point | null {
  const text = toAsciiDigits(toOneLine(typed));
  const pairs = LINK.test(text) ? pairsInLink(text) : [text];
  // Android writes `geo:0,0?q=Farmgate` for a place that has only a name.
  return pairs.map(readPair).find((point) => point && (point.lat !== 0 || point.lng !== 0)) ?? null;
}
