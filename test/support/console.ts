// The operators' console in Chromium. Each test gets a fresh tab, and fails on a script error or a breach of the content policy.
import { signInToConsole } from '@/dev/admin/sign-in';
import { launchChromium } from '@/dev/chromium';
import { queueSelfie } from '@/dev/seed/operator-work';
import { createAccount, createOperator } from '@/dev/seed/riders';
import { rideUnderWay } from '@/dev/seed/rides';
import { raiseSos } from '@/dev/seed/safety';

import { newTabInOwnProject } from './own-project';

export let page;
let browser, pageFaults;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

beforeEach(async () => {
  page = await newTabInOwnProject(browser);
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

export const card = (name) => page.getByRole('article', { name });
export const see = (text) => page.getByText(text).filter({ visible: true }).waitFor();
export const press = (name, within = page) =>
  within.getByRole('button', { name, exact: true }).click();
export const openTab = (name) => page.getByRole('navigation').getByRole('link', { name }).click();

export async function pressAndConfirm(name) {
  await press(name);
  await press(name, page.getByRole('dialog'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function openAsOperator(tab) {
  await signInToConsole(page, await createOperator({ name: 'Rafiq' }));
  await openTab(tab);
}

export async function waitingRider(name) {
  const rider = await createAccount({ name, verification: 'pending' });
  await queueSelfie(rider);
  return rider;
}

export async function joyaRaisesSos() {
  const ride = await rideUnderWay();
  await raiseSos(ride.rideId, ride.joiner);
  return ride;
}

export async function findRider({ phone }) {
  await page.getByLabel('Rider’s mobile number').fill(phone);
  await press('Find');
}
