import type { BuildOptions } from 'esbuild';

import { dependencies } from '@/functions/package.json';

type ServerEntries = {
  server: string;
  console: string;
  outdir: string;
  /** Values written into the console's script. */
  define?: BuildOptions['define'];
};

/** The console signs in to the same Firebase web app as the phone. */
const CONSOLE_SETTINGS = ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'];

/** The server with `domain/` bundled in and its runtime dependencies left out, and the console's files beside it. */
export function serverBuilds({ outdir, define, ...entries }: ServerEntries): BuildOptions[] {
  const shared = { outdir, bundle: true, jsx: 'automatic' } as const;
  return [
    {
      ...shared,
      entryPoints: { index: entries.server },
      platform: 'node',
      target: 'node20',
      external: Object.keys(dependencies),
    },
    {
      ...shared,
      entryPoints: { console: entries.console },
      define,
      minify: true,
      loader: { '.ttf': 'file' },
      assetNames: '[name]',
    },
  ];
}

export function productionBuilds(settings: Record<string, string | undefined>): BuildOptions[] {
  const define: Record<string, string> = {};
  for (const name of CONSOLE_SETTINGS) {
    if (!settings[name]) throw new Error(`The build setting ${name} is missing. See .env.example.`);
    define[`process.env.${name}`] = JSON.stringify(settings[name]);
  }

  // `firebase deploy` names its project. A console built for another would act on that one's riders.
  const { GCLOUD_PROJECT: target, EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId } = settings;
  if (target && target !== projectId) {
    throw new Error(
      `EXPO_PUBLIC_FIREBASE_PROJECT_ID is ${projectId}, but this deploys to ${target}.`,
    );
  }

  return serverBuilds({
    server: 'functions/src/index.ts',
    console: 'admin/index.tsx',
    outdir: 'functions/lib',
    define,
  });
}
