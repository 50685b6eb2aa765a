// Usage: tsx dev/with-emulators.ts <server entry> <command> [arguments]
import { buildSync } from 'esbuild';

import { emulatorBuilds, runBesideEmulators } from './emulators';

const [entry, command, ...args] = process.argv.slice(2);
const quoted = args.map((arg) => JSON.stringify(arg));

for (const build of emulatorBuilds(entry)) buildSync(build);
void runBesideEmulators('firebase.dev.json', [command, ...quoted].join(' '));
