import {
  card,
  joyaRaisesSos,
  openAsOperator,
  openTab,
  page,
  press,
  pressAndConfirm,
  see,
} from '../support/console';

test('a new SOS appears by itself, with its place, contacts and co-riders', async () => {
  await openAsOperator('SOS');
  await see('No SOS has been raised');

  await joyaRaisesSos();

  expect(await card('Joya').innerText()).toMatch(/Gulshan 1.*Ammu\s+SMS sent.*Hasan\s+Host/s);
  const mapLink = page.getByRole('link', { name: 'Open the map' });
  expect(await mapLink.getAttribute('href')).toContain('23.78102,90.41651');
});

test('the tab’s title counts an SOS until it is acknowledged', async () => {
  await joyaRaisesSos();
  await openAsOperator('SOS');
  expect(await page.title()).toBe('(1) SOS · Pothmil console');

  await press('Acknowledge');

  await page.getByRole('link', { name: 'SOS', exact: true }).waitFor();
  expect(await page.title()).toBe('Pothmil console');
});

test('an added note moves from the field to the case', async () => {
  await joyaRaisesSos();
  await openAsOperator('SOS');

  await page.getByLabel('What you did or learned').fill('No answer.');
  await press('Add note');

  await see('No answer.');
  await page.getByRole('button', { name: 'Add note', disabled: false }).waitFor();
  expect(await page.getByLabel('What you did or learned').inputValue()).toBe('');
});

test('a typed note outlasts a visit to another page, and is saved on closing', async () => {
  await joyaRaisesSos();
  await openAsOperator('SOS');
  await page.getByLabel('What you did or learned').fill('She is home.');
  await openTab('Riders');
  await see('Find a rider');
  await openTab('SOS');

  await pressAndConfirm('Close case');

  expect(await card('Joya').innerText()).toMatch(/Closed.*She is home\./s);
});

test('with no connection the log stays, marked as out of date', async () => {
  await joyaRaisesSos();
  await openAsOperator('SOS');
  await card('Joya').waitFor();

  await page.context().setOffline(true);
  await press('Refresh');

  await see('may be out of date');
  expect(await card('Joya').isVisible()).toBe(true);
});
