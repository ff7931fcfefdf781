import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Connection } from '../../src/shared/database/database';
import type { FileStore } from '../../src/shared/services/context';
import { filesIn } from './files';
import { connect } from './sqlite';

export class Killed extends Error {}

/** What goes wrong with a phone. It outlasts any one run of the app. */
export interface Troubles {
  /** Hears each SQL statement and each file operation before it happens, and may kill the app there. */
  beforeStep?(step: string): void;
  /** Hears each write that failed for lack of space. */
  onFull?(where: 'database' | 'file'): void;
  diskFull: boolean;
}

const NO_PAGE_LIMIT = 1_000_000_000;

/** The database and the files as one run of the app has them. After `kill`, that run can reach neither. */
export function powerOn(databasePath: string, documents: string, troubles: Troubles) {
  const sqlite = connect(databasePath);
  const disk = filesIn(documents);
  let alive = true;
  let pagesLimited = false;

  function step(name: string) {
    if (alive) troubles.beforeStep?.(name);
    if (!alive) throw new Killed(name);
  }

  async function runSql<T>(text: string, run: () => Promise<T>) {
    step(text);
    try {
      if (pagesLimited !== troubles.diskFull) {
        pagesLimited = troubles.diskFull;
        // SQLite raises a limit of 1 to the pages it has now, so the database cannot grow.
        await sqlite.execAsync(`PRAGMA max_page_count = ${pagesLimited ? 1 : NO_PAGE_LIMIT}`);
      }
      return await run();
    } catch (error) {
      if ((error as { code?: string }).code === 'SQLITE_FULL') troubles.onFull?.('database');
      throw alive ? error : new Killed(text);
    }
  }

  async function onFile<T>(name: string, run: () => Promise<T>) {
    await nextTurn();
    step(name);
    return run();
  }

  /** In two halves, so that a kill or a full disk leaves part of a file. */
  async function write(path: string, bytes: Uint8Array) {
    await onFile(`begin writing ${path}`, () => disk.write(path, bytes.subarray(0, bytes.length / 2)));
    if (troubles.diskFull) {
      troubles.onFull?.('file');
      throw new Error('ENOSPC: no space left on device');
    }
    await onFile(`finish writing ${path}`, () => disk.write(path, bytes));
  }

  const connection: Connection = {
    execAsync: (text) => runSql(text, () => sqlite.execAsync(text)),
    runAsync: (text, params) => runSql(text, () => sqlite.runAsync(text, params)),
    getAllAsync: (text, params) => runSql(text, () => sqlite.getAllAsync(text, params)),
  };
  const files: FileStore = {
    write,
    takeIn: async (source, path) => write(path, readFileSync(source)),
    read: (path) => onFile(`read ${path}`, () => disk.read(path)),
    remove: (path) => onFile(`remove ${path}`, () => disk.remove(path)),
    namesIn: (folder) => onFile(`list ${folder}`, () => disk.namesIn(folder)),
  };

  function close() {
    alive = false;
    sqlite.close();
  }

  /** Closing would tidy the database and its log, which a killed app never does, so their bytes are put back. */
  function kill() {
    if (!alive) return;
    const paths = [databasePath, `${databasePath}-wal`].filter(existsSync);
    const asTheyWere = paths.map((path) => ({ path, bytes: readFileSync(path) }));
    close();
    for (const { path, bytes } of asTheyWere) writeFileSync(path, bytes);
  }

  return { connection, files, close, kill, isAlive: () => alive };
}
