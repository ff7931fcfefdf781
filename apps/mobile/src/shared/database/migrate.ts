import { createDatabase, inTransaction, type Connection, type Database } from './database';
import { FIRST_SCHEMA } from './migrations/001-first-schema';

/** Append only: a released migration never changes. SQLite's user_version counts the ones applied. */
export const MIGRATIONS: readonly string[] = [FIRST_SCHEMA];

export class NewerDataError extends Error {}

/** Brings a database up to this build's format, or refuses a newer one before writing anything. */
export async function openDatabase(connection: Connection): Promise<Database> {
  const [header] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const applied = header?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new NewerDataError(`The data is in format ${applied}`);

  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await inTransaction(connection, () =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return createDatabase(connection);
}
