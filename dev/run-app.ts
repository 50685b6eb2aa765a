// Runs beside the emulators: seeds them, prints every SMS, runs the sweep and starts Expo.
import { spawn } from 'node:child_process';

import { toLocalPhone } from '@/domain/phone';
import { MINUTE_MS } from '@/domain/time';
import { sweep } from '@/functions/src/sweep/sweep';

import { db, devServer } from './functions/dev-server';
import { watchOutbox } from './functions/sms-outbox';
import { seedDhaka } from './seed/dhaka';
import { TEST_LOGINS } from './seed/logins';

function printLogins(): void {
  console.log('\nTest logins. Ask for a code in the app, and it is printed here.');
  for (const { profile, about } of Object.values(TEST_LOGINS)) {
    console.log(`  ${toLocalPhone(profile.phone)}  ${profile.name}: ${about}`);
  }
  console.log('  Any other mobile number signs up as a new rider.');
  console.log(`\nOperators' console: ${devServer.functionUrl('console')}\n`);
}

async function runApp(hostFlag: string): Promise<void> {
  await seedDhaka();
  printLogins();
  watchOutbox(db, ({ to, text }) => console.log(`SMS to ${to}: ${text}`));

  // Scheduled functions never fire in the emulator.
  setInterval(() => sweep(devServer, Date.now()).catch(console.error), MINUTE_MS);

  const expo = spawn(`expo start dev --go ${hostFlag}`, { shell: true, stdio: 'inherit' });
  expo.on('exit', (code) => process.exit(code ?? 0));
}

void runApp(process.argv[2]);
