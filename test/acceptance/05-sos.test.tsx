import { db } from '@/dev/functions/dev-server';
import { textsSentTo } from '@/dev/functions/sms-outbox';
import { addContact } from '@/dev/seed/riders';
import { rideUnderWay } from '@/dev/seed/rides';
import { storedSosEvents } from '@/dev/seed/safety';

import { gps } from '../support/devices/location';
import { expectText } from '../support/gestures';
import { openApp } from '../support/phone';
import { holdSos } from '../support/sos-gestures';

test('holding SOS for 2 seconds stores an event with the current coordinates, and its SMS is sent', async () => {
  const { rideId, joiner } = await rideUnderWay();
  const contact = await addContact(joiner);
  gps.point = { lat: 23.72345, lng: 90.40012 };
  await openApp(joiner, `/ride/${rideId}/live`);
  await expectText('Share trip');

  await holdSos();

  await expectText('SOS sent');
  expect(await storedSosEvents()).toMatchObject([
    { rideId, riderId: joiner.id, lat: 23.72345, lng: 90.40012, smsStatus: 'sent' },
  ]);
  expect(await textsSentTo(db, contact.phone)).toEqual([
    expect.stringMatching(/23\.72345,90\.40012 Joya needs help\. \d+:\d\d [AP]M/),
  ]);
});
