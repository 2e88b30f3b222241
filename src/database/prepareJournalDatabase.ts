import type { SqlDatabase } from '../device/SqlDatabase';
import { journalMigrations } from './migrations/journalMigrations';
import type { Migration } from './migrations/Migration';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Journal schema version ${storedVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Configures the connection and applies pending migrations. Writes nothing to a newer or unreadable file. */
export async function prepareJournalDatabase(
  database: SqlDatabase,
  migrations: readonly Migration[] = journalMigrations,
): Promise<void> {
  const versionRow = await database.getFirst<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerSchemaError(storedVersion, migrations.length);

  // synchronous = FULL keeps a commit through a power loss; secure_delete zeroes deleted text in the file.
  await database.execute(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
  `);

  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    try {
      await database.runTransaction(async (transaction) => {
        await transaction.execute(migration.sql);
        await transaction.execute(`PRAGMA user_version = ${index + 1}`);
      });
    } catch (cause) {
      throw new Error(`Migration ${index + 1} (${migration.name}) failed`, { cause });
    }
  }
}
