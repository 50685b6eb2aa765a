import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { db } from '@/dev/functions/dev-server';
import { setGatewayFault, textsSentTo } from '@/dev/functions/sms-outbox';
import { addContact } from '@/dev/seed/riders';
import { completedRide, rideUnderWay } from '@/dev/seed/rides';
import { storedSosEvents } from '@/dev/seed/safety';
import { MINUTE_MS } from '@/domain/time';

import { gps } from '../support/devices/location';
import { composer } from '../support/devices/telephony';
import { expectStored, expectText, tap } from '../support/gestures';
import { openApp, restartApp, setNetwork } from '../support/phone';
import { holdSos, sendSos } from '../support/sos-gestures';

const AMMU = '+8801811111111';
const BHAIYA = '+8801822222222';

async function onLiveTrip() {
  const scene = await rideUnderWay();
  await addContact(scene.joiner, { phone: AMMU });
  await addContact(scene.joiner, { id: '2', name: 'Bhaiya', phone: BHAIYA });
  await openApp(scene.joiner, `/ride/${scene.rideId}/live`);
  await expectText('Share trip');
  return scene;
}

async function expectComposer(to, words) {
  await waitFor(() =>
    expect(composer.drafts.at(-1)).toEqual({ to, text: expect.stringContaining(words) }),
  );
}

test('a 1-second hold sends nothing, and says to keep holding', async () => {
  await onLiveTrip();

  await holdSos(1000);

  await new Promise((resolve) => setTimeout(resolve, 1200));
  expect(screen.getByText('Keep holding until the ring fills')).toBeOnTheScreen();
  expect(screen.queryByText('Call 999')).toBeNull();
  expect(await storedSosEvents()).toEqual([]);
});

test('a double press sends once', async () => {
  await onLiveTrip();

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
  await onLiveTrip();
  await sendSos();
  await expectText('SOS sent');
  await tap('Back');

  await tap('Your SOS is on. Tap to open it');

  await expectText('SOS sent');
  expect(await storedSosEvents()).toHaveLength(1);
});

test('when no fix comes in 3 seconds, the last known point is sent and marked as old', async () => {
  await onLiveTrip();
  gps.isSearching = true;
  gps.lastKnown = { lat: 23.71, lng: 90.4, at: Date.now() - 10 * MINUTE_MS };

  await sendSos();

  await expectText('SOS sent');
  expect(await textsSentTo(db, AMMU)).toEqual([
    expect.stringContaining('23.71000,90.40000 (last known'),
  ]);
});

test('with location denied, the SOS goes and says that there is no position', async () => {
  gps.permission = 'denied';
  await onLiveTrip();

  await sendSos();

  await expectText('Your phone couldn’t find your location.');
  expect(await textsSentTo(db, AMMU)).toEqual([expect.stringContaining('Location unknown.')]);
});

test('when one of two contacts is refused, the composer opens for that one', async () => {
  await onLiveTrip();
  await setGatewayFault(db, BHAIYA, 'refuse');

  await sendSos();

  await expectComposer([BHAIYA], '23.78102,90.41651');
  await expectText('Sent');
  await expectText('Not sent');
});

test('when the gateway hangs, Call 999 shows at once and the composer opens before the server gives up', async () => {
  await onLiveTrip();
  await setGatewayFault(db, AMMU, 'hang');

  await sendSos();

  await expectText('Call 999');
  expect(composer.drafts).toEqual([]);
  await expectComposer([AMMU, BHAIYA], 'Joya needs help');
  await expectText('Not sent');
});

test('after a cold start with no network, SOS opens the composer and is recorded on reconnecting', async () => {
  await onLiveTrip();
  await restartApp('offline');
  await tap(/Back to live trip/);

  await sendSos();

  await expectComposer([AMMU, BHAIYA], '23.78102,90.41651');
  expect(await storedSosEvents()).toEqual([]);
  await setNetwork('online');
  await expectStored(storedSosEvents, [{ lat: 23.78102, smsStatus: 'sent' }]);
});

test('an SOS whose reply was lost is not sent again after a restart', async () => {
  const { rideId } = await onLiveTrip();
  await setNetwork('deaf');
  await sendSos();
  await expectText('Send the SMS yourself');

  await restartApp();

  await screen.findAllByRole('tab');
  act(() => router.navigate(`/ride/${rideId}/sos`));
  await expectText('SOS sent');
  expect(await textsSentTo(db, AMMU)).toHaveLength(1);
});

test('SOS works on Settle up after the host pressed End, even from a cold start offline', async () => {
  const { rideId, joiner } = await completedRide();
  await addContact(joiner, { phone: AMMU });
  await openApp(joiner);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('phone-copy')).toContain('joinerStops'),
  );
  await restartApp('offline');
  await screen.findAllByRole('tab');
  act(() => router.navigate(`/ride/${rideId}/settle`));

  await sendSos();

  await expectComposer([AMMU], 'Joya needs help');
});

test('"I’m safe" tells the same contacts', async () => {
  await onLiveTrip();
  await sendSos();

  await tap('I’m safe');
  await tap('Yes, tell them');

  await expectText('Glad you are safe');
  expect((await textsSentTo(db, BHAIYA))[1]).toBe('Joya says: I am safe now. Pothmil');
});

test('an SOS that was called off while offline alarms nobody when it is recorded', async () => {
  await onLiveTrip();
  await setNetwork('offline');
  await sendSos();
  await tap('I’m safe');
  await tap('Yes, tell them');
  await expectComposer([AMMU, BHAIYA], 'I am safe now');

  await setNetwork('online');

  await expectText('Glad you are safe');
  expect(await textsSentTo(db, AMMU)).toEqual(['Joya says: I am safe now. Pothmil']);
});

test('in Bangla the dialler still gets 999 in ASCII digits', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { rideId, joiner } = await rideUnderWay();
  await openApp({ ...joiner, locale: 'bn' }, `/ride/${rideId}/sos`);

  await tap('৯৯৯-এ কল করুন');

  await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:999'));
});
