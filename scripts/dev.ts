/** Starts the server, the browser preview and Metro for the phone. When one stops, all stop. */
import { type ChildProcess, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { migrateServerDatabase, startServer } from './server';

const SERVER_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** The address at which a phone on the same network reaches this computer. */
function findLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return external?.address ?? 'localhost';
}

function startExpo(args: string[], serverHost: string, stdin: 'inherit' | 'ignore'): ChildProcess {
  const env = {
    EXPO_PUBLIC_SERVER_URL: `http://${serverHost}:${SERVER_PORT}`,
    // The project uses none of Expo's hosted services.
    EXPO_OFFLINE: '1',
    // Lazy bundles cannot be served from outside the preview's project root.
    EXPO_NO_METRO_LAZY: '1',
    BROWSER: 'none',
    ...process.env,
  };
  return spawn('expo', ['start', ...args], { env, stdio: [stdin, 'inherit', 'inherit'] });
}

const hasDatabase = migrateServerDatabase(process.env);
if (!hasDatabase)
  console.warn('Starting the app without the server. Everything but sharing works.');

const children = [
  ...(hasDatabase ? [startServer('0.0.0.0', SERVER_PORT, process.env)] : []),
  startExpo(['dev', '--web', '--port', String(PREVIEW_PORT)], 'localhost', 'ignore'),
  startExpo(['--dev-client', '--port', String(METRO_PORT)], findLocalNetworkAddress(), 'inherit'),
];

function stopChildren(): void {
  for (const child of children) child.kill();
}

for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

console.log(`Preview: http://localhost:${PREVIEW_PORT} (add ?scenario=empty for a fresh install)`);
