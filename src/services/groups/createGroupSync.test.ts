import { startTestServer, type TestServer } from '../../../test/groupApi/startTestServer';
import { TestDevice } from '../../../test/groupApi/TestDevice';
import type { Group } from '../../models/Group';

let server: TestServer;
let creator: TestDevice;
let member: TestDevice;
let createdGroup: Group;
let joinedGroup: Group;

beforeEach(async () => {
  server = await startTestServer();
  creator = await TestDevice.launch(server.url);
  member = await TestDevice.launch(server.url);
  createdGroup = await creator.createGroup();
  joinedGroup = await member.joinGroup(createdGroup.code!);
});

afterEach(() => server.close());

test('keeps a group created offline pending without a code, then sends it and its posts', async () => {
  server.setFault({ drop: 'request' });
  const { id, ...pendingGroup } = await creator.createGroup();
  await creator.addPost(id, 'Welcome');
  expect(pendingGroup).toMatchObject({ status: 'creating', code: null, title: 'Tuesday group' });

  server.setFault({});
  await creator.runRetries();
  expect(await creator.getGroup(id)).toMatchObject({
    status: 'member',
    code: expect.any(String),
    pendingCount: 0,
  });
  expect(await creator.getPostSummaries(id)).toEqual(['Welcome: confirmed']);
});

test('repeats the Idempotency-Key when the response to a create is lost', async () => {
  server.requests.length = 0;
  server.setFault({ drop: 'response', requestCount: 1 });
  const { id } = await creator.createGroup();
  const creates = server.requests.filter(({ method }) => method === 'POST');
  expect(creates.map((request) => request.get('Idempotency-Key'))).toEqual([id, id]);
});

test('fails the actions that depend on a refused create, keeps their text, and retries them together', async () => {
  server.setFault({ drop: 'request' });
  const { id } = await creator.createGroup();
  await creator.addPost(id, 'Welcome');
  server.setFault({ status: 403, requestCount: 1 });
  await creator.runRetries();
  expect(await creator.getGroup(id)).toMatchObject({
    status: 'failed',
    title: 'Tuesday group',
    pendingCount: 0,
  });
  expect(await creator.getPostSummaries(id)).toEqual(['Welcome: failed']);

  await creator.groups.retryActions(id);
  await creator.groups.flushQueue();
  expect(await creator.getPostSummaries(id)).toEqual(['Welcome: confirmed']);
});

test('fails a join with an unknown code and keeps the code', async () => {
  expect(await member.joinGroup('ZZZZZZ')).toMatchObject({
    status: 'failed',
    failedAction: { failure: 'groupNotFound' },
    code: 'ZZZZZZ',
  });
  expect(member.scheduledRetries.size).toBe(0);
});

test('keeps one group when its code is joined twice', async () => {
  await member.joinGroup(createdGroup.code!);
  expect(await member.groups.listGroups()).toMatchObject([{ id: joinedGroup.id, status: 'member' }]);
});

test('undoes a refused edit, keeps its text, shows a notice and sends the next action', async () => {
  await member.groups.editPlan(joinedGroup.id, { title: 'Mine' });
  await member.addPost(joinedGroup.id, 'Next');
  expect(await member.getGroup(joinedGroup.id)).toMatchObject({
    title: 'Tuesday group',
    failedEdit: { failure: 'notCreator', request: { title: 'Mine' } },
  });
  expect(member.userMessages).toEqual(['Only the group’s creator can do that.']);
  expect(await member.getPostSummaries(joinedGroup.id)).toEqual(['Next: confirmed']);
});

test.each([403, 404] as const)(
  'keeps the text of a post refused with %i through a relaunch',
  async (status) => {
    server.setFault({ status, requestCount: 1 });
    await member.addPost(joinedGroup.id, 'Refused');
    await member.addPost(joinedGroup.id, 'Next');
    await member.relaunch();
    expect(await member.getPostSummaries(joinedGroup.id)).toEqual(['Next: confirmed', 'Refused: failed']);
  },
);

test('erases the stored text of a post that the creator removed', async () => {
  await member.addPost(joinedGroup.id, 'Regretted');
  const [post] = await member.getPosts(joinedGroup.id);
  await creator.groups.removePost(createdGroup.id, post!.id);
  await creator.groups.flushQueue();
  await member.groups.pollGroup(joinedGroup.id);
  expect(await member.getPosts(joinedGroup.id)).toMatchObject([{ text: '', isRemoved: true }]);
});

test('keeps a group readable after its member is removed', async () => {
  await member.addPost(joinedGroup.id, 'Earlier');
  await creator.groups.removeMember(createdGroup.id, joinedGroup.ownMemberId);
  await creator.groups.flushQueue();
  await member.groups.pollGroup(joinedGroup.id);
  expect((await member.getGroup(joinedGroup.id)).status).toBe('removed');
  expect(await member.getPostSummaries(joinedGroup.id)).toEqual(['Earlier: confirmed']);
});

test('restores access when a poll succeeds after a 404', async () => {
  server.setFault({ status: 404, requestCount: 1 });
  await member.groups.pollGroup(joinedGroup.id);
  expect((await member.getGroup(joinedGroup.id)).status).toBe('deleted');
  await member.groups.pollGroup(joinedGroup.id);
  expect((await member.getGroup(joinedGroup.id)).status).toBe('member');
});

test('completes a leave whose first response is lost', async () => {
  server.setFault({ drop: 'response', requestCount: 1 });
  await member.groups.leaveGroup(joinedGroup.id);
  await member.groups.flushQueue();
  expect(await member.groups.listGroups()).toEqual([]);
  expect(member.userMessages).toEqual([]);
});

test('ends as a member after an offline leave and rejoin', async () => {
  server.setFault({ drop: 'request' });
  await member.groups.leaveGroup(joinedGroup.id);
  await member.joinGroup(createdGroup.code!);
  server.setFault({});
  await member.runRetries();
  expect(await member.groups.listGroups()).toMatchObject([{ status: 'member', title: 'Tuesday group' }]);
});

test('renames the member in each current group', async () => {
  await member.groups.setDisplayName('Tom');
  await member.groups.flushQueue();
  await creator.groups.pollGroup(createdGroup.id);
  expect((await creator.getGroup(createdGroup.id)).members).toMatchObject([
    { displayName: 'Ruth' },
    { displayName: 'Tom' },
  ]);
});

test('starts a poll only after the previous one has stored its cursor', async () => {
  await creator.addPost(createdGroup.id, 'New');
  server.requests.length = 0;
  await Promise.all([member.groups.pollGroup(joinedGroup.id), member.groups.pollGroup(joinedGroup.id)]);
  expect(new Set(server.requests.map(({ originalUrl }) => originalUrl)).size).toBe(2);
});
