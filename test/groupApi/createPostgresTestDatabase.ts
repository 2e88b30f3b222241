import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { Client, type QueryResultRow } from 'pg';

const SERVER_URL = process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

export interface PostgresTestDatabase {
  url: string;
  runQuery<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  /** Applies the server's migrations, for a test that doesn't start the server's own process. */
  migrate(): Promise<void>;
  /** Ends every session and refuses new ones, as a server that is restarting does. */
  stopSessions(): Promise<void>;
  allowSessions(): Promise<void>;
  drop(): Promise<void>;
}

async function runQuery<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(url);
  await client.connect().catch((cause: unknown) => {
    const address = `${client.host}:${client.port}`;
    throw new Error(`PostgreSQL is required at ${address}: start it, or set TEST_DATABASE_URL`, { cause });
  });
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the server at TEST_DATABASE_URL. */
export async function createPostgresTestDatabase(): Promise<PostgresTestDatabase> {
  const name = `sheaf_test_${randomBytes(8).toString('hex')}`;
  await runQuery(SERVER_URL, `CREATE DATABASE ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;

  return {
    url: url.href,
    runQuery: (text, values) => runQuery(url.href, text, values),
    async migrate() {
      // Through the command line, because node-pg-migrate is an ES module that Jest can't load.
      const args = [require.resolve('node-pg-migrate/bin/node-pg-migrate'), 'up', '-m', 'server/migrations'];
      const env = { ...process.env, DATABASE_URL: url.href };
      await promisify(execFile)(process.execPath, args, { cwd: ROOT_DIRECTORY, env });
    },
    async stopSessions() {
      await runQuery(SERVER_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runQuery(
        SERVER_URL,
        'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
        [name],
      );
    },
    async allowSessions() {
      await runQuery(SERVER_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    },
    async drop() {
      await runQuery(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
