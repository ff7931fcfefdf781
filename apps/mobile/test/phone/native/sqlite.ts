import type { Connection } from '@shared/database/database';
import { connect } from '../../support/sqlite';
import { phone } from './phone';

/** Real SQLite. Like iOS, better-sqlite3 binds every number as a float. */
export async function openDatabaseAsync(): Promise<Connection> {
  const database = (phone.database ??= connect(':memory:'));
  const { process } = phone;
  const never = new Promise<never>(() => undefined);

  // A killed app sends no more statements and hears no more answers.
  function whileAlive<Result>(call: () => Promise<Result>) {
    const stopIfKilled = () => (phone.process === process ? undefined : never);
    return stopIfKilled() ?? call().finally(stopIfKilled);
  }

  return {
    execAsync: (sql) => whileAlive(() => database.execAsync(sql)),
    runAsync: (sql, params) => whileAlive(() => database.runAsync(sql, params)),
    getAllAsync: (sql, params) => whileAlive(() => database.getAllAsync(sql, params)),
  };
}
