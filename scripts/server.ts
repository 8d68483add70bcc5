import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const SERVER_DIRECTORY = resolve('server');
const PYTHON_PATH = resolve(SERVER_DIRECTORY, '.venv/bin/python');

/** Creates and migrates the server's database. Prints the cause and returns false on failure. */
export function migrateServerDatabase(env: NodeJS.ProcessEnv): boolean {
  if (!existsSync(PYTHON_PATH)) {
    console.error("The server's packages are not installed. See the README.");
    return false;
  }
  const options = { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' } as const;
  return spawnSync(PYTHON_PATH, ['-m', 'stomme_server', 'migrate'], options).status === 0;
}

/** Starts the server so that the browser preview, which has another origin, can call it too. */
export function startServer(host: string, port: number, env: NodeJS.ProcessEnv): ChildProcess {
  const args = [
    '-m',
    'uvicorn',
    'stomme_server.app:create_app',
    '--factory',
    '--log-level=warning',
  ];
  return spawn(PYTHON_PATH, [...args, '--host', host, '--port', String(port)], {
    cwd: SERVER_DIRECTORY,
    env: { CORS_ORIGINS: '["*"]', ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
