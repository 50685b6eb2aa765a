import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { serverBuilds } from '@/scripts/server-builds';
import type { BuildOptions } from 'esbuild';

import { DEV_PROJECT } from './project';

/** Builds a server entry, and the console's dev entry, to where the Functions emulator looks. */
export function emulatorBuilds(server: string): BuildOptions[] {
  return serverBuilds({ server, console: 'dev/admin/index.tsx', outdir: 'dev/functions/lib' });
}

/** Starts the emulators, runs a command beside them, stops them, and exits with the command's result. */
export async function runBesideEmulators(config: string, command: string): Promise<never> {
  const options = `--config ${config} --project ${DEV_PROJECT.projectId} --log-verbosity QUIET`;
  const emulators = spawn(`firebase emulators:exec ${options} ${JSON.stringify(command)}`, {
    shell: true,
    stdio: 'inherit',
    env: {
      // The Firestore emulator does too little to repay Java's optimising compiler.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
      ...process.env,
      // Stops Google's libraries from asking the cloud's metadata address who they are.
      METADATA_SERVER_DETECTION: 'none',
      // The default of 10 seconds is too short for a busy laptop.
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });

  // Ctrl-C reaches the emulators too, and they need a moment to stop cleanly.
  process.on('SIGINT', () => {});
  const [exitCode] = await once(emulators, 'exit');
  process.exit(exitCode ?? 1);
}
