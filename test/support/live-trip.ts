import { waitFor } from '@testing-library/react-native';

import { addContact } from '@/dev/seed/riders';
import { rideUnderWay } from '@/dev/seed/rides';

import { gps } from './devices/location';
import { expectText, tap } from './gestures';
import { openApp } from './phone';

/** Joya's two emergency contacts. Only Ammu is trusted with the trip link. */
export const AMMU = '+8801811111111';
export const BHAIYA = '+8801822222222';

export const expectTracking = () => waitFor(() => expect(gps.updates).not.toBeNull());
export const expectNoTracking = () => waitFor(() => expect(gps.updates).toBeNull());

/** Joya is aboard Hasan's ride, and has yet to allow location. */
export async function openLiveTrip() {
  const scene = await rideUnderWay();
  await addContact(scene.joiner, { phone: AMMU });
  await addContact(scene.joiner, { id: '2', name: 'Bhaiya', phone: BHAIYA, isTrusted: false });
  await openApp(scene.joiner, `/ride/${scene.rideId}/live`);
  await expectText('Share trip');
  return scene;
}

export async function openTrackedTrip() {
  const scene = await openLiveTrip();
  await tap('Allow location');
  await expectTracking();
  return scene;
}
