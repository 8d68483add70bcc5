/**
 * Usage: tsx scripts/withServer.ts COMMAND [ARG...]
 * Runs a command beside a real server on a new database, which it removes afterwards.
 */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { migrateServerDatabase, startServer } from './server';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/stomme';
const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 60_000;

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilHealthy(serverUrl: string, server: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline && server.exitCode === null) {
    const response = await fetch(`${serverUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await delay(200);
  }
  throw new Error(`The server at ${serverUrl} did not become healthy`);
}

async function main(): Promise<number> {
  const [command = '', ...args] = process.argv.slice(2);
  const databaseName = `stomme_app_test_${process.pid}`;
  const attachmentDirectory = join(tmpdir(), databaseName);
  const serverEnv = {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(databaseName),
    ATTACHMENT_DIRECTORY: attachmentDirectory,
    MAX_NEW_HOMES_PER_ADDRESS_PER_DAY: '100000',
  };
  if (!migrateServerDatabase(serverEnv)) return 1;
  const port = await findFreePort();
  const serverUrl = `http://${HOST}:${port}`;
  const server = startServer(HOST, port, serverEnv);
  try {
    await waitUntilHealthy(serverUrl, server);
    const env = { ...process.env, TEST_SERVER_URL: serverUrl, EXPO_PUBLIC_SERVER_URL: serverUrl };
    const [exitCode] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
    return exitCode ?? 1;
  } finally {
    server.kill();
    spawnSync('dropdb', ['--force', '--maintenance-db', getDatabaseUrl('postgres'), databaseName]);
    rmSync(attachmentDirectory, { recursive: true, force: true });
  }
}

void main().then((exitCode) => (process.exitCode = exitCode));
