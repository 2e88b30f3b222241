import { snapshotSchema } from '../../contract/responses';
import { createPostgresTestDatabase, type PostgresTestDatabase } from './createPostgresTestDatabase';
import { startTestServer, type TestServer } from './startTestServer';
import { TestCaller } from './TestCaller';
import { TestDevice } from './TestDevice';

const WRITER_COUNT = 6;
const POSTS_PER_WRITER = 15;
const CLOCK_SKEW_MS = 3_600_000;

let database: PostgresTestDatabase;
let servers: TestServer[];

beforeAll(async () => {
  database = await createPostgresTestDatabase();
  await database.migrate();
  servers = [
    await startTestServer({ databaseUrl: database.url }),
    await startTestServer({ databaseUrl: database.url, getNow: () => new Date(Date.now() - CLOCK_SKEW_MS) }),
  ];
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()));
  await database.drop();
});

function getServer(index: number): TestServer {
  return servers[index % servers.length]!;
}

test('a polling client receives every post once from writers on two instances that drop responses', async () => {
  const poller = await TestDevice.launch(getServer(0).url);
  const group = await poller.createGroup();
  const code = group.code!;
  // It appends what each poll returns, so it also shows a duplicate that the app's storage would merge.
  const rawPoller = new TestCaller(getServer(0).url);
  await rawPoller.joinGroup(code);
  let { cursor } = await rawPoller.getSnapshot(code);
  const receivedTexts: string[] = [];

  const writers = [];
  for (let writerIndex = 0; writerIndex < WRITER_COUNT; writerIndex += 1) {
    const device = await TestDevice.launch(getServer(writerIndex).url);
    const texts = Array.from({ length: POSTS_PER_WRITER }, (_, postIndex) => `${writerIndex}.${postIndex}`);
    writers.push({
      device,
      texts,
      server: getServer(writerIndex),
      groupId: (await device.joinGroup(code)).id,
    });
  }

  let isWriting = true;
  const writing = Promise.all(
    writers.map(async ({ device, texts, server, groupId }) => {
      for (const [postIndex, text] of texts.entries()) {
        if (postIndex % 2 === 0) server.setFault({ drop: 'response', method: 'POST', requestCount: 2 });
        await device.addPost(groupId, text);
      }
      while ((await device.getGroup(groupId)).pendingCount > 0) await device.runRetries();
    }),
  ).finally(() => (isWriting = false));

  for (let pollIndex = 0, isLastPoll = false; !isLastPoll; pollIndex += 1) {
    isLastPoll = !isWriting;
    rawPoller.serverUrl = getServer(pollIndex).url;
    const [response] = await Promise.all([
      rawPoller.send('GET', `/groups/${code}?since=${cursor}`),
      poller.groups.pollGroup(group.id),
    ]);
    const snapshot = snapshotSchema.parse(response.body);
    cursor = snapshot.cursor;
    receivedTexts.push(...snapshot.posts.map((post) => post.text));
  }
  await writing;

  const postRequests = servers
    .flatMap(({ requests }) => requests)
    .filter(({ originalUrl }) => originalUrl.endsWith('/posts'));
  expect(postRequests.length).toBeGreaterThan(WRITER_COUNT * POSTS_PER_WRITER);
  expect(receivedTexts).toHaveLength(WRITER_COUNT * POSTS_PER_WRITER);
  for (const { texts } of writers)
    expect(receivedTexts.filter((text) => texts.includes(text))).toEqual(texts);
  expect((await poller.getPosts(group.id)).map((post) => post.text)).toEqual(receivedTexts);
});
