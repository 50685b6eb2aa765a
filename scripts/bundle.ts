// Builds all that is shipped, and fails if anything made for development is inside or the app has grown too large.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { buildSync } from 'esbuild';

import { PRODUCTION_ENTRIES, serverBuilds } from './server-builds';

const UNSHIPPED = /^\/?(dev|test|bench)\/|^(?!.*node_modules\/).*__tests__\//;
const MAX_BYTECODE_MB = 7.5;

function requireOnlyShipped(name: string, sources: string[]): void {
  const strays = sources.filter((source) => UNSHIPPED.test(source));
  if (strays.length > 0) throw new Error(`${name} must not hold ${strays.join(', ')}`);
}

function checkApp(platform: string): void {
  const folder = join('dist/_expo/static/js', platform);
  const [name] = readdirSync(folder).filter((file) => file.endsWith('.hbc'));
  const { sources } = JSON.parse(readFileSync(join(folder, `${name}.map`), 'utf8'));
  if (!sources.includes('/index.tsx')) throw new Error(`${name} lacks the production entry`);
  requireOnlyShipped(`The ${platform} bundle`, sources);

  const sizeMb = statSync(join(folder, name)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb >= MAX_BYTECODE_MB) throw new Error(`The limit is ${MAX_BYTECODE_MB} MB`);
}

for (const build of serverBuilds(PRODUCTION_ENTRIES)) {
  const { metafile } = buildSync({ ...build, metafile: true });
  requireOnlyShipped('The server', Object.keys(metafile.inputs));
}

// This export is inspected and never installed, so the example settings serve.
execSync('npx expo export --platform android --platform ios --source-maps', {
  stdio: 'inherit',
  env: { ...parseEnv(readFileSync('.env.example', 'utf8')), ...process.env },
});
checkApp('android');
checkApp('ios');
