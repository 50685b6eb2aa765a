import { screen } from '@testing-library/react-native';

import { sendChat } from '@/dev/seed/chat';
import { block } from '@/dev/seed/riders';
import { bookedRide } from '@/dev/seed/rides';
import { paths } from '@/domain/paths';

import {
  expectStored,
  expectText,
  expectTextToGo,
  scrollToEnd,
  tap,
  typeInto,
} from '../support/gestures';
import { goTo, openApp, restartApp, setNetwork } from '../support/phone';
import { storedIn } from '../support/stored';

const storedMessages = () => storedIn(paths.messages);

async function openChat() {
  const scene = await bookedRide();
  await openApp(scene.joiner, `/ride/${scene.rideId}/chat`);
  await expectText('No messages yet');
  return scene;
}

test('a typed message is sent', async () => {
  const { joiner } = await openChat();

  await typeInto('Message', ' গেটের সামনে আছি ');
  await tap('Send');

  await expectStored(storedMessages, [{ senderId: joiner.id, body: 'গেটের সামনে আছি' }]);
  await expectText('গেটের সামনে আছি');
});

test('a quick reply is sent in one tap', async () => {
  await openChat();

  await tap('On my way');

  await expectStored(storedMessages, [{ body: 'On my way' }]);
});

test('a message over 500 characters is kept, with how many to remove', async () => {
  await openChat();

  await typeInto('Message', 'x'.repeat(503));

  await expectText('A message can have 500 characters. Remove 3.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a message that fails is kept across a restart, and can be sent again', async () => {
  const { rideId } = await openChat();
  await setNetwork('offline');
  await tap('5 minutes late');
  await expectText('Not sent');
  await restartApp();
  await goTo(`/ride/${rideId}/chat`);

  await tap('Send again');

  await expectStored(storedMessages, [{ body: '5 minutes late' }]);
});

test('a message that failed can be discarded', async () => {
  await openChat();
  await setNetwork('offline');
  await tap('5 minutes late');

  await tap('Discard');

  await expectTextToGo('Not sent');
});

test('a message from the host arrives live, and can be reported', async () => {
  const { rideId, host } = await openChat();

  await sendChat(rideId, host, 'Get in or else');

  await expectText('Get in or else');
  await tap('Report this message');
  await expectText('Report Hasan');
});

test('messages from someone blocked are left out', async () => {
  const { rideId, host, joiner } = await bookedRide();
  await block(joiner, host);
  await sendChat(rideId, host, 'From the host');
  await sendChat(rideId, joiner, 'From me');

  await openApp(joiner, `/ride/${rideId}/chat`);

  await expectText('From me');
  expect(screen.queryByText('From the host')).toBeNull();
});

test('the unread mark shows until the chat is opened', async () => {
  const { rideId, host, joiner } = await bookedRide();
  await sendChat(rideId, host, 'Leaving now');
  await openApp(joiner, `/ride/${rideId}`);

  await tap('Chat, new message');
  await expectText('Leaving now');
  await tap('Back');

  expect(await screen.findByRole('button', { name: 'Chat' })).toBeOnTheScreen();
});

test('a long thread is read a page at a time', async () => {
  const { rideId, host, joiner } = await bookedRide();
  for (let n = 1; n <= 25; n++) await sendChat(rideId, host, `Message ${n}`, Date.now() + n);
  await openApp(joiner, `/ride/${rideId}/chat`);
  await expectText('Message 25');

  const lengths = await scrollToEnd();

  expect(lengths).toEqual({ before: 20, after: 25 });
});
