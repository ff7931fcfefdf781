import { execFileSync } from 'node:child_process';

export function runningProcesses() {
  return execFileSync('ps', ['-A', '-o', 'pid=,ppid=,stat='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state]) => !state?.startsWith('Z'))
    .map(([pid, parent]) => ({ pid: Number(pid), parent: Number(parent) }));
}

export const childrenOf = (pid: number) =>
  runningProcesses().flatMap((found) => (found.parent === pid ? [found.pid] : []));

export const isRunning = (pid: number) => runningProcesses().some((found) => found.pid === pid);
