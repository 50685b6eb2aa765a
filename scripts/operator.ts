// `npm run operator -- grant|revoke <phone>`, with the project's admin credentials. See docs/console.md.
import { existsSync } from 'node:fs';

import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { paths } from '@/domain/paths';
import { parsePhone } from '@/domain/phone';
import { accountOn } from '@/functions/src/users/account-on';

function openDatabase(): Firestore {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!projectId) {
    throw new Error('The setting EXPO_PUBLIC_FIREBASE_PROJECT_ID is missing. See .env.example.');
  }
  console.log(`Project: ${projectId}`);
  return getFirestore(initializeApp({ projectId }));
}

async function changeRole([command, ...phoneParts]: string[]): Promise<void> {
  const phone = parsePhone(phoneParts.join(' '));
  if (!['grant', 'revoke'].includes(command) || !phone) {
    throw new Error('Usage: npm run operator -- grant|revoke <mobile number>');
  }

  const db = openDatabase();
  const user = await accountOn(db, phone);
  if (!user) throw new Error(`No account uses ${phone}. Sign in with that number once first.`);

  const role = db.collection(paths.roles).doc(user.id);
  const who = user.name ? `${user.name} (${phone})` : phone;
  if (command === 'grant') {
    await role.set({ operator: true });
    console.log(`${who} is now an operator.`);
  } else {
    await role.delete();
    console.log(`${who} is no longer an operator.`);
  }
}

changeRole(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
