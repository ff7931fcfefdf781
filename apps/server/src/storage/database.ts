import { existsSync } from 'node:fs';
import { join } from 'node:path';
import SQLite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { SetupError } from '../setupError';
import { DATA_VERSION, migrate } from './migrations';
import type { Db, Tables } from './tables';

export const DATABASE_FILE = 'termite-report.db';

const versionOf = (sqlite: SQLite.Database): number =>
  Number(sqlite.pragma('user_version', { simple: true }));

function readDatabase<T>(dataDir: string, read: (sqlite: SQLite.Database) => T): T {
  const path = join(dataDir, DATABASE_FILE);
  // On closing, a writable connection folds in a log that it found, and a read-only one leaves a new log behind.
  const sqlite = new SQLite(path, { fileMustExist: true, readonly: existsSync(`${path}-wal`) });
  try {
    return read(sqlite);
  } finally {
    sqlite.close();
  }
}

export function refuseNewerData(dataDir: string): void {
  if (!existsSync(join(dataDir, DATABASE_FILE))) return;
  const version = readDatabase(dataDir, versionOf);
  if (version > DATA_VERSION)
    throw new SetupError(
      `${dataDir} was written by a newer termite-report (data version ${version}; this one reads up to ${DATA_VERSION}). Nothing was changed. Install the newer one.`,
    );
}

export function snapshotDatabase(dataDir: string, target: string): void {
  refuseNewerData(dataDir);
  readDatabase(dataDir, (sqlite) => sqlite.prepare('vacuum into ?').run(target));
}

export async function openDatabase(dataDir: string): Promise<Db> {
  const database = new SQLite(join(dataDir, DATABASE_FILE));
  database.pragma('journal_mode = WAL');
  // A "sent" forgotten in a power cut would mail the customer twice.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  await migrate(db, versionOf(database));
  return db;
}
