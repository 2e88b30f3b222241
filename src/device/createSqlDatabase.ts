import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlDatabase, SqlExecutor, SqlParams } from './SqlDatabase';

function createExecutor(connection: SqlConnection): SqlExecutor {
  return {
    execute: (sql) => connection.execute(sql),
    run: (sql, params) => connection.run(sql, params),
    getAll: (sql, params) => connection.getAll(sql, params),
    getFirst: async <Row>(sql: string, params?: SqlParams) =>
      (await connection.getAll<Row>(sql, params))[0] ?? null,
  };
}

async function rollBackTransaction(executor: SqlExecutor): Promise<void> {
  // SQLite rolls back by itself on SQLITE_FULL and SQLITE_IOERR, and a bare ROLLBACK then fails and
  // hides that error. SAVEPOINT is valid in both states, and opens a transaction when none is open.
  await executor.execute('SAVEPOINT before_rollback; ROLLBACK');
}

/** Opens the connection on first use, and serialises every statement and transaction on it. */
export function createSqlDatabase(openConnection: () => Promise<SqlConnection>): SqlDatabase {
  const mutex = new Mutex();
  let openExecutor: SqlExecutor | undefined;

  function runExclusive<Result>(task: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      openExecutor ??= createExecutor(await openConnection());
      return task(openExecutor);
    });
  }

  return {
    execute: (sql) => runExclusive((executor) => executor.execute(sql)),
    run: (sql, params) => runExclusive((executor) => executor.run(sql, params)),
    getAll: (sql, params) => runExclusive((executor) => executor.getAll(sql, params)),
    getFirst: (sql, params) => runExclusive((executor) => executor.getFirst(sql, params)),
    runTransaction: (task) =>
      runExclusive(async (executor) => {
        await executor.execute('BEGIN IMMEDIATE');
        try {
          const result = await task(executor);
          await executor.execute('COMMIT');
          return result;
        } catch (error) {
          await rollBackTransaction(executor);
          throw error;
        }
      }),
  };
}
