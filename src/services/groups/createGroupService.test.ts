import { createTestPhone } from '../../../test/backup/createTestPhone';
import { startTestServer, type TestServer } from '../../../test/groupApi/startTestServer';
import { buildCreateGroupRequest } from '../../../test/groupApi/TestCaller';
import { TestDevice } from '../../../test/groupApi/TestDevice';
import { createGroupDayRepository } from '../../database/groups/createGroupDayRepository';
import { createGroupRepository } from '../../database/groups/createGroupRepository';
import { createPlanRepository, type PlanRepository } from '../../database/plans/createPlanRepository';
import { getBundledSchedule } from '../../domain/plans/bundledPlans';
import { createRepositoryContext } from '../createRepositoryContext';

let server: TestServer;
let device: TestDevice;
let plans: PlanRepository;

beforeEach(async () => {
  server = await startTestServer();
  device = await TestDevice.launch(server.url);
  plans = createPlanRepository(createRepositoryContext(device.services));
});

afterEach(() => server.close());

describe('identity', () => {
  test('is created in the secure store on first group use, once for concurrent groups', async () => {
    expect(await device.groups.getUserId()).toBeNull();
    await Promise.all([device.createGroup(), device.createGroup()]);
    const sentUserIds = new Set(server.requests.map((request) => request.get('X-User-Id')));
    expect([...sentUserIds]).toEqual([device.services.secureStorage.items.get('groupUserId')]);
  });

  test('is replaced by a reset, which drops pending actions and the plans of pending groups', async () => {
    server.setFault({ drop: 'request' });
    await device.createGroup();
    await device.groups.resetGroups('restored-identity-0001');
    await device.relaunch();
    expect(await device.groups.getUserId()).toBe('restored-identity-0001');
    expect([await device.groups.listGroups(), await plans.listPlans()]).toEqual([[], []]);
  });
});

test('a restore on another device resumes as the same member, and fetches the posts since the backup', async () => {
  const { id, ownMemberId } = await device.createGroup();
  await device.addPost(id, 'Before');
  const file = await (await createTestPhone(device.services.journalDatabase)).createBackupFile();
  await device.addPost(id, 'After');

  const newDevice = await TestDevice.launch(server.url);
  await (await createTestPhone(newDevice.services.journalDatabase)).restoreBackupFile(file);
  await newDevice.groups.resetGroups(await device.groups.getUserId());
  await newDevice.addPost(id, 'Restored');
  expect(await newDevice.getPosts(id)).toMatchObject(
    ['Before', 'After', 'Restored'].map((text) => ({
      text,
      memberId: ownMemberId,
      delivery: { status: 'confirmed' },
    })),
  );
});

test('requests carry only the plan, progress, display name and posts', async () => {
  const request = buildCreateGroupRequest();
  const daysWithNotes = request.days.map((day) => ({ ...day, noteText: 'A private note' }));
  const groupId = await device.groups.createGroup({ ...request, days: daysWithNotes });
  await device.groups.editPlan(groupId, { title: 'Lent' });
  await device.groups.setDayRead(groupId, 1, true);
  await device.groups.setDisplayName('Ruthie');
  await device.addPost(groupId, 'Shared');
  const { code, ownMemberId } = await device.getGroup(groupId);
  await createGroupDayRepository(createRepositoryContext(device.services)).saveDraft(
    { groupId, dayIndex: 0 },
    'Unsent',
  );
  await device.groups.leaveGroup(groupId);
  await device.groups.flushQueue();

  const writes = server.requests.filter(({ method }) => method !== 'GET');
  expect(writes.map(({ method, originalUrl, body }) => [`${method} ${originalUrl}`, body])).toEqual([
    ['POST /groups', request],
    [`PATCH /groups/${code}`, { title: 'Lent' }],
    [`PUT /groups/${code}/progress/1`, undefined],
    [`POST /groups/${code}/join`, { displayName: 'Ruthie' }],
    [`POST /groups/${code}/days/0/posts`, { id: expect.any(String), kind: 'comment', text: 'Shared' }],
    [`DELETE /groups/${code}/members/${ownMemberId}`, undefined],
  ]);
  for (const { originalUrl } of server.requests.filter(({ method }) => method === 'GET')) {
    expect(originalUrl).toMatch(/^\/groups\/\w{6}(\?since=[\d.:TZ-]+)?$/);
  }
  const headerNames = new Set(server.requests.flatMap(({ headers }) => Object.keys(headers)));
  const customHeaderNames = [...headerNames].filter(
    (name) => !/^(accept|content-|host|connection|user-agent)/.test(name),
  );
  expect(customHeaderNames.sort()).toEqual(['idempotency-key', 'x-user-id']);
});

test('sends nothing and creates no identity in a build without a server', async () => {
  const unconfiguredDevice = await TestDevice.launch(null);
  const { id, status } = await unconfiguredDevice.createGroup();
  expect(await unconfiguredDevice.groups.pollGroup(id)).toBe(false);
  expect([status, await unconfiguredDevice.groups.getUserId()]).toEqual(['creating', null]);
});

