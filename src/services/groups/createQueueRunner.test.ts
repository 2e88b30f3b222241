import { startTestServer, type TestServer } from '../../../test/groupApi/startTestServer';
import { TestDevice } from '../../../test/groupApi/TestDevice';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { waitUntil } from '../../../test/waitUntil';

let server: TestServer;
let device: TestDevice;
let groupId: string;

beforeEach(async () => {
  server = await startTestServer();
  device = await TestDevice.launch(server.url);
  groupId = (await device.createGroup()).id;
});

afterEach(() => server.close());

test.each([
  { drop: 'request' },
  { drop: 'response' },
  { status: 429 },
  { status: 500 },
  { status: 503 },
] as const)('keeps a post pending after %j and stores it once on retry', async (fault) => {
  server.setFault(fault);
  await device.addPost(groupId, 'First');
  expect(await device.getPostSummaries(groupId)).toEqual(['First: pending']);

  server.setFault({});
  await device.runRetries();
  expect(await device.getPostSummaries(groupId)).toEqual(['First: confirmed']);
  expect(device.userMessages).toEqual([]);
});

test('lengthens the delay after each failed attempt', async () => {
  server.setFault({ status: 503 });
  await device.addPost(groupId, 'First');
  const [firstDelayMs] = await device.runRetries();
  const [secondDelayMs] = await device.runRetries();
  expect(secondDelayMs).toBeGreaterThan(firstDelayMs!);
});

test('sends nothing until Retry-After has passed', async () => {
  server.setFault({ status: 429, requestCount: 1 });
  await device.addPost(groupId, 'First');
  await device.addPost(groupId, 'Second');
  expect(await device.getPostSummaries(groupId)).toEqual(['First: pending', 'Second: pending']);
  expect(await device.runRetries()).toEqual([5000]);
});

test('sends the queue in order after a relaunch', async () => {
  server.setFault({ drop: 'request' });
  await device.addPost(groupId, 'Question');
  const [question] = await device.getPosts(groupId);
  await device.addPost(groupId, 'Reply', question?.id);
  await device.groups.setDayRead(groupId, 0, true);
  await device.groups.setDayRead(groupId, 0, false);
  await device.groups.flushQueue();

  server.setFault({});
  await device.relaunch();
  expect(await device.getPostSummaries(groupId)).toEqual(['Question: confirmed', 'Reply: confirmed']);
  expect((await device.getGroup(groupId)).days[0]).toMatchObject({ readAt: null, isReadPending: false });
});

test("sends one group's actions while another group waits for its retry", async () => {
  const otherGroup = await device.createGroup();
  server.setFault({ status: 503, method: 'PUT' });
  await device.groups.setDayRead(groupId, 0, true);
  await device.addPost(groupId, 'Blocked');
  await device.addPost(otherGroup.id, 'Independent');
  expect(await device.getPostSummaries(groupId)).toEqual(['Blocked: pending']);
  expect(await device.getPostSummaries(otherGroup.id)).toEqual(['Independent: confirmed']);
});

test('shows a post once when a poll delivers it before its lost response is retried', async () => {
  server.setFault({ drop: 'response', method: 'POST' });
  await device.addPost(groupId, 'First');
  await device.groups.pollGroup(groupId);
  expect(await device.getPostSummaries(groupId)).toEqual(['First: confirmed']);
});

test('rejects an action that cannot be stored, and neither shows nor sends it', async () => {
  device.queueWriteError = new Error('disk is full');
  await expect(device.addPost(groupId, 'Unsaved')).rejects.toThrow('disk is full');
  await device.groups.flushQueue();
  await device.groups.pollGroup(groupId);
  expect(await device.getPosts(groupId)).toEqual([]);
});

test('reports a failed write of a confirmed post once, and keeps the post until the write succeeds', async () => {
  const endFault = await injectWriteFailure(device.services.journalDatabase, 'group_posts');
  await device.addPost(groupId, 'First');
  await device.runRetries();
  expect(await device.getPostSummaries(groupId)).toEqual(['First: pending']);
  expect(device.userMessages).toEqual([expect.stringContaining('storage')]);

  await endFault();
  await device.runRetries();
  expect(await device.getPostSummaries(groupId)).toEqual(['First: confirmed']);
});

test('sends the valid entries of a stored queue, and keeps an invalid one', async () => {
  server.setFault({ drop: 'request' });
  await device.addPost(groupId, 'First');
  const storedEntries = JSON.parse(device.storedItems.get('sheaf.groupQueue')!);
  device.storedItems.set('sheaf.groupQueue', JSON.stringify([{ text: 'Unreadable' }, ...storedEntries]));
  server.setFault({});
  await device.relaunch();
  expect(await device.getPostSummaries(groupId)).toEqual(['First: confirmed']);
  expect(device.storedItems.get('sheaf.groupQueue')).toBe('[{"text":"Unreadable"}]');
});

test('stores nothing from a create that was in flight during an erase', async () => {
  const erasedDevice = await TestDevice.launch(server.url);
  const requestCount = server.requests.length;
  server.setFault({ delayMs: 1000, method: 'GET' });
  const creation = erasedDevice.createGroup();
  await waitUntil(() => server.requests.slice(requestCount).some(({ method }) => method === 'GET'));
  await erasedDevice.groups.resetGroups(null);
  await expect(creation).rejects.toThrow('No group');
  expect(await erasedDevice.groups.listGroups()).toEqual([]);
});
