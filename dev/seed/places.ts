import { METRES_PER_DEGREE_LAT } from '@/domain/geo';
import type { Locale } from '@/domain/locale';
import { placePin } from '@/domain/nearby-places';
import { PLACES } from '@/domain/place-list';
import type { Pin } from '@/domain/point';

export function pinAt(englishName: string, locale: Locale = 'en'): Pin {
  const place = PLACES.find(({ name }) => name.en === englishName);
  if (!place) throw new Error(`The place list has no ${englishName}.`);
  return placePin(place, locale);
}

/** A point this many kilometres up a line that runs due north through Dhaka. */
export function km(distance: number): Pin {
  const lat = 23.7 + (distance * 1000) / METRES_PER_DEGREE_LAT;
  return { lat, lng: 90.4, label: `Km ${distance}` };
}
