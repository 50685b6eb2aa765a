import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { db } from '@/dev/functions/dev-server';
import { createRider, subscribed } from '@/dev/seed/riders';
import { completedRide, rideUnderWay } from '@/dev/seed/rides';
import { paths } from '@/domain/paths';

import { expectStored, expectText, expectTextToGo, flip, tap, typeInto } from '../support/gestures';
import { openApp, phone } from '../support/phone';

const profileOf = (user) => async () => (await db.doc(paths.user(user.id)).get()).data();

describe('Settings', () => {
  test('shows the rating, and what the badge means', async () => {
    await openApp(await createRider({ ratingAvg: 58 / 12, ratingCount: 12 }), '/settings');

    await expectText('4.8 from 12 ratings');
    await expectText(/not an ID check/);
  });

  test('calls support', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openApp(await createRider(), '/settings');

    await tap('Call Pothmil support');

    await waitFor(() => expect(openURL).toHaveBeenCalledWith(`tel:${phone.parts.supportPhone}`));
  });

  test('changes the name', async () => {
    const user = await createRider();
    await openApp(user, '/settings');

    await tap(/^Name/);
    await typeInto('Your name', ' রুমি  আক্তার ');
    await tap('Save');

    await expectTextToGo('Your name');
    await expectStored(profileOf(user), { name: 'রুমি আক্তার' });
  });

  test('asks before a typed name is discarded', async () => {
    await openApp(await createRider(), '/settings');
    await tap(/^Name/);
    await typeInto('Your name', 'Rumi Akter');

    await tap('Close');

    await expectText('Discard what you entered?');
  });

  test('changes the language of the app and of the profile', async () => {
    const user = await createRider();
    await openApp(user, '/settings');

    await tap(/^Language/);
    await tap('বাংলা');

    await expectText('নিরাপত্তা');
    await expectStored(profileOf(user), { locale: 'bn' });
  });

  test('turns one kind of notification off', async () => {
    const user = await createRider();
    await openApp(user, '/settings');

    await tap('Notifications');
    await flip('Reminders', false);

    await expectStored(profileOf(user), {
      notifications: { rides: true, reminders: false, account: true },
    });
  });

  test('moves a switch back when it could not be saved', async () => {
    await openApp(await createRider({ standing: 'suspended' }), '/settings');
    await tap('Notifications');

    await flip('Reminders', false);

    await expectText('You don’t have access to this.');
    expect(screen.getByLabelText('Reminders')).toHaveProp('on', true);
  });

  test('signs out to Welcome', async () => {
    await openApp(await createRider(), '/settings');

    await tap('Sign out');
    await tap('Yes, sign out');

    await expectText('Continue in English');
  });
});

test('a declared gender is labelled as self-declared, and no longer offered as a choice', async () => {
  await openApp(await createRider(), '/gender');

  await tap('Woman', 'radio');
  await tap('Save');

  await expectText('Woman (self-declared)');
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

describe('deleting the account', () => {
  test('ends on Welcome', async () => {
    const user = await createRider();
    await openApp(user, '/delete-account');

    await tap('Delete my account');
    await tap('Yes, delete it');

    await expectText('Continue in English');
    await waitFor(async () => expect(await profileOf(user)()).toBeUndefined());
  });

  test('is not taken as done when the sign-in could not be renewed', async () => {
    await openApp(await createRider(), '/delete-account');
    await tap('Delete my account');
    const { auth } = phone.parts.firebase;
    jest.spyOn(auth.currentUser, 'getIdToken').mockRejectedValue(new Error('No network'));

    await tap('Yes, delete it');

    await expectText(/couldn’t reach Pothmil/);
    expect(auth.currentUser).not.toBeNull();
  });

  test('is refused while travelling', async () => {
    await openApp((await rideUnderWay()).joiner, '/delete-account');

    await expectText('You can delete your account once your ride is over.');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test.each([
    ['joiner', /You still owe ৳75/],
    ['host', /Riders still owe you ৳75/],
  ])('warns the %s of an unpaid share', async (role, warning) => {
    await openApp((await completedRide())[role], '/delete-account');

    await expectText(warning);
  });

  test('leads from an unpaid share to History', async () => {
    await openApp((await completedRide()).joiner, '/delete-account');

    await tap('See open shares');

    expect(await screen.findByRole('tab', { name: 'History', selected: true })).toBeOnTheScreen();
  });

  test('warns a subscriber that the store keeps charging', async () => {
    await openApp(await createRider(subscribed()), '/delete-account');

    await expectText(/Cancel it in your app store/);
  });
});
