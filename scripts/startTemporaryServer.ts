import { type ChildProcess, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { migrateServerDatabase, startServer } from './server';

export interface TemporaryServer {
  serverUrl: string;
  /** Stops the server and removes its database and files. */
  stop: () => void;
}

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

/** Starts the real server on a free port, with a new database beside the one at `DATABASE_URL`. */
export async function startTemporaryServer(): Promise<TemporaryServer> {
  const databaseName = `stomme_app_test_${process.pid}`;
  const attachmentDirectory = join(tmpdir(), databaseName);
  const env = {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(databaseName),
    ATTACHMENT_DIRECTORY: attachmentDirectory,
    MAX_NEW_HOMES_PER_ADDRESS_PER_DAY: '100000',
  };
  if (!migrateServerDatabase(env)) throw new Error(`Could not create database ${databaseName}`);
  const port = await findFreePort();
  const serverUrl = `http://${HOST}:${port}`;
  const server = startServer(HOST, port, env);

  function stop(): void {
    process.off('exit', stop);
    server.kill();
    spawnSync('dropdb', ['--force', '--maintenance-db', getDatabaseUrl('postgres'), databaseName]);
    rmSync(attachmentDirectory, { recursive: true, force: true });
  }

  // A caller that fails before it calls stop() still exits, and cleans up then.
  server.unref();
  process.on('exit', stop);
  await waitUntilHealthy(serverUrl, server);
  return { serverUrl, stop };
}
