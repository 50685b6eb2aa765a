import { openConsole, signInToConsole } from '@/dev/admin/sign-in';
import { db, devServer } from '@/dev/functions/dev-server';
import { setGatewayFault } from '@/dev/functions/sms-outbox';
import { createRider } from '@/dev/seed/riders';

import { openAsOperator, page, press, see } from '../support/console';

describe('the page', () => {
  test('it may not be framed, indexed or given outside resources', async () => {
    const headers = (await page.goto(devServer.functionUrl('console'))).headers();

    expect(headers['content-security-policy']).toContain("default-src 'none'; script-src 'self';");
    expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
    expect(headers['x-robots-tag']).toContain('noindex');
  });

  test('the server’s own code, which lies beside the console’s, is not served', async () => {
    const reply = await fetch(`${devServer.functionUrl('console')}/index.js`);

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
