import { Client } from 'pg';

import {
  createPostgresTestDatabase,
  type PostgresTestDatabase,
} from '../../test/groupApi/createPostgresTestDatabase';
import { startTestServer, type TestServer } from '../../test/groupApi/startTestServer';
import { buildPostRequest, TestCaller } from '../../test/groupApi/TestCaller';
import { waitUntil } from '../../test/waitUntil';
import { hashText } from '../hashText';

let database: PostgresTestDatabase;
let server: TestServer;
let secondServer: TestServer;
let creator: TestCaller;
let code: string;

beforeAll(async () => {
  database = await createPostgresTestDatabase();
  await database.migrate();
  server = await startTestServer({ databaseUrl: database.url });
  secondServer = await startTestServer({ databaseUrl: database.url, getNow: () => new Date('2001-01-01') });
});

beforeEach(async () => {
  creator = new TestCaller(server.url);
  code = await creator.createGroup();
});

afterAll(async () => {
  await Promise.all([server.close(), secondServer.close()]);
  await database.drop();
});

test('stores the SHA-256 of an identity and not the identity', async () => {
  const storedText = JSON.stringify(await database.runQuery('SELECT * FROM group_members'));
  expect(storedText).toContain(hashText(creator.userId));
  expect(storedText).not.toContain(creator.userId);
});

test('shares rate limits between instances', async () => {
  for (let requestCount = 0; requestCount < 20; requestCount += 1)
    await creator.send('GET', '/groups/ZZZZZZ');
  creator.serverUrl = secondServer.url;
  expect((await creator.send('GET', '/groups/ZZZZZZ')).status).toBe(429);
});

test('delivers a post from an instance whose clock is behind the cursor', async () => {
  const { cursor } = await creator.getSnapshot(code);
  creator.serverUrl = secondServer.url;
  const post = await creator.addPost(code);
  expect((await creator.getSnapshot(code, cursor)).posts).toEqual([post]);
});

test('answers 503 while the database is down, and recovers with its data', async () => {
  const post = await creator.addPost(code);
  await database.stopSessions();
  const responses = [await creator.send('GET', '/health'), await creator.send('GET', `/groups/${code}`)];
  await database.allowSessions();

  expect(responses).toMatchObject(Array(2).fill({ status: 503, error: { code: 'unavailable' } }));
  expect((await creator.getSnapshot(code)).posts).toEqual([post]);
});

test('answers 503 to a write whose session ends inside its transaction, and accepts the retry', async () => {
  const lockHolder = new Client(database.url);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE group_posts');
  const request = buildPostRequest();
  const pendingResponse = creator.send('POST', `/groups/${code}/days/0/posts`, request);
  await waitUntil(async () => {
    const terminatedSessions = await database.runQuery(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return terminatedSessions.length > 0;
  });
  await lockHolder.end();

  expect((await pendingResponse).status).toBe(503);
  expect((await creator.send('POST', `/groups/${code}/days/0/posts`, request)).status).toBe(201);
});

test('logs a constraint violation without the failing row', async () => {
  await database.runQuery(
    "ALTER TABLE group_posts ADD CONSTRAINT injected_fault CHECK (text <> 'confidential')",
  );
  await creator.send('POST', `/groups/${code}/days/0/posts`, buildPostRequest({ text: 'confidential' }));
  expect(server.logLines.join('')).toContain('injected_fault');
  expect(server.logLines.join('')).not.toContain('confidential');
});

test('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const directServer = await startTestServer({ databaseUrl: database.url, trustProxy: 0 });
  const callers = Array.from({ length: 21 }, () => new TestCaller(directServer.url));
  const responses = await Promise.all(callers.map((caller) => caller.send('GET', '/groups/ZZZZZZ')));
  await directServer.close();
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});