describe("a group's plan", () => {
  test('shows a pending mark, and loses it when the server refuses it', async () => {
    const { id } = await device.createGroup();
    server.setFault({ drop: 'request' });
    await device.groups.setDayRead(id, 0, true);
    await device.groups.flushQueue();
    expect(await plans.listPlans()).toMatchObject([{ id, kind: 'group', readDayCount: 1 }]);

    server.setFault({ status: 403 });
    await device.runRetries();
    expect(await plans.listPlans()).toMatchObject([{ id, readDayCount: 0 }]);
  });

  test('keeps the time at which a day was marked on this device', async () => {
    const { id } = await device.createGroup();
    device.services.clock.setTime('2020-05-01T08:00:00Z');
    await device.groups.setDayRead(id, 0, true);
    await device.groups.flushQueue();
    expect((await plans.getPlan(id))?.days[0]?.readAt).toBe('2020-05-01T08:00:00.000Z');
  });

  test("follows the creator's edit", async () => {
    const creator = await TestDevice.launch(server.url);
    const createdGroup = await creator.createGroup();
    const { id } = await device.joinGroup(createdGroup.code!);
    await creator.groups.editPlan(createdGroup.id, { title: 'Lent', dates: Array(3).fill('2027-02-10') });
    await creator.groups.flushQueue();
    await device.groups.pollGroup(id);
    expect(await plans.listPlans()).toMatchObject([{ title: 'Lent', startDate: '2027-02-10' }]);
  });

  test('marks the yearly day that its opted-in readings cover', async () => {
    const days = [{ date: '2027-01-11', refs: getBundledSchedule('yearly')[0]! }];
    const groupId = await device.groups.createGroup(buildCreateGroupRequest({ days }));
    await plans.setStartDate('yearly', '2027-01-11');
    await plans.setCountsToYearly(groupId, true);
    await device.groups.setDayRead(groupId, 0, true);
    await device.groups.flushQueue();
    expect((await plans.getPlan('yearly'))?.days[0]?.isCredited).toBe(true);
  });

  test('has no reading on any date while the group is without access', async () => {
    const { id } = await device.createGroup();
    server.setFault({ status: 403 });
    await device.groups.pollGroup(id);
    expect(await plans.listReadingsOn('2027-01-11')).toEqual([]);
    expect(await plans.listNextReadings('2027-01-11')).toEqual([]);
  });

  test('keeps its options when access is lost and restored', async () => {
    const { id } = await device.createGroup();
    await plans.setCountsToYearly(id, true);
    server.setFault({ status: 404, requestCount: 1 });
    await device.groups.pollGroup(id);
    await device.groups.pollGroup(id);
    expect(await plans.listPlans()).toMatchObject([{ id, countsToYearly: true }]);
  });

  test('is deleted while a leave is still pending', async () => {
    const { id } = await device.createGroup();
    server.setFault({ drop: 'request' });
    await device.groups.leaveGroup(id);
    await device.groups.flushQueue();
    expect(await plans.listPlans()).toEqual([]);
  });

  test('is deleted when the member leaves', async () => {
    await device.groups.leaveGroup((await device.createGroup()).id);
    await device.groups.flushQueue();
    expect(await plans.listPlans()).toEqual([]);
  });
});

describe("another member's activity", () => {
  let groupId: string;
  let otherMemberId: string;

  beforeEach(async () => {
    const createdGroup = await device.createGroup();
    const otherDevice = await TestDevice.launch(server.url);
    const joinedGroup = await otherDevice.joinGroup(createdGroup.code!);
    await otherDevice.groups.setDayRead(joinedGroup.id, 0, true);
    await otherDevice.addPost(joinedGroup.id, 'First');
    await otherDevice.addPost(joinedGroup.id, 'Second');
    await device.addPost(createdGroup.id, 'Reply', (await otherDevice.getPosts(joinedGroup.id))[0]?.id);
    groupId = createdGroup.id;
    otherMemberId = joinedGroup.ownMemberId;
  });

  test('is readable offline after a relaunch', async () => {
    server.setFault({ drop: 'request' });
    await device.relaunch();
    expect(await device.groups.pollGroup(groupId)).toBe(false);
    expect((await device.groups.findOverview(groupId))?.activity).toMatchObject([
      { readerCount: 1, readerIds: [otherMemberId], postCount: 3, newPostCount: 2 },
      { readerCount: 0, postCount: 0 },
      { readerCount: 0, postCount: 0 },
    ]);
  });

  test('counts as new only after the last post seen', async () => {
    const [firstPost] = await device.getPosts(groupId);
    const days = createGroupDayRepository(createRepositoryContext(device.services));
    await days.markSeen({ groupId, dayIndex: 0 }, firstPost!.createdAt);
    expect((await device.getGroup(groupId)).newPostCount).toBe(1);
  });

  test('is not counted once the member is hidden', async () => {
    await createGroupRepository(createRepositoryContext(device.services)).setMemberHidden(
      groupId,
      otherMemberId,
      true,
    );
    expect((await device.groups.findOverview(groupId))?.activity[0]).toMatchObject({
      postCount: 1,
      newPostCount: 0,
    });
  });

  test('is limited to the newest posts and their parents', async () => {
    expect((await device.groups.findThread({ groupId, dayIndex: 0 }, 1))?.thread).toMatchObject({
      posts: [{ text: 'First' }, { text: 'Reply' }],
      hasEarlierPosts: true,
    });
  });
});
