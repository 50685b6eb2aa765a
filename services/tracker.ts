import type { Fix } from '@/domain/ping';
import type { Ride } from '@/domain/ride';

/** Follows the phone's position during a ride. Starting and stopping can both be repeated. */
export type Tracker = {
  /** Sends this rider's pings until stopped, or until they are no longer travelling. */
  start: (ride: Ride, userId: string) => Promise<void>;
  stop: () => Promise<void>;
  /** The best position to be had within a few seconds. It never asks for permission, and never fails. */
  locate: () => Promise<Fix | null>;
};
