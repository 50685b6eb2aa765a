export type Point = { lat: number; lng: number };

/** A point with the name that a rider gave it. */
export type Pin = Point & { label: string };

/** Where a joiner wants to get on and off. */
export type Stretch = { pickup: Pin; drop: Pin };
