export type PlaceRefusal = 'outside_bangladesh' | 'label_missing' | 'label_too_long';
