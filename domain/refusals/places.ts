export type PlaceRefusal =
  | 'outside_bangladesh'
  | 'label_missing'
  | 'label_too_long'
  | 'place_missing'
  | 'location_denied'
  | 'location_unknown';
