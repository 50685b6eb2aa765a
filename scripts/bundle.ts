// Builds all that is shipped, and fails if anything made for development is inside or the app has grown too large.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { buildSync } from 'esbuild';

import { productionBuilds } from './server-builds';

const UNSHIPPED = /^\/?(dev|test|bench)\/|^(?!.*node_modules\/).*__tests__\//;
const CONSOLE_ONLY = /^\/(admin|constants\/translations\/console)\//;
const MAX_BYTECODE_MB = 7.5;

// These builds are inspected and never installed, so the example settings serve.
const settings = { ...parseEnv(readFileSync('.env.example', 'utf8')), ...process.env };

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
  if (sources.some((source: string) => CONSOLE_ONLY.test(source))) {
    throw new Error(`The ${platform} bundle must not hold the operators' console`);
  }

  const sizeMb = statSync(join(folder, name)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb >= MAX_BYTECODE_MB) throw new Error(`The limit is ${MAX_BYTECODE_MB} MB`);
}

for (const build of productionBuilds(settings)) {
  const { metafile } = buildSync({ ...build, metafile: true, write: false });
  requireOnlyShipped('The server', Object.keys(metafile.inputs));
}

execSync('npx expo export --platform android --platform ios --source-maps', {
  stdio: 'inherit',
  env: settings,
});
checkApp('android');
checkApp('ios');
