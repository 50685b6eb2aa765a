import type { BuildOptions } from 'esbuild';

import { dependencies } from '@/functions/package.json';

export type ServerEntries = { server: string; console: string; outdir: string };

export const PRODUCTION_ENTRIES: ServerEntries = {
  server: 'functions/src/index.ts',
  console: 'admin/index.tsx',
  outdir: 'functions/lib',
};

/** The server with `domain/` bundled in and its runtime dependencies left out, and the console's script beside it. */
export function serverBuilds({ outdir, ...entries }: ServerEntries): BuildOptions[] {
  const shared = { outdir, bundle: true, jsx: 'automatic' } as const;
  return [
    {
      ...shared,
      entryPoints: { index: entries.server },
      platform: 'node',
      target: 'node20',
      external: Object.keys(dependencies),
    },
    { ...shared, entryPoints: { console: entries.console }, minify: true },
  ];
}
