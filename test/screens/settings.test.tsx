import { screen, waitFor } from '@testing-library/react-native';

import { db } from '@/dev/functions/dev-server';
import { addContact, createAccount, createRider, subscribed } from '@/dev/seed/riders';
import { completedRide, rideUnderWay } from '@/dev/seed/rides';
import { CONTACT_IDS } from '@/domain/contact';
import { paths } from '@/domain/paths';

import { expectStored, expectText, expectTextToGo, flip, tap, typeInto } from '../support/gestures';
import { openApp } from '../support/phone';

const profileOf = (user) => async () => (await db.doc(paths.user(user.id)).get()).data();
const contactsOf = (user) => async () =>
  (await db.collection(paths.contacts(user.id)).get()).docs.map((doc) => doc.data());

describe('Settings', () => {
  test('shows the rating, and what the badge means', async () => {
    await openApp(await createRider({ ratingAvg: 58 / 12, ratingCount: 12 }), '/settings');

    await expectText('4.8 from 12 ratings');
    await expectText(/not an ID check/);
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
    expect(screen.getByLabelText('Reminders')).toHaveProp('value', true);
  });

  test('signs out to Welcome', async () => {
    await openApp(await createRider(), '/settings');

    await tap('Sign out');
    await tap('Yes, sign out');

    await expectText('Continue in English');
  });
});

describe('contacts', () => {
  async function fillNewContact(phone) {
    await tap('Add a contact');
    await typeInto('Their name', 'Apu');
    await typeInto('Their mobile number', phone);
  }

  test('a new trusted contact takes over from the old one', async () => {
    const user = await createRider();
    await openApp(user, '/contacts');
    await fillNewContact('০১৮২২-২২২২২২');

    await flip('Trusted contact', true);
    await tap('Save');

    await expectText('01822222222');
    await expectStored(contactsOf(user), [
      { name: 'Ammu', isTrusted: false },
      { name: 'Apu', phone: '+8801822222222', isTrusted: true },
    ]);
  });

  test('one’s own number is refused beside the field', async () => {
    const user = await createRider();
    await openApp(user, '/contacts');
    await fillNewContact(user.phone);

    await tap('Save');

    await expectText(/your own number/);
  });

  test('a contact can be renamed', async () => {
    const user = await createRider();
    await openApp(user, '/contacts');

    await tap('Edit Ammu');
    await typeInto('Their name', 'Ma');
    await tap('Save');

    await expectText('Ma');
    await expectStored(contactsOf(user), [{ name: 'Ma', isTrusted: true }]);
  });

  test('removing the last one warns, and does not reopen sign-up', async () => {
    await openApp(await createRider(), '/contacts');

    await tap('Remove Ammu');
    await expectText(/This is your only contact/);
    await tap('Remove');

    await expectText('No contacts yet');
  });

  test('a sixth is not offered', async () => {
    const user = await createAccount();
    for (const id of CONTACT_IDS) await addContact(user, { id });

    await openApp(user, '/contacts');

    await expectText(/You have five contacts/);
    expect(screen.queryByText('Add a contact')).toBeNull();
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

  test('warns a subscriber that the store keeps charging', async () => {
    await openApp(await createRider(subscribed()), '/delete-account');

    await expectText(/Cancel it in your app store/);
  });
});
