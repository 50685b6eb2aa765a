import { buildSync } from 'esbuild';

import { PRODUCTION_ENTRIES, serverBuilds } from './server-builds';

for (const build of serverBuilds(PRODUCTION_ENTRIES)) buildSync({ ...build, logLevel: 'info' });
