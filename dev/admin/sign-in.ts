import { LANGUAGE_NAME } from '@/constants/translations';
import * as bn from '@/constants/translations/console/bn';
import * as en from '@/constants/translations/console/en';
import type { Locale } from '@/domain/locale';
import { toLocalPhone } from '@/domain/phone';
import type { User } from '@/domain/user';
import type { Page } from 'playwright-core';

import { db, devServer } from '../functions/dev-server';
import { lastCodeSentTo } from '../functions/sms-outbox';

export const CONSOLE_WORDS = { bn, en };

/** The console first opens in Bangla. */
export async function openConsole(page: Page, locale: Locale): Promise<void> {
  await page.goto(devServer.functionUrl('console'));
  if (locale === 'en') await page.getByRole('button', { name: LANGUAGE_NAME.en }).click();
  await page.getByLabel(CONSOLE_WORDS[locale].signIn.phone).waitFor();
}

/** Signs in as a person would, in their own language, with the code from the outbox. */
export async function signInToConsole(page: Page, { phone, locale }: User): Promise<void> {
  const { signIn, shell } = CONSOLE_WORDS[locale];
  await openConsole(page, locale);
  await page.getByLabel(signIn.phone).fill(toLocalPhone(phone));
  await page.getByRole('button', { name: signIn.send }).click();
  await page.getByLabel(signIn.code).waitFor();
  await page.getByLabel(signIn.code).fill(await lastCodeSentTo(db, phone));
  await page.getByRole('button', { name: signIn.submit }).click();
  await page.getByRole('button', { name: shell.signOut }).waitFor();
}
