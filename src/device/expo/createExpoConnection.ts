import type { SQLiteBindParams, SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlParams, SqlValue } from '../SqlDatabase';

/** On iOS, expo-sqlite binds text as a C string, so a NUL would discard the rest of it. */
function toBindValue(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;
}

/** expo-sqlite looks a named parameter up by its full name, prefix included. */
export function toBindParams(params: SqlParams = []): SQLiteBindParams {
  if (Array.isArray(params)) return params.map(toBindValue);
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [`:${name}`, toBindValue(value)]));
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
