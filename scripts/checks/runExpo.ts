import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without its hosted services. Throws with its output when it fails. */
export function runExpo(args: string[], extraEnv: Record<string, string> = {}): void {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', ...extraEnv };
  execFileSync('npx', ['expo', ...args], { env, stdio: 'pipe' });
}
