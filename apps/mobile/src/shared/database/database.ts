import { createSerial } from '../utils/serial';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export type Columns = Record<string, SqlValue | boolean>;

export interface Sql {
  run(sql: string, ...params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, ...params: SqlValue[]): Promise<Row | undefined>;
  /** Table and column names come from code, never from input. */
  insert(table: string, row: Columns): Promise<void>;
  update(table: string, changes: Columns, where: Columns): Promise<void>;
}

export interface WriteOptions {
  /** A write that is last in the queue and has not started gives way to the next one with the same key. */
  mergeKey?: string;
  /** Screens that are showing need not reload, because the open form already has the change. */
  quiet?: boolean;
}

type Work<T> = (sql: Sql) => Promise<T>;

export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs `work` as one transaction, after everything queued before it. */
  write<T>(work: Work<T>, options?: WriteOptions): Promise<T>;
  onCommit(listener: (commit: { quiet: boolean }) => void): () => void;
}

/** expo-sqlite binds text as a C string, so a pasted NUL would cut off everything after it. */
function bindable(params: SqlValue[]): SqlValue[] {
  return params.map((value) => (typeof value === 'string' ? value.replaceAll('\0', '') : value));
}

function sqlOn(connection: Connection): Sql {
  const values = (columns: Columns): SqlValue[] =>
    Object.values(columns).map((value) => (typeof value === 'boolean' ? Number(value) : value));
  const equations = (columns: Columns): string[] => Object.keys(columns).map((name) => `${name} = ?`);
  const sql: Sql = {
    run: async (text, ...params) => void (await connection.runAsync(text, bindable(params))),
    all: (text, ...params) => connection.getAllAsync(text, bindable(params)),
    first: async <Row>(text: string, ...params: SqlValue[]) => (await sql.all<Row>(text, ...params))[0],
    insert: (table, row) => {
      const names = Object.keys(row);
      return sql.run(
        `INSERT INTO ${table} (${names.join()}) VALUES (${names.map(() => '?').join()})`,
        ...values(row),
      );
    },
    update: (table, changes, where) =>
      sql.run(
        `UPDATE ${table} SET ${equations(changes).join()} WHERE ${equations(where).join(' AND ')}`,
        ...values(changes),
        ...values(where),
      ),
  };
  return sql;
}

export async function inTransaction<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, a full disk among them.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Reads share the queue with writes. On one connection, anything that ran beside a transaction
 * would see its half-done state or vanish in its rollback.
 */
export function createDatabase(connection: Connection): Database {
  const sql = sqlOn(connection);
  const inTurn = createSerial();
  const listeners = new Set<(commit: { quiet: boolean }) => void>();
  let waiting: { mergeKey?: string; work: Work<unknown>; result: Promise<unknown> } | null = null;

  function announce(commit: { quiet: boolean }): void {
    for (const listener of listeners) {
      try {
        listener(commit);
      } catch (error) {
        // The write is on disk. Told that it failed, its caller would delete files that the new rows point at.
        console.error(error);
      }
    }
  }

  function write<T>(work: Work<T>, { mergeKey, quiet = false }: WriteOptions = {}): Promise<T> {
    if (mergeKey !== undefined && waiting?.mergeKey === mergeKey) {
      waiting.work = work;
      return waiting.result as Promise<T>;
    }
    const entry = {
      mergeKey,
      work,
      result: inTurn(async (): Promise<T> => {
        if (waiting === entry) waiting = null;
        const result = await inTransaction(connection, () => entry.work(sql));
        announce({ quiet });
        return result;
      }),
    };
    waiting = entry;
    return entry.result;
  }

  return {
    read: (work) => inTurn(() => work(sql)),
    write,
    onCommit: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
