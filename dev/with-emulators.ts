// Usage: tsx dev/with-emulators.ts <command> [arguments]
import { buildSync } from 'esbuild';

import { DEV_BUILDS, runBesideEmulators } from './emulators';

const [command, ...args] = process.argv.slice(2);
const quoted = args.map((arg) => JSON.stringify(arg));

for (const build of DEV_BUILDS) buildSync(build);
void runBesideEmulators('firebase.dev.json', [command, ...quoted].join(' '));
