import type { Locator, Page } from 'playwright-core';

import { CONSOLE_WORDS, openConsole, signInToConsole } from '../../admin/sign-in';
import { seedOperatorWork } from '../../seed/operator-work';
import type { Scene, Stage } from '../scene';

type Tab = 'sos' | 'selfies' | 'reports' | 'riders';

async function openTab({ page, cast, locale }: Stage, tab: Tab): Promise<void> {
  await seedOperatorWork(cast);
  await signInToConsole(page, cast.rafiq);
  await page.getByRole('link', { name: CONSOLE_WORDS[locale][tab].tab }).click();
}

function firstCard(page: Page): Locator {
  return page.getByRole('article').first();
}

function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name }).first();
}

export const consoleScenes: Scene[] = [
  { name: 'console-sign-in', as: null, play: ({ page, locale }) => openConsole(page, locale) },
  {
    name: 'console-turned-away',
    as: null,
    async play({ page, cast, locale }) {
      await signInToConsole(page, cast.nusrat);
      await page.getByText(CONSOLE_WORDS[locale].shell.turnedAwayTitle).waitFor();
    },
  },
  {
    name: 'console-empty',
    as: null,
    async play({ page, cast, locale }) {
      await signInToConsole(page, cast.rafiq);
      await page.getByText(CONSOLE_WORDS[locale].sos.noneTitle).waitFor();
    },
  },
  {
    name: 'console-sos',
    as: null,
    isLong: true,
    async play(stage) {
      await openTab(stage, 'sos');
      await firstCard(stage.page).waitFor();
    },
  },
  {
    name: 'console-offline',
    as: null,
    async play(stage) {
      const { page, locale } = stage;
      await openTab(stage, 'sos');
      await firstCard(page).waitFor();
      await page.context().setOffline(true);
      await page.getByText(CONSOLE_WORDS[locale].shell.stale).waitFor();
    },
  },
  {
    name: 'console-selfie',
    as: null,
    isLong: true,
    async play(stage) {
      const { selfies } = CONSOLE_WORDS[stage.locale];
      await openTab(stage, 'selfies');
      await button(stage.page, selfies.reject).click();
      await stage.page.getByLabel(selfies.reasons.not_a_selfie).check();
    },
  },
  {
    name: 'console-reports',
    as: null,
    isLong: true,
    async play(stage) {
      await openTab(stage, 'reports');
      await button(stage.page, CONSOLE_WORDS[stage.locale].reports.close).waitFor();
    },
  },
  {
    name: 'console-suspend',
    as: null,
    async play(stage) {
      await openTab(stage, 'reports');
      await button(stage.page, CONSOLE_WORDS[stage.locale].suspension.suspend).click();
    },
  },
  {
    name: 'console-rider',
    as: null,
    async play(stage) {
      const { page, cast, locale } = stage;
      const { riders } = CONSOLE_WORDS[locale];
      await openTab(stage, 'riders');
      await page.getByLabel(riders.phone).fill(cast.farhana.phone);
      await button(page, riders.find).click();
      await firstCard(page).waitFor();
    },
  },
];
