import { AxeBuilder } from '@axe-core/playwright';

import { openConsole, signInToConsole } from '@/dev/admin/sign-in';
import { launchChromium } from '@/dev/chromium';
import { db, devServer } from '@/dev/functions/dev-server';
import { setGatewayFault } from '@/dev/functions/sms-outbox';
import { fileReport, queueSelfie } from '@/dev/seed/operator-work';
import { createAccount, createOperator, createRider } from '@/dev/seed/riders';
import { rideUnderWay } from '@/dev/seed/rides';
import { raiseSos } from '@/dev/seed/safety';
import { SELFIES_A_PAGE } from '@/functions/src/console/list-selfies';
import { loadUser } from '@/functions/src/users/load-users';

let browser, page, pageFaults;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

beforeEach(async () => {
  page = await (await browser.newContext()).newPage();
  pageFaults = [];
  page.on('pageerror', (error) => pageFaults.push(error.message));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) pageFaults.push(message.text());
  });
});

afterEach(async () => {
  await page.context().close();
  expect(pageFaults).toEqual([]);
});

const card = (name) => page.getByRole('article', { name });
const see = (text) => page.getByText(text).filter({ visible: true }).waitFor();
const press = (name, within = page) => within.getByRole('button', { name, exact: true }).click();
const openTab = (name) => page.getByRole('navigation').getByRole('link', { name }).click();

async function pressAndConfirm(name) {
  await press(name);
  await press(name, page.getByRole('dialog'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function openAsOperator(tab) {
  await signInToConsole(page, await createOperator({ name: 'Rafiq' }));
  await openTab(tab);
}

async function waitingRider(name) {
  const rider = await createAccount({ name, verification: 'pending' });
  await queueSelfie(rider);
  return rider;
}

async function joyaRaisesSos() {
  const ride = await rideUnderWay();
  await raiseSos(ride.rideId, ride.joiner);
  return ride;
}

async function findRider({ phone }) {
  await page.getByLabel('Rider’s mobile number').fill(phone);
  await press('Find');
}

async function expectNoSeriousProblem() {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

describe('the page', () => {
  test('it may not be framed, indexed or given outside resources', async () => {
    const headers = (await page.goto(devServer.functionUrl('console'))).headers();

    expect(headers['content-security-policy']).toContain("default-src 'none'; script-src 'self';");
    expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
    expect(headers['x-robots-tag']).toContain('noindex');
  });

  test('the server’s own code, which lies beside the console’s, is not served', async () => {
    const reply = await page.request.get(`${devServer.functionUrl('console')}/index.js`);

    expect(await reply.text()).toMatch(/^<!doctype html>/);
  });
});

describe('signing in', () => {
  test('a rider is turned away', async () => {
    await signInToConsole(page, await createRider());

    await see('This console is for operators');
    expect(await page.getByRole('navigation').count()).toBe(0);
  });

  test('a failed SMS says so and keeps the number', async () => {
    await setGatewayFault(db, '+8801812345678', 'refuse');
    await openConsole(page, 'en');

    await page.getByLabel('Mobile number').fill('০১৮১২-৩৪৫৬৭৮');
    await press('Send the code');

    await see('We couldn’t send the SMS');
    expect(await page.getByLabel('Mobile number').inputValue()).toBe('০১৮১২-৩৪৫৬৭৮');
  });

  test('signing out lasts through a reload', async () => {
    await openAsOperator('SOS');

    await press('Sign out');
    await see('Operator sign-in');
    await page.reload();

    expect(await page.getByRole('heading').textContent()).toBe('Operator sign-in');
  });
});

describe('selfies', () => {
  test('an operator approves a selfie', async () => {
    const sadia = await waitingRider('Sadia');
    await openAsOperator('Selfies');

    await press('Approve');

    await see('No selfie is waiting');
    expect(await loadUser(devServer, sadia.id)).toMatchObject({ verification: 'verified' });
  });

  test('an operator rejects a selfie with a reason and a note', async () => {
    const sadia = await waitingRider('Sadia');
    await openAsOperator('Selfies');

    await press('Reject');
    await page.getByLabel('Too dark or blurred').check();
    await page.getByLabel('Note for the rider').fill('Face the window.');
    await press('Reject selfie');

    await see('No selfie is waiting');
    const { rejection } = await loadUser(devServer, sadia.id);
    expect(rejection).toEqual({ reason: 'unclear', note: 'Face the window.' });
  });

  test('a selfie that was replaced while on screen is not approved', async () => {
    const sadia = await waitingRider('Sadia');
    await openAsOperator('Selfies');
    await card('Sadia').waitFor();
    await queueSelfie(sadia, { version: 2 });

    await press('Approve');

    expect(await page.getByRole('alert').textContent()).toContain('has sent a newer selfie');
  });

  test('“Show more” adds the next page', async () => {
    for (let rider = 0; rider < SELFIES_A_PAGE; rider++) await waitingRider('Earlier');
    await waitingRider('Last');
    await openAsOperator('Selfies');

    await press('Show more');

    await card('Last').waitFor();
    expect(await page.getByRole('article').count()).toBe(SELFIES_A_PAGE + 1);
  });

  test('markup in a name stays text', async () => {
    await waitingRider('<b>Rumi</b>');

    await openAsOperator('Selfies');

    expect(await card('Rumi').getByRole('heading').textContent()).toBe('<b>Rumi</b>');
  });
});

describe('the SOS log', () => {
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
});

describe('riders', () => {
  test('an operator suspends a rider from a report', async () => {
    const { rideId, host, joiner } = await rideUnderWay();
    await fileReport(rideId, joiner, host);
    await openAsOperator('Reports');

    await pressAndConfirm('Suspend');

    await see('Restore');
    expect(await loadUser(devServer, host.id)).toMatchObject({ standing: 'suspended' });
  });

  test('an operator finds a rider and changes their gender', async () => {
    const rider = await createRider({ gender: 'man' });
    await openAsOperator('Riders');
    await findRider(rider);

    await page.getByLabel('Woman').check();
    await pressAndConfirm('Change gender');

    expect(await loadUser(devServer, rider.id)).toMatchObject({ gender: 'woman' });
  });
});

describe('axe', () => {
  test('finds no serious problem in signing in', async () => {
    await openConsole(page, 'en');
    await expectNoSeriousProblem();

    await page.getByLabel('Mobile number').fill('01812345678');
    await press('Send the code');
    await press('Sign in');
    await see('The code has 6 digits');
    await expectNoSeriousProblem();
  });

  test('finds no serious problem on any of an operator’s pages', async () => {
    const { rideId, host, joiner } = await joyaRaisesSos();
    await fileReport(rideId, joiner, host);
    await waitingRider('Sadia');

    await openAsOperator('SOS');
    await card('Joya').waitFor();
    await expectNoSeriousProblem();

    await openTab('Selfies');
    await press('Reject');
    await expectNoSeriousProblem();

    await openTab('Reports');
    await card('Harassment').waitFor();
    await expectNoSeriousProblem();

    await openTab('Riders');
    await findRider(host);
    await card('Hasan').waitFor();
    await expectNoSeriousProblem();

    await press('Suspend');
    await expectNoSeriousProblem();
  });
});
