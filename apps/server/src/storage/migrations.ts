import { sql, type ColumnDefinitionBuilder } from 'kysely';
import type { Db } from './tables';

const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

async function createTables({ schema }: Db): Promise<void> {
  const statements = [
    schema
      .createTable('codes')
      .addColumn('email', 'text', required)
      .addColumn('codeHash', 'text')
      .addColumn('guesses', 'integer', required)
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('codesByEmail').on('codes').column('email'),
    schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('account', 'text', required)
      .addColumn('lastUsedAt', 'bigint', required),
    schema.createTable('owners').addColumn('id', 'text', key).addColumn('account', 'text', required),
    schema
      .createTable('pictures')
      .addColumn('id', 'text', (column) => key(column).references('owners.id'))
      .addColumn('digest', 'text', required)
      .addColumn('mediaType', 'text', required),
    schema
      .createTable('inspections')
      .addColumn('id', 'text', (column) => key(column).references('owners.id'))
      .addColumn('revision', 'bigint', required)
      .addColumn('lockedAt', 'bigint')
      .addColumn('contentDigest', 'text', required)
      .addColumn('content', 'text', required),
    schema
      .createTable('payments')
      .addColumn('id', 'text', key)
      .addColumn('inspectionId', 'text', (column) => required(column).references('inspections.id'))
      .addColumn('payment', 'text', required),
    schema.createIndex('paymentsByInspection').on('payments').column('inspectionId'),
    schema
      .createTable('reports')
      .addColumn('inspectionId', 'text', (column) => key(column).references('inspections.id'))
      .addColumn('state', 'text', required)
      .addColumn('generatedAt', 'bigint')
      .addColumn('bytes', 'integer'),
    schema
      .createTable('mailings')
      .addColumn('id', 'text', key)
      .addColumn('account', 'text', required)
      .addColumn('reportId', 'text', (column) => column.references('inspections.id'))
      .addColumn('digest', 'text', required)
      .addColumn('letter', 'text', required),
    schema
      .createTable('deliveries')
      .addColumn('id', 'text', key)
      .addColumn('mailingId', 'text', (column) =>
        required(column).references('mailings.id').onDelete('cascade'),
      )
      .addColumn('recipient', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('error', 'text')
      .addColumn('queuedAt', 'bigint', required)
      .addUniqueConstraint('oneMailARecipient', ['mailingId', 'recipient']),
    schema
      .createTable('sends')
      .addColumn('mailingId', 'text', required)
      .addColumn('sendId', 'text', required)
      .addColumn('recipient', 'text', required)
      .addColumn('account', 'text', required)
      .addColumn('queuedAt', 'bigint')
      .addPrimaryKeyConstraint('sendsKey', ['mailingId', 'sendId', 'recipient']),
    schema.createIndex('sendsByAccount').on('sends').columns(['account', 'queuedAt']),
  ];
  for (const statement of statements) await statement.execute();
}

/** Migration n takes the data from version n - 1 to n. Add to the end, and never edit a released one. */
const MIGRATIONS = [createTables];

export const DATA_VERSION = MIGRATIONS.length;

export async function migrate(db: Db, fromVersion: number): Promise<void> {
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < fromVersion) continue;
    await db.transaction().execute(async (trx) => {
      await migration(trx);
      await sql`pragma user_version = ${sql.lit(index + 1)}`.execute(trx);
    });
  }
}
