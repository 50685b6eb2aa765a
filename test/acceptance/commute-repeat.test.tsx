import { waitFor } from '@testing-library/react-native';

import { createRider, subscribed } from '@/dev/seed/riders';
import { postRide } from '@/dev/seed/rides';
import { dhakaWeekday } from '@/domain/dhaka-time';
import { paths } from '@/domain/paths';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { expectText, expectTextToGo, flip, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { fillOffer, pickMoment } from '../support/planning-gestures';
import { storedIn } from '../support/stored';

const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];
/** A whole hour that is one to two hours away, so that seven days hold each weekday once. */
const first = Date.now() - (Date.now() % HOUR_MS) + 2 * HOUR_MS;

function workdaysWithin(days) {
  return Array.from({ length: days }, (_, day) => first + day * DAY_MS).filter((at) =>
    SUNDAY_TO_THURSDAY.includes(dhakaWeekday(at)),
  );
}

async function postRepeatingRide() {
  await fillOffer();
  await tap('Later', 'radio');
  await pickMoment('Departure', first);
  await flip('Repeat on weekdays', true);
  await tap('Post ride');
  await expectText('Upcoming rides');
  await expectTextToGo(/Waiting to send/);
}

async function expectOpenRidesAt(departures) {
  await waitFor(async () => {
    const open = (await storedIn(paths.rides)).filter(({ status }) => status === 'open');
    expect(open.map(({ departAt }) => departAt).sort()).toEqual(departures);
  });
}

test('a repeating ride is posted once on each day from Sunday to Thursday, for 7 days', async () => {
  await openApp(await createRider());

  await postRepeatingRide();

  await expectOpenRidesAt(workdaysWithin(7));
});

test('a subscriber’s repeats run for 30 days', async () => {
  await openApp(await createRider(subscribed()));

  await postRepeatingRide();

  await expectOpenRidesAt(workdaysWithin(30));
});

test('a day that already has the ride does not get it twice', async () => {
  const host = await createRider();
  await postRide(host, { departAt: workdaysWithin(7)[2] });
  await openApp(host);
  await expectText('Upcoming rides');

  await postRepeatingRide();

  await expectOpenRidesAt(workdaysWithin(7));
});

test('cancelling one of the rides leaves the others', async () => {
  await openApp(await createRider());
  await postRepeatingRide();
  await expectOpenRidesAt(workdaysWithin(7));

  await tap('Gulshan 1');
  await tap('Cancel ride');
  await tap('Yes, cancel it');

  await expectText('Cancelled');
  const statuses = (await storedIn(paths.rides)).map(({ status }) => status).sort();
  expect(statuses).toEqual(['cancelled', 'open', 'open', 'open', 'open']);
});
