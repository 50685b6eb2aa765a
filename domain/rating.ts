import type { Instant } from './time';

export type Rating = {
  rideId: string;
  fromId: string;
  toId: string;
  stars: number;
  comment: string;
  createdAt: Instant;
};
