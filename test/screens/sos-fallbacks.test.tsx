import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { db } from '@/dev/functions/dev-server';
import { setGatewayFault, textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { addContact } from '@/dev/seed/riders';
import { bookedRide, completedRide } from '@/dev/seed/rides';
import { storedSosEvents } from '@/dev/seed/safety';
import { CANCEL_RIDE } from '@/domain/calls/rides';
import { MINUTE_MS } from '@/domain/time';
import * as storage from '@/services/storage';

import { leaveApp, returnToApp } from '../support/devices/app-state';
import { gps } from '../support/devices/location';
import { composer } from '../support/devices/telephony';
import { expectStored, expectText, tap } from '../support/gestures';
import { AMMU, BHAIYA, openLiveTrip } from '../support/live-trip';
import { goTo, openApp, restartApp, setNetwork } from '../support/phone';
import { expectComposer, sendSos } from '../support/sos-gestures';

describe('when the phone fails', () => {
  test('when no fix comes in 3 seconds, the last known point is sent and marked as old', async () => {
    await openLiveTrip();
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
    await openLiveTrip();

    await sendSos();

    await expectText('Your phone couldn’t find your location.');
    expect(await textsSentTo(db, AMMU)).toEqual([expect.stringContaining('Location unknown.')]);
  });

  test('with its storage full, the SOS still goes and its result shows', async () => {
    await openLiveTrip();
    const write = jest.spyOn(storage, 'updateStored').mockRejectedValue(new Error('SQLITE_FULL'));

    await sendSos();

    await expectText('SOS sent').finally(() => write.mockRestore());
  });
});

describe('when the gateway fails', () => {
  test('when one of two contacts is refused, the composer opens for that one', async () => {
    await openLiveTrip();
    await setGatewayFault(db, BHAIYA, 'refuse');

    await sendSos();

    await expectComposer([BHAIYA], '23.78102,90.41651');
    await expectText('Sent');
    await expectText('Not sent');
  });

  test('when the gateway hangs, Call 999 shows at once and the composer opens before the server gives up', async () => {
    await openLiveTrip();
    await setGatewayFault(db, AMMU, 'hang');

    await sendSos();

    await expectText('Call 999');
    expect(composer.drafts).toEqual([]);
    await expectComposer([AMMU, BHAIYA], 'Joya needs help');
    await expectText('Not sent');
  });

  test('the composer waits for a rider who is in the dialler', async () => {
    await openLiveTrip();
    await setGatewayFault(db, AMMU, 'refuse');
    await sendSos();
    leaveApp();
    await expectText('The SMS didn’t reach everyone');
    expect(composer.drafts).toEqual([]);

    returnToApp();

    await expectComposer([AMMU], 'Joya needs help');
  });
});

describe('when the network fails', () => {
  test('after a cold start with no network, SOS opens the composer and is recorded on reconnecting', async () => {
    await openLiveTrip();
    await restartApp('offline');
    await tap(/Back to live trip/);

    await sendSos();

    await expectComposer([AMMU, BHAIYA], '23.78102,90.41651');
    expect(await storedSosEvents()).toEqual([]);
    await setNetwork('online');
    await expectStored(storedSosEvents, [{ lat: 23.78102, smsStatus: 'sent' }]);
  });

  test('an SOS whose reply was lost is not sent again after a restart', async () => {
    const { rideId } = await openLiveTrip();
    await setNetwork('deaf');
    await sendSos();
    await expectText('Send the SMS yourself');

    await restartApp();

    await goTo(`/ride/${rideId}/sos`);
    await expectText('SOS sent');
    expect(await textsSentTo(db, AMMU)).toHaveLength(1);
  });

  test('SOS works on Settle up after the host pressed End, even from a cold start offline', async () => {
    const { joiner } = await completedRide();
    await addContact(joiner, { phone: AMMU });
    await openApp(joiner);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('phone-copy')).toContain('joinerStops'),
    );
    await restartApp('offline');
    await tap('Your last ride');

    await sendSos();

    await expectComposer([AMMU], 'Joya needs help');
  });

  test('SOS works after the host cancels at the kerb, even from a cold start offline', async () => {
    const { rideId, host, joiner } = await bookedRide();
    await addContact(joiner, { phone: AMMU });
    await callAs(host, CANCEL_RIDE, { rideId });
    await openApp(joiner);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('phone-copy')).toContain('acceptedAt'),
    );
    await restartApp('offline');
    await tap('Your last ride');

    await sendSos();

    await expectComposer([AMMU], 'Joya needs help');
  });

  test('an SOS that was called off while offline alarms nobody when it is recorded', async () => {
    await openLiveTrip();
    await setNetwork('offline');
    await sendSos();
    await tap('I’m safe');
    await tap('Yes, tell them');
    await expectComposer([AMMU, BHAIYA], 'I am safe now');

    await setNetwork('online');

    await expectText('Glad you are safe');
    expect(await textsSentTo(db, AMMU)).toEqual(['Joya says: I am safe now. Pothmil']);
  });
});
