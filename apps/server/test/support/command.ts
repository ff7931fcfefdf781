import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { CLI } from '../../../../testing/backend';

/** Starts the built command with these settings and no others. */
export function startCommand(args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, [CLI, ...args], { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  onTestFinished(() => void child.kill('SIGKILL'));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, ended, output: () => output };
}

export const runCommand = (...args: Parameters<typeof startCommand>) => startCommand(...args).ended;
