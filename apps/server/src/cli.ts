#!/usr/bin/env node
import { resolve } from 'node:path';
import { backUp } from './commands/backup';
import { HELP } from './commands/help';
import { serve } from './commands/serve';
import { dataDirFrom } from './settings/settings';
import { SetupError } from './setupError';

async function run(args: string[]): Promise<void> {
  const [command, folder] = args;
  if (args.some((arg) => ['--help', '-h'].includes(arg))) return console.log(HELP);
  if (args.length === 0) return serve({ needsWebApp: true });
  if (args.length === 1 && command === 'server') return serve({ needsWebApp: false });
  if (args.length === 2 && command === 'backup' && folder) {
    await backUp(dataDirFrom(process.env), resolve(folder));
    return console.log(`Backup written to ${resolve(folder)}`);
  }
  throw new SetupError(`"${args.join(' ')}" is not a command.\n\n${HELP}`);
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
