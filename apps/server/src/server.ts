import { mkdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp, registerRoutes } from './http/app';
import { Jobs } from './jobs/jobs';
import { Progress } from './jobs/progress';
import type { Renderer } from './jobs/renderer';
import { startLocalInbox, type LocalInbox } from './mail/localInbox';
import { smtpSender } from './mail/smtp';
import type { Settings } from './settings/settings';
import { openDatabase, refuseNewerData } from './storage/database';
import { FileStore } from './storage/fileStore';
import { lockFolder } from './storage/folderLock';
import type { Clock } from './time';

const ANSWER_WITHIN_MS = 8_000;
const STOP_WITHIN_MS = 8_000;

export interface ServerParts {
  clock: Clock;
  renderer: Renderer;
  webDir?: string;
  /** Hears each sign-in code, but only when mail goes to the local inbox. */
  showCode?: (email: string, code: string) => void;
  /** How long a submit or a receipt waits for its jobs before it answers "still working". */
  answerWithinMs?: number;
}

export interface RunningServer {
  url: string;
  inboxUrl?: string;
  stop(): Promise<void>;
}

async function chooseMailServer({
  smtpUrl,
  dataDir,
}: Settings): Promise<{ smtpUrl: string; inbox?: LocalInbox }> {
  if (smtpUrl) return { smtpUrl };
  const inbox = await startLocalInbox(dataDir);
  return { smtpUrl: inbox.smtpUrl, inbox };
}

export async function startServer(settings: Settings, parts: ServerParts): Promise<RunningServer> {
  const { dataDir, host, port } = settings;
  refuseNewerData(dataDir);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const unlock = lockFolder(dataDir);
  const files = new FileStore(dataDir);
  await files.prepare();
  const db = await openDatabase(dataDir);
  const { smtpUrl, inbox } = await chooseMailServer(settings);

  const app = createApp();
  const stopper = new AbortController();
  const progress = new Progress(parts.answerWithinMs ?? ANSWER_WITHIN_MS, stopper.signal);
  const context = {
    settings,
    db,
    files,
    clock: parts.clock,
    log: app.log,
    progress,
    stopping: stopper.signal,
  };
  const jobs = new Jobs(context, parts.renderer, smtpSender(smtpUrl, settings.mailFrom));
  await registerRoutes(app, { context, jobs, webDir: parts.webDir, showCode: inbox && parts.showCode });
  const url = await app.listen({ host, port });
  await jobs.resume();

  async function finishWork(): Promise<void> {
    await Promise.all([app.close(), jobs.finish()]);
    await inbox?.stop();
  }

  async function stop(): Promise<void> {
    stopper.abort();
    await Promise.race([finishWork(), sleep(STOP_WITHIN_MS, null, { ref: false })]);
    app.server.closeAllConnections();
    await db.destroy();
    unlock();
  }

  return { url, inboxUrl: inbox?.webUrl, stop };
}
