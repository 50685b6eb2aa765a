import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { db } from '@/dev/functions/dev-server';
import { textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { rideUnderWay } from '@/dev/seed/rides';
import { storedSosEvents } from '@/dev/seed/safety';
import { END_RIDE } from '@/domain/calls/rides';

import { composer } from '../support/devices/telephony';
import { expectText, tap } from '../support/gestures';
import {
  AMMU,
  BHAIYA,
  expectNoTracking,
  openLiveTrip,
  openTrackedTrip,
} from '../support/live-trip';
import { openApp } from '../support/phone';
import { holdSos, sendSos } from '../support/sos-gestures';

test('a 1-second hold sends nothing, and says to keep holding', async () => {
  await openLiveTrip();

  await holdSos(1000);

  await new Promise((resolve) => setTimeout(resolve, 1200));
  expect(screen.getByText('Keep holding until the ring fills')).toBeOnTheScreen();
  expect(screen.queryByText('Call 999')).toBeNull();
  expect(await storedSosEvents()).toEqual([]);
});

test('a double press sends once', async () => {
  await openLiveTrip();

  await Promise.all([sendSos(), sendSos()]);

  await expectText('SOS sent');
  expect(await storedSosEvents()).toHaveLength(1);
  expect(await textsSentTo(db, AMMU)).toHaveLength(1);
  expect(composer.drafts).toEqual([]);
});

test('opening the SOS screen by a link raises nothing', async () => {
  const { rideId, joiner } = await rideUnderWay();

  await openApp(joiner, `/ride/${rideId}/sos`);

  await expectText('Hasan');
  await expectText('In danger?');
  expect(await storedSosEvents()).toEqual([]);
});

test('after leaving the SOS screen, one tap goes back to it', async () => {
  await openLiveTrip();
  await sendSos();
  await expectText('SOS sent');
  await tap('Back');

  await tap('Your SOS is on. Tap to open it');

  await expectText('SOS sent');
  expect(await storedSosEvents()).toHaveLength(1);
});

test('the host pressing End does not take the SOS screen away', async () => {
  const { rideId, host } = await openTrackedTrip();
  await sendSos();
  await expectText('SOS sent');

  await callAs(host, END_RIDE, { rideId });

  await expectNoTracking();
  expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
});

test('"I’m safe" tells the same contacts', async () => {
  await openLiveTrip();
  await sendSos();

  await tap('I’m safe');
  await tap('Yes, tell them');

  await expectText('Glad you are safe');
  expect((await textsSentTo(db, BHAIYA))[1]).toBe('Joya says: I am safe now. Pothmil');
});

test('in Bangla the dialler still gets 999 in ASCII digits', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { rideId, joiner } = await rideUnderWay();
  await openApp({ ...joiner, locale: 'bn' }, `/ride/${rideId}/sos`);

  await tap('৯৯৯-এ কল করুন');

  await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:999'));
});
