import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ERROR_STATUS, errorBodySchema, type ErrorCode } from '@termite/domain';
import SQLite from 'better-sqlite3';
import { expect, onTestFinished } from 'vitest';
import { startBackend, startBackendInProcess, type BackendOptions } from '../../../../testing/backend';
import { startSmtp } from '../../../../testing/smtp';
import type { ServerParts } from '../../src/server';
import { DATABASE_FILE } from '../../src/storage/database';
import { clientOf, signIn, type Answer } from './client';

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'termite-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

async function surround<Backend extends { url: string; dataDir: string; stop(): Promise<unknown> }>(
  start: (smtpUrl: string) => Promise<Backend>,
) {
  const smtp = await startSmtp();
  const backend = await start(smtp.url);
  onTestFinished(async () => {
    await smtp.stop();
    await backend.stop();
  });
  return {
    smtp,
    backend,
    anyone: clientOf(backend.url),
    sam: await signIn(backend.url, smtp),
    signIn: (email: string) => signIn(backend.url, smtp, email),
    mailTo: (address: string) => smtp.messages.filter(({ recipient }) => recipient === address),
    /** Works on the server's database from outside. */
    database<T>(use: (sqlite: SQLite.Database) => T) {
      const sqlite = new SQLite(join(backend.dataDir, DATABASE_FILE));
      try {
        return use(sqlite);
      } finally {
        sqlite.close();
      }
    },
  };
}

/** A server in this process with a clock that the test moves, real SMTP, and Sam signed in. */
export async function startWorld(options: Partial<BackendOptions & ServerParts> = {}) {
  let now = Date.parse('2026-03-10T19:00:00Z');
  const world = await surround((smtpUrl) => startBackendInProcess({ smtpUrl, clock: () => now, ...options }));
  return { ...world, pass: (ms: number) => (now += ms) };
}

/** The built product as a child process, real SMTP, and Sam signed in. */
export function startBuiltWorld(options: Partial<BackendOptions> = {}) {
  return surround((smtpUrl) => startBackend({ smtpUrl, ...options }));
}

export function expectRefusal({ status, body }: Answer, code: ErrorCode, message = /./) {
  expect({ status, code: body?.error?.code }).toEqual({ status: ERROR_STATUS[code], code });
  expect(errorBodySchema.parse(body).error.message).toMatch(message);
}

export const eventually = <T>(read: () => T) => expect.poll(read, { timeout: 40_000 });
