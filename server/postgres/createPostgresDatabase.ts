import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';

import { ApiError } from '../ApiError';

/** Runs a statement that the connection prepares once under `name`. */
export type RunQuery = <Row extends QueryResultRow>(
  name: string,
  text: string,
  values?: unknown[],
) => Promise<Row[]>;

export interface PostgresDatabase {
  pool: Pool;
  runQuery: RunQuery;
  runTransaction<Result>(
    mode: 'READ COMMITTED' | 'REPEATABLE READ READ ONLY',
    task: (runQuery: RunQuery) => Promise<Result>,
  ): Promise<Result>;
}

// SQLSTATE classes of a defect in a statement: data exception, constraint violation, syntax error.
const STATEMENT_ERROR_PATTERN = /^(22|23|42)/;

/** Rethrows a failure of the connection or of the database server as a 503. */
export function rethrowDriverError(cause: unknown): never {
  if (cause instanceof DatabaseError && STATEMENT_ERROR_PATTERN.test(cause.code ?? '')) throw cause;
  throw new ApiError('unavailable', 'The database is unreachable', { cause });
}

function createQueryRunner(connection: Pool | PoolClient): RunQuery {
  return (name, text, values) =>
    connection.query({ name, text, values }).then((result) => result.rows, rethrowDriverError);
}

export function createPostgresDatabase(databaseUrl: string, logger: Logger): PostgresDatabase {
  // The timeouts end a request before the app's own 10 s timeout, and free the locks of a lost instance.
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 3000,
    statement_timeout: 5000,
    query_timeout: 6000,
    idle_in_transaction_session_timeout: 10_000,
  });
  // An 'error' event without a listener ends the process. The pool listens only to its idle clients.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));

  return {
    pool,
    runQuery: createQueryRunner(pool),
    async runTransaction(mode, task) {
      const client = await pool.connect().catch(rethrowDriverError);
      let isReusable = false;
      try {
        await client.query(`BEGIN ISOLATION LEVEL ${mode}`).catch(rethrowDriverError);
        const result = await task(createQueryRunner(client));
        await client.query('COMMIT').catch(rethrowDriverError);
        isReusable = true;
        return result;
      } catch (error) {
        // After a driver error the connection is closed instead, which also rolls back.
        if (error instanceof ApiError && error.code !== 'unavailable') {
          await client.query('ROLLBACK').catch(rethrowDriverError);
          isReusable = true;
        }
        throw error;
      } finally {
        client.release(!isReusable);
      }
    },
  };
}
