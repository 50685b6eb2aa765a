// `npm run screenshots [-- name …]`: draws each scene whose name holds one of the names, or all of them.
import { type Locale, LOCALES } from '@/domain/locale';
import { wordsIn } from '@/functions/src/words';
import type { Href } from 'expo-router';
import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../chromium';
import { servePreview } from './preview-server';
import type { Scene, Stage } from './scene';
import { SCENES } from './scenes';
import { devServer } from '../functions/dev-server';
import { clearFirestore } from '../seed/clear';
import { createTestLogins } from '../seed/logins';
import { pinAt } from '../seed/places';

const PHONES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const LONG_PAGE_HEIGHT = 1500;
const LAYOUT_MS = 400;
const NO_FOCUS_RING = '* { outline: none }';

async function signIn(page: Page, userId: string | null, locale: Locale): Promise<void> {
  const token = userId && (await devServer.auth.createCustomToken(userId));
  await page.goto('/');
  await page.evaluate((phone) => window.setUpPhone(phone), { token, locale });
}

/** Runs in the page. A computer with no network still reaches the emulators, so its own word is not used. */
function reportConnection(isOnline: boolean): void {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
}

function toUrl(href: Href): string {
  if (typeof href === 'string') return href;
  const { id, ...query } = href.params as Record<string, string>;
  return `${href.pathname.replace('[id]', id)}?${new URLSearchParams(query)}`;
}

async function setStage(page: Page, scene: Scene, locale: Locale): Promise<Stage> {
  await clearFirestore();
  const cast = await createTestLogins(locale);
  await signIn(page, scene.as, locale);
  const t = wordsIn(locale);
  return {
    cast,
    locale,
    t,
    page,
    async goOffline() {
      await page.context().setOffline(true);
      await page.evaluate(reportConnection, false);
    },
    open: async (href) => void (await page.goto(toUrl(href))),
    tap: (key) =>
      page
        .getByLabel(t(key))
        .or(page.getByRole('button', { name: t(key) }))
        .filter({ visible: true })
        .last()
        .click(),
    see: (key) => page.getByText(t(key)).filter({ visible: true }).first().waitFor(),
  };
}

async function draw(
  browser: Browser,
  baseURL: string,
  scene: Scene,
  locale: Locale,
): Promise<void> {
  const { lat, lng } = pinAt('Shewrapara');
  const page = await browser.newPage({
    baseURL,
    viewport: PHONES[0],
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng },
  });
  await page.addInitScript(reportConnection, true);
  page.setDefaultTimeout(15_000);
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));

  try {
    await scene.play(await setStage(page, scene, locale));
  } catch (error) {
    console.error(`${scene.name} (${locale}) was drawn unfinished: ${error}`);
    process.exitCode = 1;
  }
  for (const { width, height } of PHONES) {
    await page.setViewportSize({ width, height: scene.isLong ? LONG_PAGE_HEIGHT : height });
    await page.waitForTimeout(LAYOUT_MS);
    const path = `screenshots/${scene.name}.${locale}.${width}.png`;
    await page.screenshot({ path, style: NO_FOCUS_RING });
  }
  await page.close();
}

async function drawScenes(names: string[]): Promise<void> {
  const baseURL = await servePreview();
  const browser = await launchChromium();
  for (const scene of SCENES) {
    if (names.length > 0 && !names.some((name) => scene.name.includes(name))) continue;
    for (const locale of LOCALES) await draw(browser, baseURL, scene, locale);
    console.log(`Drew ${scene.name}`);
  }
  await browser.close();
  process.exit();
}

void drawScenes(process.argv.slice(2));
