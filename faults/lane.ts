import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import SQLite from 'better-sqlite3';
import { startGateway } from '../apps/mobile/test/support/gateway';
import { DATABASE_FILE } from '../apps/server/src/storage/database';
import { startBackend } from '../testing/backend';
import { startSmtp } from '../testing/smtp';

const run = promisify(execFile);

/** A limit on file size makes a process's writes fail for real and needs no privileges, but only Linux can set it from outside. */
export const CAN_FILL_SERVER_DISK = ['prlimit', 'pgrep'].every(
  (tool) => !spawnSync(tool, ['--version']).error,
);

export type Lane = Awaited<ReturnType<typeof startLane>>;

/** A backend process with its own SMTP server and gateway, all on loopback. It serves one schedule at a time. */
export async function startLane() {
  const folder = mkdtempSync(join(tmpdir(), 'termite-lane-'));
  const shiftFile = join(folder, 'clock-shift');

  function shiftClock(ms: number) {
    writeFileSync(`${shiftFile}.next`, String(ms));
    renameSync(`${shiftFile}.next`, shiftFile);
  }

  shiftClock(0);
  const smtp = await startSmtp();
  const backend = await startBackend({
    smtpUrl: smtp.url,
    env: {
      NODE_OPTIONS: `--import ${new URL('serverClock.js', import.meta.url)}`,
      CLOCK_SHIFT_FILE: shiftFile,
    },
  });
  const gateway = await startGateway(backend.url);

  return {
    smtp,
    backend,
    gateway,
    shiftClock,

    /** The backend goes first, since a report worker that it starts meanwhile inherits its limit. */
    async limitFileSize(bytes: number | 'unlimited') {
      const limit = (pid: string) => run('prlimit', ['--pid', pid, `--fsize=${bytes}:`]);
      await limit(String(backend.pid));
      const workers = await run('pgrep', ['-P', String(backend.pid)]).catch(() => ({ stdout: '' }));
      await Promise.allSettled(workers.stdout.split('\n').filter(Boolean).map(limit));
    },

    /** The Message-IDs of the mail that the backend has not recorded as sent or refused. */
    unrecordedMail() {
      const db = new SQLite(join(backend.dataDir, DATABASE_FILE), { readonly: true });
      try {
        const ids = db.prepare("SELECT id FROM deliveries WHERE state = 'queued'").pluck().all();
        return ids.map((id) => `<${id}>`);
      } finally {
        db.close();
      }
    },

    async stop() {
      await gateway.stop();
      await backend.stop();
      await smtp.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
