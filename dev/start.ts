// `npm run dev`: keeps the server built, and starts the emulators with run-app.ts beside them.
import { context } from 'esbuild';

import { emulatorBuilds, runBesideEmulators } from './emulators';

async function start(): Promise<void> {
  for (const options of emulatorBuilds('dev/functions/index.ts')) {
    const build = await context(options);
    await build.rebuild();
    await build.watch();
  }

  await (process.argv.includes('--lan')
    ? runBesideEmulators('firebase.lan.json', 'tsx dev/run-app.ts --lan')
    : runBesideEmulators('firebase.dev.json', 'tsx dev/run-app.ts --localhost'));
}

void start();
