export type RideRefusal = never;
