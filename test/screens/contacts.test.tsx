import { screen } from '@testing-library/react-native';

import { addContact, createAccount, createRider } from '@/dev/seed/riders';
import { CONTACT_IDS } from '@/domain/contact';
import { paths } from '@/domain/paths';

import { expectStored, expectText, flip, tap, typeInto } from '../support/gestures';
import { openApp } from '../support/phone';
import { storedIn } from '../support/stored';

const contactsOf = (user) => () => storedIn(paths.contacts(user.id));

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

test('a half-typed contact is not closed without a question', async () => {
  await openApp(await createRider(), '/contacts');
  await fillNewContact('01822');

  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByLabelText('Their mobile number')).toHaveDisplayValue('01822');
});
