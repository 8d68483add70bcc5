/**
 * Usage: tsx scripts/withServer.ts COMMAND [ARG...]
 * Runs a command beside a real server on a new database, which it removes afterwards.
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startTemporaryServer } from './startTemporaryServer';

async function main(): Promise<void> {
  const [command = '', ...args] = process.argv.slice(2);
  const { serverUrl, stop } = await startTemporaryServer();
  const env = { ...process.env, TEST_SERVER_URL: serverUrl, EXPO_PUBLIC_SERVER_URL: serverUrl };
  const [exitCode] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
  stop();
  process.exitCode = exitCode ?? 1;
}

void main();
