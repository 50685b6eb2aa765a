import { AxeBuilder } from '@axe-core/playwright';

import { launchChromium } from '@/dev/chromium';
import { db } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { commuteUnderWay } from '@/dev/seed/commute';
import { createTestLogins } from '@/dev/seed/logins';
import { pinAt } from '@/dev/seed/places';
import { sendPing } from '@/dev/seed/rides';
import { raiseSos, shareTrip } from '@/dev/seed/safety';
import { EDIT_MEETING } from '@/domain/calls/rides';
import { REVOKE_TRIP_LINKS } from '@/domain/calls/safety';
import { paths } from '@/domain/paths';
import { PING_INTERVAL_MS } from '@/domain/ping';
import { MINUTE_MS } from '@/domain/time';

import { newTabInOwnProject } from '../support/own-project';

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
});
beforeEach(async () => {
  page = await newTabInOwnProject(browser, { viewport: { width: 320, height: 640 } });
  await page.clock.install();
});
afterEach(() => page.context().close());
afterAll(() => browser.close());

const see = (text) => page.getByText(text).first().waitFor({ timeout: 10_000 });
const refresh = () => page.clock.fastForward(PING_INTERVAL_MS);

async function sharedCommute(pingAt = Date.now()) {
  const cast = await createTestLogins('en');
  const rideId = await commuteUnderWay(cast);
  await sendPing(rideId, cast.nusrat, pinAt('Shewrapara'), pingAt);
  return { ...cast, rideId, url: await shareTrip(rideId, cast.nusrat) };
}

test('it shows the place, its age, the next stop, the host and the vehicle', async () => {
  const { rideId, tanvir, url } = await sharedCommute(Date.now() - 12 * MINUTE_MS);
  await callAs(tanvir, EDIT_MEETING, { rideId, note: '', plate: 'GA 12-3456' });

  await page.goto(url);

  expect(await page.innerText('main')).toMatch(
    /Near Shewrapara.*12 minutes ago.*Agargaon · 1\.4 km.*Tanvir Ahmed.*Car · GA 12-3456/s,
  );
});

test('the dot moves by itself, and nothing but the page is ever loaded', async () => {
  const { rideId, nusrat, url } = await sharedCommute();
  const loaded = new Set();
  page.on('request', (request) => loaded.add(request.url()));
  await page.goto(url);
  const before = await page.getAttribute('#position', 'cy');

  await sendPing(rideId, nusrat, pinAt('Agargaon'));
  await refresh();

  await see('Near Agargaon');
  expect(await page.getAttribute('#position', 'cy')).not.toBe(before);
  expect([...loaded]).toEqual([url]);
});

test('with no internet it keeps the last position and says that it is stuck', async () => {
  await page.goto((await sharedCommute()).url);

  await page.context().setOffline(true);
  await refresh();

  await see('This page can’t refresh');
  expect(await page.innerText('main')).toContain('Near Shewrapara');
  expect(await page.innerText('main')).not.toContain('just now');
});

test('it refreshes at once when the reader comes back to it', async () => {
  const { rideId, nusrat, url } = await sharedCommute();
  await page.goto(url);
  await sendPing(rideId, nusrat, pinAt('Agargaon'));

  await page.dispatchEvent('body', 'visibilitychange');

  await see('Near Agargaon');
  expect(await page.innerText('main')).not.toContain('Near Shewrapara');
});

test('an open page turns to "Trip ended" when the link is revoked', async () => {
  const { rideId, nusrat, url } = await sharedCommute();
  await page.goto(url);

  await callAs(nusrat, REVOKE_TRIP_LINKS, { rideId });
  await refresh();

  await see('Trip ended');
  expect(await page.content()).not.toContain('Nusrat');
});

test('the reader can switch language', async () => {
  await page.goto((await sharedCommute()).url);

  await page.getByRole('link', { name: 'বাংলা' }).click();

  await see('পরের স্টপ');
  expect(await page.getAttribute('html', 'lang')).toBe('bn');
});

test('markup in a name stays text', async () => {
  const { nusrat, url } = await sharedCommute();
  await db.doc(paths.user(nusrat.id)).update({ name: '<b>Rumi</b>' });

  await page.goto(url);

  expect(await page.innerText('h1')).toBe('<b>Rumi</b>’s trip');
});

test('a page with an SOS offers 999 and has no accessibility faults', async () => {
  const { rideId, nusrat, url } = await sharedCommute();
  await raiseSos(rideId, nusrat);

  await page.goto(url);

  expect(await page.getByRole('link', { name: 'Call 999' }).getAttribute('href')).toBe('tel:999');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});
