import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { Client } from 'pg';

import {
  createPostgresTestDatabase,
  type PostgresTestDatabase,
} from '../test/groupApi/createPostgresTestDatabase';
import { startServerProcess, type ServerProcess } from '../test/groupApi/startServerProcess';
import { TestCaller } from '../test/groupApi/TestCaller';
import { waitUntil } from '../test/waitUntil';

let outputDirectory: string;
let database: PostgresTestDatabase;
let servers: ServerProcess[];

async function startBundle(
  env: Record<string, string> = { DATABASE_URL: database.url },
): Promise<ServerProcess> {
  const server = await startServerProcess({ env, args: ['main.cjs'], workingDirectory: outputDirectory });
  servers.push(server);
  return server;
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'sheaf-server-'));
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/buildServer.ts', outputDirectory]);
});

beforeEach(async () => {
  servers = [];
  database = await createPostgresTestDatabase();
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

afterAll(() => rm(outputDirectory, { recursive: true }));

test('two bundles that start together on an empty database migrate it and share a group', async () => {
  const [firstServer, secondServer] = await Promise.all([startBundle(), startBundle()]);
  const code = await new TestCaller(firstServer.url).createGroup();
  const member = new TestCaller(secondServer.url);
  await member.joinGroup(code);
  expect((await member.getSnapshot(code)).members).toHaveLength(2);
});

test('answers a request in flight on SIGTERM, then exits with code 0', async () => {
  const server = await startBundle();
  const creator = new TestCaller(server.url);
  const code = await creator.createGroup();
  const lockHolder = new Client(database.url);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE group_posts');
  const pendingPost = creator.addPost(code, { text: 'In flight' });
  await waitUntil(async () => {
    const { rowCount } = await lockHolder.query(
      "SELECT FROM pg_locks WHERE NOT granted AND relation = 'group_posts'::regclass",
    );
    return rowCount === 1;
  });

  const exitCode = server.stop();
  await server.waitForLog('Server stopping');
  await lockHolder.end();

  expect((await pendingPost).text).toBe('In flight');
  expect(await exitCode).toBe(0);
});

test('sends CORS headers only when CORS_ORIGIN is set', async () => {
  const origin = 'http://localhost:8081';
  const corsServer = await startBundle({ DATABASE_URL: database.url, CORS_ORIGIN: origin });
  const getAllowedOrigin = async ({ url }: ServerProcess): Promise<string | null> =>
    (await new TestCaller(url).send('GET', '/health')).headers.get('Access-Control-Allow-Origin');
  expect(await getAllowedOrigin(corsServer)).toBe(origin);
  expect(await getAllowedOrigin(await startBundle())).toBeNull();
});

test('exits naming DATABASE_URL when it is missing', async () => {
  await expect(startBundle({})).rejects.toThrow('DATABASE_URL');
});
