// From bd-geodata by Md. Ashraful Islam (MIT). Its main entry would add a megabyte of unions to the app.
import districts from 'bd-geodata/data/districts.json';

import { inArea, type PlaceEntry } from './place';

type Town = { en: string; bn: string; lat: number; lng: number };

/** By the package's `division_id`. */
const DIVISIONS: Record<string, [en: string, bn: string]> = {
  1: ['Chattogram Division', 'চট্টগ্রাম বিভাগ'],
  2: ['Rajshahi Division', 'রাজশাহী বিভাগ'],
  3: ['Khulna Division', 'খুলনা বিভাগ'],
  4: ['Barishal Division', 'বরিশাল বিভাগ'],
  5: ['Sylhet Division', 'সিলেট বিভাগ'],
  6: ['Dhaka Division', 'ঢাকা বিভাগ'],
  7: ['Rangpur Division', 'রংপুর বিভাগ'],
  8: ['Mymensingh Division', 'ময়মনসিংহ বিভাগ'],
};

/** Model-written changes to the package's values, by its name for the district. */
const CORRECTIONS: Record<string, Partial<Town>> = {
  // Today's usual spellings.
  Barisal: { en: 'Barishal' },
  Comilla: { en: 'Cumilla' },
  Coxsbazar: { en: "Cox's Bazar" },
  Jhalakathi: { en: 'Jhalokati' },
  // The package's point is about 2 to 4 km from the town centre, too far for a ride to match.
  Dhaka: { lat: 23.7272, lng: 90.4105 },
  Jhenaidah: { lat: 23.545, lng: 89.1726 },
  Naogaon: { lat: 24.809, lng: 88.945 },
  Pirojpur: { lat: 22.5791, lng: 89.9759 },
  Rajshahi: { lat: 24.3666, lng: 88.6 },
};

const OTHER_NAMES: Record<string, string[]> = {
  Barishal: ['Barisal', 'Borishal'],
  Bogura: ['Bogra'],
  Brahmanbaria: ['B Baria', 'বি বাড়িয়া'],
  Chapainawabganj: ['Chapai Nawabganj', 'চাঁপাই নবাবগঞ্জ'],
  Chattogram: ['Chittagong', 'Chottogram', 'CTG', 'চিটাগাং', 'চাটগাঁ'],
  Cumilla: ['Comilla', 'Kumilla'],
  Dhaka: ['Dacca'],
  Gazipur: ['Joydebpur', 'জয়দেবপুর'],
  Habiganj: ['Hobigonj'],
  Jashore: ['Jessore', 'Joshor'],
  Jhalokati: ['Jhalakathi', 'Jhalakati'],
  Jhenaidah: ['Jhenida', 'Jhinaidaha'],
  Joypurhat: ['Jaipurhat'],
  Khagrachhari: ['Khagrachari'],
  Lakshmipur: ['Laxmipur', 'Lokkhipur'],
  Moulvibazar: ['Maulvi Bazar'],
  Mymensingh: ['Moymonsingh', 'Momenshahi'],
  Narsingdi: ['Narshingdi', 'Norsingdi'],
  Netrokona: ['Netrakona'],
  Noakhali: ['Maijdee', 'মাইজদী'],
  Rangamati: ['রাঙামাটি'],
  Sylhet: ['Silet', 'Srihatta'],
};

export const TOWNS: PlaceEntry[] = districts.flatMap((district) => {
  const { en, bn, lat, lng }: Town = {
    en: district.name,
    bn: district.bn_name.normalize('NFC'),
    lat: Number(district.lat),
    lng: Number(district.lon),
    ...CORRECTIONS[district.name],
  };
  const otherNames = OTHER_NAMES[en] ?? [];
  return inArea(...DIVISIONS[district.division_id], [['town', lat, lng, en, bn, ...otherNames]]);
});
