export type PlaceRefusal = never;
