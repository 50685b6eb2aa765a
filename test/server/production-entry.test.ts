// What `firebase deploy` would upload: built, described by the Functions SDK, and run on the emulated database.
import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { SERVER_REGION } from '@/constants/server';
import { DEV_PROJECT } from '@/dev/project';
import { createRider } from '@/dev/seed/riders';
import { issueReceipt } from '@/dev/stand-ins/receipt';
import { DAY_MS } from '@/domain/time';
import { ACTIONS } from '@/functions/src/actions';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function buildServer() {
  const env = {
    ...process.env,
    EXPO_PUBLIC_FIREBASE_API_KEY: DEV_PROJECT.apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEV_PROJECT.projectId,
  };
  execSync('npm run build:server', { env, stdio: 'pipe' });
}

/** The Firebase CLI learns what to deploy in this way, before it has read any setting or secret. */
function discover() {
  const folder = mkdtempSync(join(tmpdir(), 'pothmil-'));
  const path = join(folder, 'manifest.json');
  try {
    const env = { ...process.env, FUNCTIONS_MANIFEST_OUTPUT_PATH: path };
    execSync('npx firebase-functions', { cwd: 'functions', env });
    return readJson(path);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

let manifest;
let production;

beforeAll(() => {
  buildServer();
  manifest = discover();
  // The dev server has already taken firebase-admin's default app.
  jest.isolateModules(() => {
    production = {
      functions: jest.requireActual('@/functions/lib/index.js'),
      db: jest.requireActual('firebase-admin/firestore').getFirestore(),
      logger: jest.requireActual('firebase-functions/logger'),
    };
  });
});

afterEach(() => jest.restoreAllMocks());
afterAll(() => production.db.terminate());

describe('the deployment', () => {
  test('has every callable, both pages and the sweep', () => {
    const expected = [...ACTIONS.map(({ call }) => call.name), 'trip', 'console', 'sweep'];

    expect(Object.keys(manifest.endpoints).sort()).toEqual(expected.sort());
  });

  test('puts every function and the database in the region that the app calls', () => {
    const regions = Object.values(manifest.endpoints).flatMap(({ region }) => region);

    expect(new Set([...regions, readJson('firebase.json').firestore.location])).toEqual(
      new Set([SERVER_REGION]),
    );
  });

  test('gives every function both secrets', () => {
    for (const { secretEnvironmentVariables } of Object.values(manifest.endpoints)) {
      expect(secretEnvironmentVariables).toEqual([{ key: 'HASH_KEY' }, { key: 'SMTP_PASSWORD' }]);
    }
  });

  test('requires the secrets and the settings in functions/.env.example', () => {
    const example = Object.keys(parseEnv(readFileSync('functions/.env.example', 'utf8')));

    expect(manifest.params.map(({ name }) => name).sort()).toEqual(
      [...example, 'HASH_KEY', 'SMTP_PASSWORD'].sort(),
    );
  });

  test('gives each selfie check a gigabyte to itself', () => {
    expect(manifest.endpoints.uploadSelfie).toMatchObject({
      availableMemoryMb: 1024,
      concurrency: 1,
    });
  });

  test('holds the console’s files', () => {
    expect(readdirSync('functions/lib')).toEqual(
      expect.arrayContaining([
        'console.js',
        'console.css',
        'HindSiliguri_400Regular.ttf',
        'HindSiliguri_700Bold.ttf',
      ]),
    );
  });

  test('locks the server’s packages to the versions that are tested', () => {
    const { '': server, ...locked } = readJson('functions/package-lock.json').packages;
    const tested = Object.values(readJson('package-lock.json').packages);

    expect(server.dependencies).toEqual(readJson('functions/package.json').dependencies);
    expect(tested.map(({ integrity }) => integrity)).toEqual(
      expect.arrayContaining(Object.values(locked).map(({ integrity }) => integrity)),
    );
  });
});

describe('the running server', () => {
  const KEYED = { HASH_KEY: 'a key for this test' };

  function callWith(settings, name, data, user) {
    jest.replaceProperty(process, 'env', {
      ...process.env,
      HASH_KEY: '',
      SMTP_HOST: '',
      ...settings,
    });
    const rawRequest = { header: () => undefined };
    return production.functions[name].run({ auth: user && { uid: user.id }, data, rawRequest });
  }

  test.each(['active', 'pending'])('refuses the fake store’s %s receipt', async (status) => {
    const receipt = issueReceipt({ purchaseId: 'plan', status, endsAt: Date.now() + DAY_MS });

    const attempt = callWith(KEYED, 'redeemReceipt', { receipt }, await createRider());

    await expect(attempt).rejects.toMatchObject({ details: { reason: 'receipt_invalid' } });
  });

  test.each([
    ['HASH_KEY', {}],
    ['SMTP_HOST', KEYED],
  ])('fails without %s, and logs that name', async (name, settings) => {
    const log = jest.spyOn(production.logger, 'error').mockImplementation(() => {});

    const attempt = callWith(settings, 'requestCode', { phone: '01812345678', locale: 'en' });

    await expect(attempt).rejects.toThrow();
    expect(log.mock.calls.join()).toContain(`${name} is missing`);
  });
});
