import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Keeps Chromium from contacting anything but the page under test. */
export const QUIET_CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Returns `CHROMIUM_PATH`, or the `chromium` on `PATH`. */
export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath.split(delimiter).map((path) => join(path, 'chromium'));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('No chromium on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
