import type { Locale } from '../locale';
import type { Point } from '../point';

export type Place = Point & {
  id: string;
  name: Record<Locale, string>;
  area: Record<Locale, string>;
  kind: 'junction' | 'stop' | 'metro' | 'campus' | 'landmark' | 'town';
};

/** `otherNames` are searched and never shown. */
export type PlaceEntry = { place: Place; otherNames: string[] };

type PlaceRow = [
  kind: Place['kind'],
  lat: number,
  lng: number,
  en: string,
  bn: string,
  ...otherNames: string[],
];

function toId(englishName: string): string {
  return englishName.toLowerCase().replace(/'/g, '').replace(/\W+/g, '-');
}

export function inArea(areaEn: string, areaBn: string, rows: PlaceRow[]): PlaceEntry[] {
  const area = { en: areaEn, bn: areaBn };
  return rows.map(([kind, lat, lng, en, bn, ...otherNames]) => ({
    place: { id: toId(en), kind, lat, lng, name: { en, bn }, area },
    otherNames,
  }));
}
