import type { SQLiteBindParams, SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlParams } from '../SqlDatabase';

/** expo-sqlite looks a named parameter up by its full name, prefix included. */
export function toBindParams(params: SqlParams = []): SQLiteBindParams {
  if (Array.isArray(params)) return params;
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [`:${name}`, value]));
}

export function createExpoConnection(database: SQLiteDatabase): SqlConnection {
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, params) => ({
      changeCount: (await database.runAsync(sql, toBindParams(params))).changes,
    }),
    getAll: (sql, params) => database.getAllAsync(sql, toBindParams(params)),
  };
}
