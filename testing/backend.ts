import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ServerParts } from '../apps/server/src/server';

export const CLI = fileURLToPath(new URL('../dist/server/cli.js', import.meta.url));

export interface BackendOptions {
  smtpUrl: string;
  /** Left out, a temporary folder is made, and `stop` removes it. */
  dataDir?: string;
  port?: number;
  env?: Record<string, string>;
}
export type TestBackend = Awaited<ReturnType<typeof startBackend>>;

export function codeFrom(mail: { text?: string }) {
  const code = /sign-in code is (\d{6})/.exec(mail.text ?? '')?.[1];
  if (!code) throw new Error('This mail holds no sign-in code');
  return code;
}

function prepare(options: BackendOptions) {
  const dataDir = options.dataDir ?? mkdtempSync(join(tmpdir(), 'termite-backend-'));
  const env = {
    HOST: '127.0.0.1',
    PORT: String(options.port ?? 0),
    DATA_DIR: dataDir,
    SMTP_URL: options.smtpUrl,
    MAIL_FROM: 'reports@example.com',
    ALLOWED_EMAILS: 'example.com',
    ...options.env,
  };
  const tidyUp = () => options.dataDir ?? rmSync(dataDir, { recursive: true, force: true, maxRetries: 3 });
  return { dataDir, env, tidyUp };
}

async function end(child: ChildProcess, signal: NodeJS.Signals) {
  if (child.exitCode === null && child.signalCode === null && child.kill(signal)) await once(child, 'exit');
  return child.exitCode;
}

/** The built product as a child process on loopback. Addresses at example.com may sign in. */
export async function startBackend(options: BackendOptions) {
  const { dataDir, env, tidyUp } = prepare(options);
  let child: ChildProcess;
  let output = '';
  const killOnExit = () => child.kill('SIGKILL');

  function launch() {
    const from = output.length;
    child = spawn(process.execPath, [CLI, 'server'], { env: { ...process.env, ...env } });
    process.once('exit', killOnExit);
    child.once('exit', () => process.off('exit', killOnExit));
    return new Promise<string>((resolve, reject) => {
      child.stderr?.on('data', (text) => (output += text));
      child.stdout?.on('data', (text) => {
        output += text;
        const url = /backend: (\S+)\n/i.exec(output.slice(from))?.[1];
        if (url) resolve(url);
      });
      child.once('close', () => reject(new Error(`The backend did not start:\n${output.slice(from)}`)));
    });
  }

  const url = await launch();
  env.PORT = new URL(url).port;
  return {
    url,
    dataDir,
    get pid() {
      return child.pid as number;
    },
    /** All that it has printed, over every restart. */
    output: () => output,
    kill: () => end(child, 'SIGKILL'),
    /** Kills it if it is running, then starts it on the same port and data. */
    async restart() {
      await end(child, 'SIGKILL');
      await launch();
    },
    /** Sends SIGTERM and gives the exit code. */
    stop: () => end(child, 'SIGTERM').finally(tidyUp),
  };
}

/** The same server inside this process, where a test can hand it a clock. It needs no build. */
export async function startBackendInProcess(options: BackendOptions & Partial<ServerParts>) {
  const { startServer } = await import('../apps/server/src/server');
  const { readSettings } = await import('../apps/server/src/settings/settings');
  const { dataDir, env, tidyUp } = prepare(options);
  const { settings, problems } = readSettings(env);
  if (problems.length > 0) throw new Error(problems.join('\n'));

  const server = await startServer(settings, {
    ...options,
    clock: options.clock ?? Date.now,
    renderer: options.renderer ?? {
      warmUp: () => {},
      render: async (prepareOrder) => {
        const { carryOutOrder } = await import('../apps/server/src/jobs/carryOutOrder');
        return carryOutOrder(await prepareOrder());
      },
      stop: async () => {},
    },
  });
  return { url: server.url, dataDir, stop: () => server.stop().finally(tidyUp) };
}
