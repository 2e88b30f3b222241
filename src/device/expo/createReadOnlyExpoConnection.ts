import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlParams } from '../SqlDatabase';
import { createExpoConnection, toBindParams } from './createExpoConnection';

/**
 * Prepares each query once. The statements are never finalized: a bundled database has a fixed set of
 * queries, and stays open for the life of the process.
 */
export function createReadOnlyExpoConnection(database: SQLiteDatabase): SqlConnection {
  const statements = new Map<string, SQLiteStatement>();
  return {
    ...createExpoConnection(database),
    async getAll<Row>(sql: string, params?: SqlParams) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      const result = await statement.executeAsync<Row>(toBindParams(params));
      return result.getAllAsync();
    },
  };
}
