import { act, screen, waitFor } from '@testing-library/react-native';

import { callAs } from '@/dev/seed/call-as';
import { createRider } from '@/dev/seed/riders';
import { askForSeat, bookedRide, postRide } from '@/dev/seed/rides';
import { CANCEL_RIDE } from '@/domain/calls/rides';
import { WITHDRAW_SEAT } from '@/domain/calls/seats';
import { MINUTE_MS } from '@/domain/time';

import { expectText, tap } from '../support/gestures';
import { dhakaMoment } from '../support/moments';
import { openApp, phone } from '../support/phone';

const departAt = dhakaMoment(1, 8);

function expectShown(titles) {
  return waitFor(() => expect(phone.parts.push.shown.map(({ title }) => title)).toEqual(titles));
}

function expectRemindersAt(moments) {
  const waiting = () => [...phone.parts.push.waiting.values()].map(({ notice }) => notice.dueAt);
  return waitFor(() => expect(waiting()).toEqual(moments));
}

test('a request is shown to the host once, and opens its ride', async () => {
  const host = await createRider();
  const rideId = await postRide(host);
  await openApp(host);

  await askForSeat(rideId, await createRider({ name: 'Joya' }));

  await expectShown(['Someone wants to join your ride']);
  act(() => phone.parts.push.fire(phone.parts.push.shown[0]));
  expect(await screen.findByRole('button', { name: 'Accept: Joya' })).toBeOnTheScreen();
  await expectShown(['Someone wants to join your ride']);
});

test('a notice is shown in the reader’s language', async () => {
  const host = await createRider({ locale: 'bn' });
  const rideId = await postRide(host);
  await openApp(host);

  await askForSeat(rideId, await createRider());

  await expectShown([expect.stringMatching(/^[\u0980-\u09FF ]+$/)]);
});

test.each(['host', 'joiner'])(
  'the %s’s phone schedules one reminder, 30 minutes before departure',
  async (role) => {
    const scene = await bookedRide({ departAt });

    await openApp(scene[role]);

    await expectRemindersAt([departAt - 30 * MINUTE_MS]);
  },
);

test.each([
  ['she withdraws', 'joiner', WITHDRAW_SEAT],
  ['the host cancels', 'host', CANCEL_RIDE],
])('a joiner’s reminder is withdrawn when %s', async (_, role, call) => {
  const scene = await bookedRide({ departAt });
  await openApp(scene.joiner);
  await expectRemindersAt([departAt - 30 * MINUTE_MS]);

  await callAs(scene[role], call, { rideId: scene.rideId });

  await expectRemindersAt([]);
});

test('a notice that came while the app was closed waits in the inbox, marked until it is read', async () => {
  const { joiner } = await bookedRide();
  await openApp(joiner);

  await tap('Notices, some unread');
  await expectText('You have a seat. Your share is about ৳75');
  await tap('Back');

  expect(await screen.findByRole('button', { name: 'Notices' })).toBeOnTheScreen();
});
