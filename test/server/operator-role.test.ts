import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { DEV_PROJECT } from '@/dev/project';
import { callAs } from '@/dev/seed/call-as';
import { createAccount, createOperator, randomPhone } from '@/dev/seed/riders';
import { GET_WORKLOAD } from '@/domain/calls/console';
import { consoleActions } from '@/functions/src/console';

import { expectRefusal } from '../support/refusals';

/** The script inherits FIRESTORE_EMULATOR_HOST, so it needs no credentials. */
function runScript(...args) {
  const env = { ...process.env, EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEV_PROJECT.projectId };
  const command = ['--import', 'tsx', 'scripts/operator.ts', ...args];
  return promisify(execFile)(process.execPath, command, { env });
}

test('a rider is refused every call of the console', async () => {
  const rider = await createAccount();

  for (const { call } of consoleActions) {
    await expectRefusal(callAs(rider, call, {}), 'not_operator');
  }
});

test('a suspended operator is refused', async () => {
  const operator = await createOperator({ standing: 'suspended' });

  await expectRefusal(callAs(operator, GET_WORKLOAD, {}), 'suspended');
});

test('the script grants the role to a number as it is dialled', async () => {
  const rider = await createAccount({ name: 'Rafiq', phone: '+8801812345678' });

  await runScript('grant', '01812-345678');

  expect(await callAs(rider, GET_WORKLOAD, {})).toMatchObject({ operatorName: 'Rafiq' });
});

test('the script revokes the role', async () => {
  const operator = await createOperator();

  await runScript('revoke', operator.phone);

  await expectRefusal(callAs(operator, GET_WORKLOAD, {}), 'not_operator');
});

test('the script fails for a number that has no account', async () => {
  await expect(runScript('grant', randomPhone())).rejects.toThrow('No account uses');
});
