import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { RenderPool } from '../jobs/renderPool';
import { startServer } from '../server';
import { machineProblems } from '../settings/machine';
import { readSettings } from '../settings/settings';
import { SetupError } from '../setupError';

const besideBundle = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** Runs the backend until Ctrl-C or SIGTERM. */
export async function serve({ needsWebApp }: { needsWebApp: boolean }): Promise<void> {
  const webDir = existsSync(besideBundle('../web/index.html')) ? besideBundle('../web') : undefined;
  const { settings, problems } = readSettings(process.env);
  problems.push(...(await machineProblems(settings)));
  if (needsWebApp && !webDir) problems.push('The web app is not built. Run "npm run build" first.');
  if (problems.length > 0) throw new SetupError(['Cannot start:', ...problems].join('\n  - '));

  const server = await startServer(settings, {
    clock: Date.now,
    renderer: new RenderPool(besideBundle('./reportWorker.js')),
    webDir,
    showCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  // The listeners stay on, because npm passes Ctrl-C on and so it arrives twice.
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`${webDir ? 'App and backend' : 'Backend'}: ${server.url}`);
  if (server.inboxUrl) console.log(`Mail inbox: ${server.inboxUrl}`);

  await stopAsked;
  await server.stop();
  // A mail server that never answers would keep its socket, and so this process, alive.
  process.exit(0);
}
