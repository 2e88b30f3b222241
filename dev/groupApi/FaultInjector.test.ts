import { startTestServer, type TestServer } from '../../test/groupApi/startTestServer';
import { TestCaller } from '../../test/groupApi/TestCaller';

let server: TestServer;
let caller: TestCaller;
let code: string;

beforeEach(async () => {
  server = await startTestServer();
  caller = new TestCaller(server.url);
  code = await caller.createGroup();
});

afterEach(() => server.close());

test.each([403, 404, 429, 500, 503])('answers %i until the fault is cleared', async (status) => {
  await caller.send('PUT', '/fault', { status });
  expect((await caller.send('GET', `/groups/${code}`)).status).toBe(status);
  await caller.send('PUT', '/fault', {});
  expect((await caller.send('GET', `/groups/${code}`)).status).toBe(200);
});

test('lets a later request overtake a delayed one', async () => {
  await caller.send('PUT', '/fault', { delayMs: 1500, method: 'POST' });
  const delayedPost = caller.addPost(code);
  expect((await caller.getSnapshot(code)).posts).toEqual([]);
  expect([await delayedPost]).toEqual((await caller.getSnapshot(code)).posts);
});

test.each([
  ['request', 0],
  ['response', 1],
])('a dropped %s leaves %i posts stored', async (drop, expectedPostCount) => {
  await caller.send('PUT', '/fault', { drop, requestCount: 1 });
  await expect(caller.addPost(code)).rejects.toThrow('fetch failed');
  expect((await caller.getSnapshot(code)).posts).toHaveLength(expectedPostCount);
});
