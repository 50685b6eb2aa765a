import { type Fix, PING_INTERVAL_MS } from '@/domain/ping';
import type { Ride } from '@/domain/ride';
import { pointAtOffset } from '@/domain/route';
import { SECOND_MS } from '@/domain/time';
import { reportFailure } from '@/services/failures';
import { sendFreshPing } from '@/services/pings';
import type { Tracker } from '@/services/tracker';
import { findFix } from '@/services/trip-location';

const METRES_A_SECOND = 10;

let drive: { ride: Ride; timer: ReturnType<typeof setInterval> } | null = null;

/** Worked out from the ride's start, so that every phone on the ride agrees. */
function positionNow({ stops, startedAt }: Ride): Fix {
  const at = Date.now();
  const seconds = Math.max(0, at - (startedAt ?? at)) / SECOND_MS;
  return { ...pointAtOffset(stops, seconds * METRES_A_SECOND), at };
}

/** Drives along the route while the app is open, as Expo Go has no background location. */
export const simulatedDrive: Tracker = {
  async start(ride, userId) {
    const ping = (): Promise<void> => sendFreshPing(ride.id, userId).catch(reportFailure);
    clearInterval(drive?.timer);
    drive = { ride, timer: setInterval(ping, PING_INTERVAL_MS) };
    await ping();
  },
  async stop() {
    clearInterval(drive?.timer);
    drive = null;
  },
  locate: async () => (drive ? positionNow(drive.ride) : findFix()),
};
