import { setImmediate as nextTurn } from 'node:timers/promises';
import SQLite from 'better-sqlite3';
import type { Connection, SqlValue } from '../../src/shared/database/database';

export interface TestConnection extends Connection {
  close(): void;
}

/** better-sqlite3 cannot fill `?1` from an array, so each mark becomes a bare one, numbered by SQLite's rule. */
export function withBareMarks(sql: string, params: SqlValue[]) {
  const values: unknown[] = [];
  let highest = 0;
  const text = sql.replace(/'[^']*'|--.*|\?(\d*)/g, (match, digits?: string) => {
    if (digits === undefined) return match;
    const place = Number(digits) || highest + 1;
    highest = Math.max(highest, place);
    values.push(params[place - 1]);
    return '?';
  });
  if (highest !== params.length) throw new RangeError(`${params.length} values for ${highest} marks: ${sql}`);
  return { text, values };
}

/** Real SQLite behind the part of expo-sqlite's API that the app uses. */
export function connect(pathOrMemory: string): TestConnection {
  const sqlite = new SQLite(pathOrMemory);
  // As on a phone, where they are off until the app asks.
  sqlite.pragma('foreign_keys = OFF');

  async function rowsOf<Row>(sql: string, params: SqlValue[]) {
    await nextTurn();
    const { text, values } = withBareMarks(sql, params);
    const statement = sqlite.prepare<unknown[], Row>(text);
    if (statement.reader) return statement.all(values);
    statement.run(values);
    return [];
  }

  return {
    async execAsync(sql) {
      await nextTurn();
      sqlite.exec(sql);
    },
    runAsync: rowsOf,
    getAllAsync: rowsOf,
    close: () => void sqlite.close(),
  };
}
