/** Follows the phone's position during a ride. */
export type Tracker = { start: () => Promise<void>; stop: () => Promise<void> };
