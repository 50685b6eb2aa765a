import { execSync } from 'node:child_process';

import { context } from 'esbuild';

import { LOOPBACK } from '../project';

const FOLDER = 'dev/dist';

/** Exports the dev entry for the browser, serves it on loopback, and returns its address. */
export async function servePreview(): Promise<string> {
  execSync('npx expo export --platform web --no-minify', {
    cwd: 'dev',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { port } = await (
    await context({})
  ).serve({ host: LOOPBACK, servedir: FOLDER, fallback: `${FOLDER}/index.html` });
  return `http://${LOOPBACK}:${port}`;
}
