import path from 'node:path';

import Database from 'better-sqlite3';

import { createSqlDatabase } from '../src/device/createSqlDatabase';
import type { SqlConnection, SqlDatabase, SqlParams } from '../src/device/SqlDatabase';

/** Rethrows as `Error`: better-sqlite3's error class belongs to the first Jest realm that loaded it. */
async function callDriver<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (cause) {
    throw new Error((cause as Error).message, { cause });
  }
}

export async function openTestConnection(
  filePath = ':memory:',
  options?: Database.Options,
): Promise<SqlConnection> {
  const driver = await callDriver(() => new Database(filePath, options));
  // The driver rejects an object whose prototype comes from a Jest realm.
  const toBinding = (params: SqlParams): unknown =>
    Array.isArray(params) ? params : Object.assign(Object.create(null), params);

  // Prepares a read-only database's queries once, as createReadOnlyExpoConnection does.
  const statements = new Map<string, Database.Statement>();
  function prepareQuery(sql: string): Database.Statement {
    const statement = statements.get(sql) ?? driver.prepare(sql);
    if (driver.readonly) statements.set(sql, statement);
    return statement;
  }

  return {
    execute: (sql) => callDriver(() => void driver.exec(sql)),
    run: (sql, params = []) =>
      callDriver(() => ({ changeCount: driver.prepare(sql).run(toBinding(params)).changes })),
    getAll: <Row>(sql: string, params: SqlParams = []) =>
      callDriver(() => [...prepareQuery(sql).all(toBinding(params))] as Row[]),
  };
}

/** An empty real SQLite database, in memory unless `filePath` is given. */
export function createTestDatabase(filePath?: string): SqlDatabase {
  return createSqlDatabase(() => openTestConnection(filePath));
}

export function openAssetDatabase(fileName: 'scripture.db' | 'lexicon.db'): SqlDatabase {
  const filePath = path.join(__dirname, '..', 'assets', fileName);
  return createSqlDatabase(() => openTestConnection(filePath, { readonly: true }));
}
