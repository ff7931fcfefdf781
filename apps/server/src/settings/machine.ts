import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import { createServer } from 'node:net';
import { dirname } from 'node:path';
import type { Settings } from './settings';

const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

async function folderProblems(dataDir: string): Promise<string[]> {
  let nearest = dataDir;
  while (!existsSync(nearest)) nearest = dirname(nearest);
  try {
    if (!(await stat(nearest)).isDirectory()) return [`DATA_DIR cannot be used: ${nearest} is not a folder.`];
    await access(nearest, constants.W_OK);
    return [];
  } catch (error) {
    return [`DATA_DIR cannot be used: ${nearest} cannot be written to (${codeOf(error)}).`];
  }
}

async function addressProblems(host: string, port: number): Promise<string[]> {
  const probe = createServer((socket) => socket.destroy());
  try {
    await once(probe.listen(port, host), 'listening');
    await once(probe.close(), 'close');
    return [];
  } catch (error) {
    return codeOf(error) === 'EADDRINUSE'
      ? [`PORT ${port} is already in use. Stop the other program, or set PORT to another number.`]
      : [`HOST ${host} with PORT ${port} cannot be listened on (${codeOf(error)}).`];
  }
}

/** What this machine would refuse, found up front so that it is listed with the other problems. */
export async function machineProblems({ dataDir, host, port }: Settings): Promise<string[]> {
  return [...(await folderProblems(dataDir)), ...(await addressProblems(host, port))];
}
