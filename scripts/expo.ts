import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_DIR: string = fileURLToPath(new URL('../apps/mobile', import.meta.url));

const EXPO_CLI = createRequire(`${APP_DIR}/`).resolve('expo/bin/cli');

/** Runs Expo's command line in the app's folder, without its online checks, and throws if it fails. */
export function expo(args: string[], env: NodeJS.ProcessEnv = {}): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_DIR,
    // Expo writes to stderr here, which keeps `npm pack --json` and the benchmark's output clean.
    stdio: ['inherit', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
