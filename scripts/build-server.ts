import { existsSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { productionBuilds } from './server-builds';

if (existsSync('.env')) process.loadEnvFile('.env');

for (const build of productionBuilds(process.env)) buildSync({ ...build, logLevel: 'info' });
