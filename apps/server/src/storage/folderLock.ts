import { join } from 'node:path';
import SQLite from 'better-sqlite3';
import { SetupError } from '../setupError';

/**
 * Keeps a second server, which would send the same queued mail, out of the folder. Returns the release.
 * SQLite holds an operating-system lock, so a killed server leaves nothing stale.
 */
export function lockFolder(dataDir: string): () => void {
  const lock = new SQLite(join(dataDir, 'server.lock'), { timeout: 1_000 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof SQLite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new SetupError(`Another termite-report is using ${dataDir}. Stop it, or set another DATA_DIR.`);
  }
  return () => lock.close();
}
